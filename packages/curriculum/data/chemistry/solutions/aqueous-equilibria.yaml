gradeBand: S2
zh:
  name: 水溶液中的离子平衡
  idea: 弱电解质的电离、盐的水解和沉淀的溶解都是平衡。酸碱恰好中和时，酸能提供的氢离子与碱能提供的氢氧根离子的物质的量相等。
  example: 20 mL盐酸恰好中和25 mL 0.1 mol/L的氢氧化钠溶液，盐酸的浓度是0.125 mol/L。
  slip: 恰好中和不一定显中性：醋酸与氢氧化钠恰好反应后，溶液显碱性。
  keywords: 电离平衡，水解，滴定，溶度积，弱酸，电离常数，离子浓度，电荷守恒，Ksp，pH
en:
  name: Equilibria in water and titration
  idea: Weak acids, dissolved salts and precipitates all reach equilibria in water. At a titration's equivalence point, acid and base have reacted in their exact ratio.
  example: If 20 mL of hydrochloric acid neutralizes 25 mL of 0.1 mol/L sodium hydroxide, it is 0.125 mol/L.
  slip: "The equivalence point is not always pH 7: a weak acid with a strong base ends alkaline."
  keywords: titration, weak acid, hydrolysis, solubility product, dissociation constant, buffer

families:
  - id: titration-concentration
    variants:
      hydrochloric:
        acid: { zh: 盐酸, en: hydrochloric acid }
        formula: HCl
        protons: 1
      sulfuric:
        acid: { zh: 稀硫酸, en: sulfuric acid }
        formula: H_2SO_4
        protons: 2
    given:
      base: decimal 0.001..10
      used: decimal 1..1000
      volume: decimal 1..1000
    let:
      amount: base * used
      result: amount / protons / volume
    check:
      - result * protons / base == used / volume
    bank:
      base: [0.1, 0.2, 0.5]
      used: 12..32
      volume: [10, 20, 25]
    bankFilter:
      - decimals(result) <= 3
    zh:
      stem: 用<base> mol/L的氢氧化钠溶液滴定<volume> mL<acid>，恰好完全中和时用去<used> mL。求<acid>的物质的量浓度。
      steps: |
        用去氢氧化钠 $<base>\times<used>=<amount>$ mmol。
        1 mol $\mathrm{<formula>}$ 能中和<protons> mol氢氧化钠，所以酸有<amount/protons> mmol。
        酸的浓度是 $<amount/protons>\div<volume>=<result>$ mol/L。
      answer: <result> mol/L
    en:
      stem: In a titration, <volume> mL of <acid> is exactly neutralized by <used> mL of <base> mol/L sodium hydroxide. Find the concentration of the acid.
      steps: |
        The sodium hydroxide used is $<base>\times<used>=<amount>$ mmol.
        One mole of $\mathrm{<formula>}$ neutralizes <protons> mol of it, so there is <amount/protons> mmol of acid.
        Its concentration is $<amount/protons>\div<volume>=<result>$ mol/L.
      answer: <result> mol/L
