gradeBand: J2
zh:
  name: 中国地理
  idea: 我国地势西高东低，呈三级阶梯；降水从东南沿海向西北内陆递减。秦岭—淮河一线是南方与北方的分界。
  example: 长江、黄河顺着地势自西向东流，在阶梯交界处水能丰富。
  slip: “地势”说的是高低起伏的总趋势，“地形”说的是高原、平原等类型。
  keywords: 秦岭，淮河，三级阶梯，青藏高原，省级行政区，长江，黄河，南方地区，北方地区
en:
  name: The geography of China
  idea: China's land falls in three steps from west to east, and rainfall decreases from the southeast coast inland. The Qinling–Huai line divides north from south.
  example: The Yangtze and the Yellow River flow east, with much water power where they drop between steps.
  slip: The north–south divide is the Qinling–Huai line, not the Yangtze.
  keywords: Qinling, Huai River, Tibetan Plateau, Yangtze, Yellow River, provinces of China

questions:
  - id: qinling-huai-line
    correct: B
    zh:
      stem: 秦岭—淮河一线大致与我国哪条年等降水量线一致？
      options:
        - 200毫米
        - 800毫米
        - 400毫米
        - 1600毫米
      steps: |
        这条线以南是湿润区，以水田为主；以北是半湿润区，以旱地为主。
        湿润区与半湿润区的分界是800毫米年等降水量线。
    en:
      stem: China's Qinling–Huai line roughly follows which line of annual rainfall?
      options:
        - 200 mm
        - 800 mm
        - 400 mm
        - 1600 mm
      steps: |
        It separates the humid, rice-growing south from the semi-humid, wheat-growing north.
        The boundary between those zones is 800 mm of rain a year.

  - id: why-rivers-flow-east
    zh:
      stem: 我国的大河为什么大多自西向东流？
      steps: |
        水总是从高处流向低处。
        我国西部是平均海拔4000米以上的青藏高原，向东逐级下降到平原。
      answer: 因为我国地势西高东低
    en:
      stem: Why do most of China's great rivers flow from west to east?
      steps: |
        Water runs from high ground to low.
        The land falls from the Tibetan Plateau, above 4000 m, to the plains along the east coast.
      answer: Because the land is high in the west and low in the east
