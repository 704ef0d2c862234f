gradeBand: J3-S1
zh:
  name: 中古时期的世界
  idea: 西罗马帝国灭亡后，西欧形成以土地为纽带的封君封臣制度。同一时期，拜占庭和阿拉伯帝国繁荣，沟通了东西方的文化。
  example: 阿拉伯学者翻译并保存了大量古希腊著作，后来又传回欧洲。
  slip: 中世纪并非毫无进步，欧洲的城市和大学都在这一时期兴起。
  keywords: 封君封臣，庄园，拜占庭，阿拉伯帝国，大化改新，幕府，西欧封建，中古
en:
  name: The medieval world
  idea: After Rome fell in the west, lords granted land in return for service. Meanwhile the Byzantine and Islamic empires flourished and linked East and West.
  example: Scholars in Baghdad translated Greek works that later returned to Europe.
  slip: "The Middle Ages were not without progress: Europe's towns and universities grew up then."
  keywords: Middle Ages, feudalism, manor, Byzantine, caliphate, shogun

questions:
  - id: origin-of-numerals
    correct: A
    zh:
      stem: 今天通用的“阿拉伯数字”最早是由哪里的人创造的？
      options:
        - 古代印度
        - 阿拉伯半岛
        - 古罗马
        - 古埃及
      steps: |
        包括0在内的这套计数法起源于印度。
        阿拉伯人加以改造并传到欧洲，欧洲人便称它为阿拉伯数字。
    en:
      stem: Where were the digits that we call Arabic numerals first developed?
      options:
        - India
        - Arabia
        - Rome
        - Egypt
      steps: |
        The place-value system with a zero began in India.
        Europeans learned it from Arabic writers and named it after them.

  - id: bond-of-lord-and-vassal
    zh:
      stem: 在中世纪的西欧，封君与封臣的关系以什么为纽带？双方各有什么义务？
      steps: |
        封君把土地赐给封臣，这块土地叫封土。
        封臣因此要效忠并服兵役，封君则要保护封臣。
      answer: 以土地为纽带；封臣效忠、服兵役，封君提供保护
    en:
      stem: In medieval western Europe, what bound a vassal to his lord, and what did each owe the other?
      steps: |
        The lord granted the vassal land, called a fief.
        In return the vassal owed loyalty and military service, and the lord owed protection.
      answer: A grant of land; service and loyalty in exchange for protection
