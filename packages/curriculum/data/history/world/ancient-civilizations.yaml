gradeBand: J3-S1
zh:
  name: 古代世界文明
  idea: 最早的文明大多出现在大河流域。古希腊的民主政治和哲学、古罗马的法律，对后世影响深远。
  example: 雅典的公民大会是最高权力机构，许多公职由抽签产生。
  slip: 雅典民主只属于成年男性公民，妇女、奴隶和外邦人都被排除在外。
  keywords: 古希腊，雅典，城邦，罗马法，古罗马，古埃及，两河流域，苏格拉底，十二铜表法，公民大会，中世纪
en:
  name: Ancient civilizations
  idea: Most early civilizations grew up along great rivers. Greek democracy and philosophy, and Roman law, shaped much that came later.
  example: In Athens, the assembly of citizens made the laws, and many offices were filled by lot.
  slip: Athenian democracy excluded women, slaves and foreigners.
  keywords: ancient Greece, Athens, Roman law, Roman Empire, ancient Egypt, Mesopotamia, city-state

questions:
  - id: who-voted-in-athens
    correct: A
    zh:
      stem: 在伯里克利时代的雅典，下列哪种人可以参加公民大会并投票？
      options:
        - 父母都是雅典人的成年男性农民
        - 雅典贵族的妻子
        - 富有的外邦商人
        - 有学问的奴隶
      steps: |
        只有本邦的成年男性公民享有政治权利，贫富不是条件。
        妇女、外邦人和奴隶都不能参加公民大会。
    en:
      stem: In the Athens of Pericles, who could vote in the assembly?
      options:
        - An adult male farmer with Athenian parents
        - The wife of an Athenian noble
        - A rich foreign merchant
        - An educated slave
      steps: |
        Political rights belonged to adult male citizens, whether rich or poor.
        Women, foreigners and slaves had no vote.

  - id: hammurabi-region
    correct: C
    zh:
      stem: 楔形文字和《汉谟拉比法典》是哪个地区的文明成果？
      options:
        - 尼罗河流域
        - 印度河流域
        - 两河流域
        - 黄河流域
      steps: |
        苏美尔人在幼发拉底河和底格里斯河流域创造了楔形文字。
        后来这里的古巴比伦国王汉谟拉比用这种文字颁布了法典。
    en:
      stem: Cuneiform writing and the Code of Hammurabi come from which region?
      options:
        - The Nile valley
        - The Indus valley
        - Mesopotamia
        - The Yellow River valley
      steps: |
        The Sumerians developed cuneiform between the Tigris and the Euphrates.
        Hammurabi, a later king of Babylon in the same region, had his laws carved in it.
