gradeBand: J3-S2
zh:
  name: 近代西方的思想与制度
  idea: 文艺复兴和启蒙运动解放了思想，新航路把世界连在一起。英、美、法通过革命，先后建立起代议制度。
  example: 1689年的《权利法案》限制了英国国王的权力，君主立宪制逐渐形成。
  slip: 文艺复兴的核心是人文主义，启蒙运动的核心是理性主义。
  keywords: 文艺复兴，宗教改革，启蒙运动，新航路，人文主义，君主立宪，权利法案，1787年宪法，法国大革命，三权分立，议会，卢梭
en:
  name: The rise of the modern West
  idea: The Renaissance and the Enlightenment changed how Europeans thought, and ocean voyages linked the continents. Revolutions then set up representative governments.
  example: The Bill of Rights of 1689 put the English crown under laws made by Parliament.
  slip: The Renaissance centered on human worth; the Enlightenment, centuries later, on reason and rights.
  keywords: Renaissance, Reformation, Enlightenment, Columbus, Bill of Rights, French Revolution, constitution, separation of powers

questions:
  - id: separation-of-powers
    correct: B
    zh:
      stem: 美国1787年宪法把权力分给国会、总统和法院，这主要体现了哪位思想家的学说？
      options:
        - 但丁
        - 孟德斯鸠
        - 马克思
        - 亚当·斯密
      steps: |
        孟德斯鸠在《论法的精神》中主张立法、行政、司法三权分立，相互制衡。
        国会、总统和法院正好分别掌握这三种权力。
    en:
      stem: The US Constitution divides power among Congress, the president and the courts. Whose theory does this follow?
      options:
        - Dante's
        - Montesquieu's
        - Marx's
        - Adam Smith's
      steps: |
        In The Spirit of the Laws, Montesquieu argued for separate legislative, executive and judicial powers.
        Each of the three branches holds one of them and checks the others.

  - id: renaissance-core-idea
    zh:
      stem: 文艺复兴最早兴起于哪个国家？它的核心思想是什么？
      steps: |
        14世纪，佛罗伦萨等城市工商业发达，又保存着大量古典文化遗产。
        那里的学者和艺术家提倡以人为中心，肯定人的价值和现世生活。
      answer: 意大利；人文主义
    en:
      stem: In which country did the Renaissance begin, and what was its central idea?
      steps: |
        In the 1300s, cities such as Florence had both wealth from trade and the remains of classical culture.
        Their scholars and artists celebrated human worth and life in this world.
      answer: Italy; humanism
