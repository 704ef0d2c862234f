gradeBand: J1-S2
zh:
  name: 人口与城市
  idea: 人口的变化来自自然增长和迁移。人口向城镇集中的过程叫城镇化，它带来发展，也可能带来拥堵和污染。
  example: 出生率是12‰，死亡率是7‰，自然增长率就是5‰。
  slip: 增长率下降不等于人口减少，只要增长率大于零，人口就还在增加。
  keywords: 人口，人口迁移，自然增长率，城市化，城镇化，老龄化，聚落，功能区，人口密度，城市
en:
  name: Population and cities
  idea: A population changes through births, deaths and migration. Urbanization brings jobs and services, but also congestion and pollution.
  example: A birth rate of 12 per thousand and a death rate of 7 give a natural increase of 5 per thousand.
  slip: A falling growth rate still means growth as long as it is above zero.
  keywords: population, migration, birth rate, urbanization, aging, settlement, population density

questions:
  - id: population-density
    zh:
      stem: 某县的面积是2000平方千米，人口是50万。它的人口密度是多少？
      steps: |
        人口密度是平均每平方千米居住的人数。
        用人口除以面积：$500000\div2000=250$。
      answer: 250人/平方千米
    en:
      stem: A county covers 2000 square kilometers and has 500,000 people. What is its population density?
      steps: |
        Density is the average number of people on each square kilometer.
        Divide the population by the area: $500000\div2000=250$.
      answer: 250 people per square kilometer

  - id: measure-of-urbanization
    correct: A
    zh:
      stem: 衡量一个地区城镇化水平的最主要指标是什么？
      options:
        - 城镇人口占总人口的比重
        - 城市的数量
        - 高层建筑的数量
        - 地区的总人口
      steps: |
        城镇化的核心是人口由乡村向城镇集中。
        用比重而不用总数，才能比较大小不同的地区。
    en:
      stem: What is the main measure of how urbanized a region is?
      options:
        - The share of its people who live in towns and cities
        - Its number of cities
        - Its number of tall buildings
        - Its total population
      steps: |
        Urbanization is the shift of people from the countryside to towns.
        A share, unlike a total, lets regions of different sizes be compared.
