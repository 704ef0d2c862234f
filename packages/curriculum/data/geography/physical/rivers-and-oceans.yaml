gradeBand: J1-S1
zh:
  name: 河流、水循环与海洋
  idea: 水通过蒸发、水汽输送、降水和径流不断循环。河流的水量、汛期和含沙量，取决于流域的气候、地形和植被。
  example: 黄河中游流经土质疏松的黄土高原，所以含沙量很大。
  slip: 河流的补给不只有雨水，干旱地区的河流常靠冰雪融水。
  keywords: 水循环，径流，河流，汛期，含沙量，洋流，湖泊，流域，地下水，蒸发量，渔场
en:
  name: Rivers, oceans and the water cycle
  idea: Water circulates by evaporation, precipitation and runoff. A river's flow and sediment depend on its basin's climate, relief and plant cover.
  example: The Yellow River is muddy because it crosses the loose soil of the Loess Plateau.
  slip: Not all rivers depend on rain; many in dry lands are fed by melting snow and ice.
  keywords: water cycle, runoff, river basin, ocean current, sediment, groundwater, flood

questions:
  - id: tarim-summer-flow
    zh:
      stem: 塔里木河地处干旱区，它的水量为什么在夏季最大？
      steps: |
        当地降水稀少，河水主要来自周围高山的冰雪融水。
        夏季气温最高，冰雪融化得最多。
      answer: 夏季气温高，高山冰雪融水多
    en:
      stem: The Tarim River runs through a desert. Why is its flow greatest in summer?
      steps: |
        Little rain falls there, so the river is fed by snow and glaciers on the surrounding mountains.
        These melt fastest in the hottest season.
      answer: Summer heat melts the most mountain snow and ice

  - id: currents-and-fisheries
    correct: D
    zh:
      stem: 日本北海道附近形成大渔场的主要原因是什么？
      options:
        - 海水盐度特别高
        - 终年风平浪静
        - 位于热带海域
        - 寒流与暖流交汇
      steps: |
        日本暖流与千岛寒流在这里相遇，海水受到扰动，把下层的营养盐带到表层。
        浮游生物大量繁殖，为鱼类提供了充足的饵料。
    en:
      stem: What is the main reason for the rich fishing grounds off Hokkaido?
      options:
        - The water is unusually salty
        - The sea is always calm
        - They lie in the tropics
        - A warm and a cold current meet there
      steps: |
        The meeting of the Kuroshio and Oyashio currents stirs nutrients up to the surface.
        Plankton thrive on them and feed the fish.
