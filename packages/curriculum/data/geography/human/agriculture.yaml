gradeBand: J2-S2
zh:
  name: 农业
  idea: 发展农业要因地制宜：气候、地形、土壤和水源是自然条件，市场、交通、技术和政策是社会经济条件。
  example: 我国南方高温多雨，以水田种稻为主；北方降水较少，以旱地种小麦、玉米为主。
  slip: 分析区位不能只看自然条件，城郊种蔬菜、养奶牛主要是因为靠近市场。
  keywords: 农业，种植，作物，灌溉，水稻，小麦，畜牧业，耕地，农产品，农业区位
en:
  name: Agriculture
  idea: What is farmed depends on climate, relief, soil and water, and also on markets, transport and technology.
  example: China's warm, wet south grows rice, while the drier north grows wheat and corn.
  slip: "Nature is not the only factor: vegetables are grown near cities because buyers are close."
  keywords: agriculture, crop, irrigation, rice, wheat, livestock, farmland

questions:
  - id: sweet-xinjiang-fruit
    zh:
      stem: 新疆的瓜果为什么特别甜？
      steps: |
        夏季晴天多、光照强，白天光合作用制造的糖分多。
        夜间气温低，呼吸作用消耗的糖分少，糖分就积累下来。
      answer: 光照充足，昼夜温差大，有利于糖分积累
    en:
      stem: Why is fruit grown in Xinjiang especially sweet?
      steps: |
        Long, sunny summer days let the plants make a lot of sugar.
        Cool nights slow respiration, so less of that sugar is used up.
      answer: Strong sunshine and cool nights let sugar build up

  - id: dairy-near-cities
    correct: C
    zh:
      stem: 大城市郊区多发展蔬菜、鲜花和乳畜业，主要的影响因素是什么？
      options:
        - 地形
        - 土壤
        - 市场
        - 热量
      steps: |
        城市人口多，对这些产品的需求量大。
        它们不耐储存，靠近消费地可以保鲜并节省运费。
    en:
      stem: What is the main reason that vegetables, flowers and milk are often produced just outside large cities?
      options:
        - The relief
        - The soil
        - The market
        - The temperature
      steps: |
        A large city buys a great deal of these products.
        They spoil quickly, so being close keeps them fresh and cuts transport costs.
