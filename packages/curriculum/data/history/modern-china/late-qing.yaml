gradeBand: J2-S1
zh:
  name: 晚清：列强侵略与救亡图存
  idea: 1840年鸦片战争后，中国逐步沦为半殖民地半封建社会。洋务运动学技术，戊戌变法改制度，都在寻找出路。
  example: 甲午战争中北洋舰队覆没，说明只引进技术不能使国家富强。
  slip: 《南京条约》割让香港岛，《马关条约》割让台湾，两者不要混淆。
  keywords: 鸦片战争，南京条约，洋务运动，甲午，马关条约，戊戌，维新，辛丑条约，太平天国，晚清，李鸿章，通商口岸，清政府
en:
  name: The late Qing
  idea: After the Opium War of 1840, foreign powers forced unequal treaties on China. Reformers tried first Western technology and then new institutions.
  example: Defeat by Japan in 1895 convinced many that new weapons alone were not enough.
  slip: The Treaty of Nanjing ceded Hong Kong Island; the Treaty of Shimonoseki ceded Taiwan.
  keywords: Opium War, Treaty of Nanjing, Self-Strengthening, Hundred Days, Boxer, Taiping, treaty ports

questions:
  - id: first-unequal-treaty
    correct: C
    zh:
      stem: 中国近代史上第一个不平等条约是哪一个？
      options:
        - 《北京条约》
        - 《马关条约》
        - 《南京条约》
        - 《辛丑条约》
      steps: |
        1842年，清政府在鸦片战争中战败，与英国签订《南京条约》，割地、赔款、开放五口通商。
        其余三个条约分别签订于1860年、1895年和1901年。
    en:
      stem: Which treaty ended the First Opium War?
      options:
        - The Convention of Beijing
        - The Treaty of Shimonoseki
        - The Treaty of Nanjing
        - The Boxer Protocol
      steps: |
        In 1842 the Qing agreed at Nanjing to cede Hong Kong Island, pay an indemnity and open five ports.
        The others date from 1860, 1895 and 1901.

  - id: self-strengthening
    correct: C
    zh:
      stem: 以“自强”“求富”为口号，创办近代军事工业和民用企业的是哪一场运动？
      options:
        - 戊戌变法
        - 义和团运动
        - 洋务运动
        - 新文化运动
      steps: |
        19世纪60至90年代，曾国藩、李鸿章等人引进西方技术，创办了江南制造总局、轮船招商局等企业。
        他们只学技术而不改变制度，这是它与戊戌变法的主要区别。
    en:
      stem: Which movement built modern arsenals and steamship companies in China from the 1860s to the 1890s?
      options:
        - The Hundred Days' Reform
        - The Boxer Movement
        - The Self-Strengthening Movement
        - The New Culture Movement
      steps: |
        Officials such as Zeng Guofan and Li Hongzhang imported Western technology to strengthen the Qing.
        Unlike the reformers of 1898, they left the political system unchanged.
