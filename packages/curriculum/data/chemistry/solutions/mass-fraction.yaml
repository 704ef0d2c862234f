gradeBand: J3
zh:
  name: 溶质的质量分数
  idea: 溶质的质量分数＝溶质质量÷溶液质量。加水稀释前后，溶质的质量不变。
  example: 20 g食盐溶于80 g水，质量分数是 $20\div100=20\%$。
  slip: 分母是溶质与溶剂的质量之和；没有溶解的固体不能计入。
  keywords: 溶质的质量分数，溶质质量分数，稀释，配制溶液，溶剂
en:
  name: Concentration by mass
  idea: A solution's mass percent is the solute's mass over the whole solution's mass. Adding water does not change the mass of solute.
  example: 20 g of salt in 80 g of water is $20\div100=20\%$.
  slip: Divide by solute plus solvent, and leave out anything that has not dissolved.
  keywords: mass percent, mass fraction, dilute, solute, solvent

families:
  - id: salt-mass-fraction
    given:
      salt: decimal 0.1..100000
      water: decimal 0.1..100000
    let:
      rate: salt / (salt + water) * 100
    require:
      - salt <= 0.36 * water
    check:
      - rate * water == (100 - rate) * salt
    bank:
      total: [50, 80, 120, 150, 200, 250, 300, 400, 500]
      rate: 2..25
      salt: total * rate / 100
      water: total - salt
    bankFilter:
      - isInteger(salt)
    zh:
      stem: 把<salt> g氯化钠完全溶解在<water> g水中，所得溶液中溶质的质量分数是多少？
      steps: |
        溶液的质量是溶质与溶剂之和：$<salt>+<water>=<salt+water>$ g。
        溶质的质量分数是 $\frac{<salt>}{<salt+water>}=<rate>\%$。
      answer: <rate>%
    en:
      stem: A student dissolves <salt> g of sodium chloride in <water> g of water. What is the mass percent of the solution?
      steps: |
        The solution is the solute plus the water: $<salt>+<water>=<salt+water>$ g.
        The solute's share is $\frac{<salt>}{<salt+water>}=<rate>\%$.
      answer: <rate>%

  - id: water-for-dilution
    given:
      mass: decimal 1..100000
      strong: decimal 0.1..50
      weak: decimal 0.1..50
    let:
      solute: mass * strong / 100
      total: solute / (weak / 100)
      water: total - mass
    require:
      - strong > weak
    check:
      - mass * (strong - weak) == water * weak
    bank:
      mass: [20, 40, 50, 60, 80, 100, 150, 200]
      strong: [10, 15, 20, 25, 30, 40]
      weak: [2, 4, 5, 8, 10]
    bankFilter:
      - isInteger(water)
      - water <= 800
    zh:
      stem: 把<mass> g溶质质量分数为<strong>%的氢氧化钠溶液稀释成<weak>%的溶液，需要加水多少克？
      steps: |
        稀释前后溶质的质量不变：$<mass>\times<strong>\%=<solute>$ g。
        稀释后溶液的质量是 $<solute>\div<weak>\%=<total>$ g。
        增加的质量就是加入的水：$<total>-<mass>=<water>$ g。
      answer: <water> g
    en:
      stem: How much water must be added to <mass> g of <strong>% sodium hydroxide solution to dilute it to <weak>% by mass?
      steps: |
        Diluting keeps the mass of solute: $<mass>\times<strong>\%=<solute>$ g.
        The diluted solution must weigh $<solute>\div<weak>\%=<total>$ g.
        The extra mass is water: $<total>-<mass>=<water>$ g.
      answer: <water> g
