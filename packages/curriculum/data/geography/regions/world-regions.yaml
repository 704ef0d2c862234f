gradeBand: J1
zh:
  name: 世界的大洲与区域
  idea: 地球表面约71%是海洋，陆地分为七大洲。认识一个区域，先看位置，再看地形、气候、资源和人们的生产生活。
  example: 马六甲海峡连接太平洋和印度洋，是重要的海上通道。
  slip: 亚洲和欧洲连成一块大陆，却是两个大洲。
  keywords: 大洲，大洋，七大洲，亚洲，非洲，欧洲，南美洲，海峡，运河，中东，东南亚
en:
  name: Continents and world regions
  idea: Oceans cover about 71% of the Earth, and the land forms seven continents. To study a region, start with its position, then its land, climate and people.
  example: The Strait of Malacca links the Pacific and Indian Oceans and is a major shipping route.
  slip: Europe and Asia are counted as two continents although they share one landmass.
  keywords: continent, ocean, Asia, Africa, Europe, strait, canal, Middle East

questions:
  - id: asia-africa-boundary
    correct: C
    zh:
      stem: 亚洲与非洲的分界线是哪一条运河或海峡？
      options:
        - 巴拿马运河
        - 白令海峡
        - 苏伊士运河
        - 直布罗陀海峡
      steps: |
        苏伊士运河在埃及境内，沟通地中海和红海，是亚、非两洲的分界。
        巴拿马运河分隔南、北美洲，白令海峡分隔亚洲和北美洲，直布罗陀海峡分隔欧洲和非洲。
    en:
      stem: Which waterway marks the boundary between Asia and Africa?
      options:
        - The Panama Canal
        - The Bering Strait
        - The Suez Canal
        - The Strait of Gibraltar
      steps: |
        The Suez Canal crosses Egypt from the Mediterranean to the Red Sea.
        The others separate the two Americas, Asia from North America, and Europe from Africa.

  - id: largest-rainforest
    zh:
      stem: 世界上面积最大的热带雨林在哪个大洲？那里为什么能形成雨林？
      steps: |
        亚马孙平原位于赤道附近，终年高温。
        来自大西洋的湿润气流深入内陆，带来丰沛的降水。
      answer: 南美洲；那里终年高温多雨
    en:
      stem: On which continent is the largest tropical rainforest, and why does it grow there?
      steps: |
        The Amazon basin lies on the equator, so it is hot all year.
        Moist winds from the Atlantic bring heavy rain far inland.
      answer: South America; it is hot and wet all year
