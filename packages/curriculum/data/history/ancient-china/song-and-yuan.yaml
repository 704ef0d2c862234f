gradeBand: J1-S1
zh:
  name: 宋元：经济繁荣与民族政权并立
  idea: 宋朝重文轻武，商品经济和科技发达，经济重心在南宋时完成南移。元朝实现统一，实行行省制度。
  example: 北宋时四川出现的交子，是世界上最早的纸币。
  slip: 雕版印刷在唐代已有，北宋毕昇发明的是活字印刷。
  keywords: 宋代，北宋，南宋，宋太祖，王安石，理学，朱熹，交子，元朝，行省，经济重心南移，活字印刷
en:
  name: The Song and Yuan
  idea: The Song favored civil officials, and trade and invention flourished as the economy shifted south. The Yuan reunited China and governed through provinces.
  example: The jiaozi of Song Sichuan was the world's first paper money.
  slip: Woodblock printing already existed in the Tang; Bi Sheng's Song invention was movable type.
  keywords: Song dynasty, Yuan dynasty, movable type, paper money, Neo-Confucianism, Kublai Khan

questions:
  - id: why-song-favored-civilians
    zh:
      stem: 宋太祖为什么解除大将的兵权，并重用文官？
      steps: |
        唐末五代时武将专权，政权频繁更替，宋太祖自己也是靠兵变即位的。
        收回兵权、用文官管理地方，可以防止同样的事再次发生。
      answer: 为了防止武将专权和割据，加强中央集权
    en:
      stem: Why did the first Song emperor retire his generals and rely on civil officials?
      steps: |
        In the preceding decades, generals had repeatedly seized power, as he himself had done.
        Putting armies and provinces under civilians kept that from happening again.
      answer: To prevent military takeovers and strengthen the central government

  - id: proverb-of-southern-harvests
    correct: D
    zh:
      stem: 南宋时流传“苏湖熟，天下足”的谚语，它反映了什么？
      options:
        - 海外贸易十分兴盛
        - 北方农业超过南方
        - 纸币已经广泛使用
        - 经济重心已经南移
      steps: |
        苏州、湖州在太湖流域，那里丰收就能供应全国，说明江南已成为主要粮仓。
        谚语说的是农业，与海外贸易和纸币无关。
    en:
      stem: A Southern Song saying ran, "When Suzhou and Huzhou have a good harvest, the realm has enough." What does it show?
      options:
        - Overseas trade was thriving
        - The north grew more than the south
        - Paper money was in wide use
        - The economic center had moved south
      steps: |
        Both places lie in the lower Yangtze region, which had become the country's granary.
        The saying is about farming, not trade or money.
