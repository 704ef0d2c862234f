gradeBand: S2
zh:
  name: 化学反应与能量
  idea: 断开化学键吸收能量，形成化学键放出能量。放热反应的 $\Delta H<0$，反应热只与始态和终态有关。
  example: 1 mol甲烷完全燃烧放热890 kJ，0.5 mol就放热445 kJ。
  slip: 化学计量数加倍时 $\Delta H$ 也加倍，反应逆向进行时 $\Delta H$ 变号。
  keywords: 反应热，焓变，热化学方程式，盖斯定律，燃烧热，键能，放热反应
en:
  name: Energy changes in reactions
  idea: Breaking bonds takes in energy and making bonds gives it out. An exothermic reaction has a negative $\Delta H$.
  example: Burning 1 mol of methane releases 890 kJ, so 0.5 mol releases 445 kJ.
  slip: Doubling an equation doubles $\Delta H$, and reversing it changes the sign.
  keywords: enthalpy, exothermic, endothermic, Hess's law, bond energy, heat of combustion

families:
  - id: heat-of-combustion
    variants:
      methane:
        fuel: { zh: 甲烷, en: methane }
        molar: 16
        heat: 890
      hydrogen:
        fuel: { zh: 氢气, en: hydrogen }
        molar: 2
        heat: 286
      ethanol:
        fuel: { zh: 乙醇, en: ethanol }
        molar: 46
        heat: 1367
    given:
      mass: decimal 0.01..100000
    let:
      n: mass / molar
      released: n * heat
    check:
      - released / mass == heat / molar
    bank:
      n: 0.2..5 by 0.2
      mass: n * molar
    zh:
      stem: 1 mol<fuel>完全燃烧放出<heat> kJ热量，它的摩尔质量为<molar> g/mol。<mass> g<fuel>完全燃烧放出多少热量？
      steps: |
        先求物质的量：$\frac{<mass>}{<molar>}=<n>$ mol。
        放出的热量与物质的量成正比：$<n>\times<heat>=<released>$ kJ。
      answer: <released> kJ
    en:
      stem: Burning 1 mol of <fuel> releases <heat> kJ, and its molar mass is <molar> g/mol. How much heat is released when <mass> g of <fuel> burns completely?
      steps: |
        First find the amount burned: $\frac{<mass>}{<molar>}=<n>$ mol.
        The heat is proportional to the amount: $<n>\times<heat>=<released>$ kJ.
      answer: <released> kJ
