gradeBand: J3
zh:
  name: 质量守恒定律
  idea: 化学反应只是原子的重新组合，参加反应的各物质的质量总和等于生成的各物质的质量总和。
  example: 12 g碳与32 g氧气恰好完全反应，生成44 g二氧化碳。
  slip: 没有参加反应的部分不能算进去，逸出的气体不能漏掉；配平时不能改动化学式。
  keywords: 质量守恒，配平，反应前后，原子的种类
en:
  name: Conservation of mass
  idea: A reaction only rearranges atoms, so the products weigh as much as the reactants that were used.
  example: 12 g of carbon reacts with 32 g of oxygen to give 44 g of carbon dioxide.
  slip: Count any gas that escapes, and balance with coefficients, never by changing a formula.
  keywords: conservation of mass, balance the equation, balanced equation, total mass

families:
  - id: gas-lost-from-beaker
    given:
      stone: decimal 0.1..10000
      acid: decimal 0.1..10000
      after: decimal 0.1..10000
    let:
      gas: stone + acid - after
    require:
      - gas > 0
      - gas <= 0.44 * stone
      - gas <= 0.15 * acid
    check:
      - after + gas - acid == stone
    bank:
      gas: [1.1, 2.2, 3.3, 4.4]
      stone: [12, 12.5, 14, 15, 16]
      acid: [80, 100, 120, 150]
      after: stone + acid - gas
    zh:
      stem: 把<stone> g石灰石放入<acid> g稀盐酸中，反应后烧杯内物质的总质量为<after> g。生成二氧化碳多少克？
      steps: |
        反应前物质的总质量是 $<stone>+<acid>=<stone+acid>$ g。
        根据质量守恒定律，减少的质量就是逸出的二氧化碳：$<stone+acid>-<after>=<gas>$ g。
      answer: <gas> g
    en:
      stem: A student adds <stone> g of limestone to <acid> g of dilute hydrochloric acid. After the reaction, the contents of the beaker weigh <after> g. What mass of carbon dioxide was given off?
      steps: |
        Before the reaction, the total mass is $<stone>+<acid>=<stone+acid>$ g.
        Mass is conserved, so the missing mass is the gas that escaped: $<stone+acid>-<after>=<gas>$ g.
      answer: <gas> g
