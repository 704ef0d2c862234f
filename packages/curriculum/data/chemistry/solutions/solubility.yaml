gradeBand: J3
zh:
  name: 溶解度与饱和溶液
  idea: 固体的溶解度是一定温度下，100 g溶剂达到饱和时所溶解的质量。
  example: 20℃时氯化钠的溶解度是36 g，50 g水最多溶解18 g。
  slip: 说溶解度必须指明温度；100 g指的是溶剂，不是溶液。
  keywords: 溶解度，饱和溶液，不饱和溶液，溶解度曲线，结晶
en:
  name: Solubility
  idea: Solubility is the mass that saturates 100 g of solvent at a given temperature.
  example: At 20°C, 100 g of water dissolves 36 g of salt, so 50 g dissolves 18 g.
  slip: The 100 g is the solvent, not the solution.
  keywords: solubility, saturated, unsaturated, solubility curve, crystallize

families:
  - id: undissolved-solid
    given:
      solubility: decimal 0.1..300
      solid: decimal 1..10000
      water: decimal 1..10000
    let:
      dissolved: solubility * water / 100
      left: solid - dissolved
    require:
      - left > 0
    check:
      - (solid - left) / water == solubility / 100
    bank:
      solubility: [20, 24, 32, 36, 40, 46]
      water: [25, 50, 150, 200]
      solid: 15..100 by 5
    bankFilter:
      - left <= 20
    zh:
      stem: 20℃时某固体的溶解度是<solubility> g。在此温度下把<solid> g该固体加入<water> g水中，充分搅拌后还有多少克没有溶解？
      steps: |
        100 g水最多溶解<solubility> g，所以<water> g水最多溶解 $<solubility>\times\frac{<water>}{100}=<dissolved>$ g。
        超过的部分不能溶解：$<solid>-<dissolved>=<left>$ g。
      answer: <left> g
    en:
      stem: At 20°C, the solubility of a solid is <solubility> g per 100 g of water. If <solid> g of it is stirred into <water> g of water at that temperature, how much stays undissolved?
      steps: |
        This much water dissolves at most $<solubility>\times\frac{<water>}{100}=<dissolved>$ g.
        The rest stays solid: $<solid>-<dissolved>=<left>$ g.
      answer: <left> g
