gradeBand: J3
zh:
  name: 酸、碱、盐
  idea: 常温下pH小于7显酸性，大于7显碱性。酸与碱反应生成盐和水，叫中和反应。
  example: 盐酸与氢氧化钠反应生成氯化钠和水，可以用酚酞的褪色判断反应的进行。
  slip: 显碱性的不一定是碱，碳酸钠是盐，它的溶液却显碱性。
  keywords: 中和反应，酸碱指示剂，酚酞，石蕊，复分解反应，熟石灰，酸碱度
en:
  name: Acids, bases and salts
  idea: At room temperature, a pH below 7 is acidic and above 7 alkaline. An acid and a base neutralize each other to give a salt and water.
  example: Hydrochloric acid and sodium hydroxide give sodium chloride and water.
  slip: "Not every salt solution is neutral: sodium carbonate's is alkaline."
  keywords: acid, alkali, neutralization, indicator, litmus, pH scale

questions:
  - id: treat-acidic-soil
    correct: D
    zh:
      stem: 某块农田的土壤pH约为4.5。为了改良土壤，适合施用下列哪种物质？
      options:
        - 食盐
        - 食醋
        - 烧碱
        - 熟石灰
      steps: |
        pH小于7，土壤显酸性，要用碱性物质中和。
        熟石灰价格低、碱性适中；烧碱腐蚀性太强，会伤害作物。
    en:
      stem: A field's soil has a pH of about 4.5. Which substance should a farmer spread to improve it?
      options:
        - Table salt
        - Vinegar
        - Caustic soda
        - Slaked lime
      steps: |
        The soil is acidic, so it needs a base to neutralize it.
        Slaked lime is cheap and mild enough; caustic soda is so corrosive that it would harm the crops.
