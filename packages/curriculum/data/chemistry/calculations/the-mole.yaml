gradeBand: S1
zh:
  name: 物质的量
  idea: 物质的量把质量、微粒数和体积联系起来：$n=\frac{m}{M}$，溶液中 $c=\frac{n}{V}$。
  example: 4 g氢氧化钠是0.1 mol，配成0.5 L溶液，浓度是0.2 mol/L。
  slip: 22.4 L/mol只适用于标准状况下的气体；浓度公式中的体积是溶液的体积，单位是升。
  keywords: 物质的量，阿伏加德罗常数，摩尔质量，气体摩尔体积，标准状况，物质的量浓度，容量瓶
en:
  name: The mole
  idea: 'The mole links mass to numbers of particles: $n=\frac{m}{M}$. A solution''s concentration is $c=\frac{n}{V}$.'
  example: 4 g of sodium hydroxide is 0.1 mol. In 0.5 L of solution, that is 0.2 mol/L.
  slip: Use the volume of the whole solution, in liters.
  keywords: mole, moles, molar mass, Avogadro, molar volume, molarity

families:
  - id: molar-concentration
    variants:
      sodium-hydroxide:
        solute: { zh: 氢氧化钠, en: sodium hydroxide }
        molar: 40
        limit: 15
      sodium-chloride:
        solute: { zh: 氯化钠, en: sodium chloride }
        molar: 58.5
        limit: 5
      sodium-carbonate:
        solute: { zh: 碳酸钠, en: sodium carbonate }
        molar: 106
        limit: 2
    given:
      mass: decimal 0.01..10000
      volume: decimal 1..100000
    let:
      n: mass / molar
      c: n / (volume / 1000)
    require:
      - c <= limit
    check:
      - c * volume * molar == mass * 1000
    bank:
      c: [0.1, 0.2, 0.4, 0.5, 0.8, 1, 1.2, 2]
      volume: [100, 200, 250, 500, 1000]
      mass: c * volume / 1000 * molar
    bankFilter:
      - decimals(mass) <= 2
    zh:
      stem: 把<mass> g<solute>溶于水，配成<volume> mL溶液。求溶液的物质的量浓度。（<solute>的摩尔质量为<molar> g/mol）
      steps: |
        先求溶质的物质的量：$n=\frac{m}{M}=\frac{<mass>}{<molar>}=<n>$ mol。
        溶液的体积是<volume/1000> L，所以 $c=\frac{n}{V}=\frac{<n>}{<volume/1000>}=<c>$ mol/L。
      answer: <c> mol/L
    en:
      stem: A student dissolves <mass> g of <solute> in water to make <volume> mL of solution. Find its concentration in mol/L. The molar mass of <solute> is <molar> g/mol.
      steps: |
        First find the amount of solute: $n=\frac{m}{M}=\frac{<mass>}{<molar>}=<n>$ mol.
        The volume is <volume/1000> L, so $c=\frac{n}{V}=\frac{<n>}{<volume/1000>}=<c>$ mol/L.
      answer: <c> mol/L

  - id: gas-volume-from-mass
    variants:
      oxygen:
        gas: { zh: 氧气, en: oxygen }
        molar: 32
      carbon-dioxide:
        gas: { zh: 二氧化碳, en: carbon dioxide }
        molar: 44
      nitrogen:
        gas: { zh: 氮气, en: nitrogen }
        molar: 28
    given:
      mass: decimal 0.01..100000
    let:
      n: mass / molar
      volume: n * 22.4
    check:
      - mass / volume == molar / 22.4
    bank:
      n: 0.1..2.5 by 0.1
      mass: n * molar
    zh:
      stem: <mass> g<gas>在标准状况下的体积是多少？（<gas>的摩尔质量为<molar> g/mol，气体摩尔体积取22.4 L/mol）
      steps: |
        先把质量换算成物质的量：$\frac{<mass>}{<molar>}=<n>$ mol。
        每摩尔气体占22.4 L：$<n>\times22.4=<volume>$ L。
      answer: <volume> L
    en:
      stem: What volume does <mass> g of <gas> occupy at 0°C and 1 atm? Its molar mass is <molar> g/mol, and the molar volume is 22.4 L/mol.
      steps: |
        Convert the mass to moles: $\frac{<mass>}{<molar>}=<n>$ mol.
        Each mole takes up 22.4 L: $<n>\times22.4=<volume>$ L.
      answer: <volume> L
