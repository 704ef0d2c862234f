gradeBand: J3-S1
zh:
  name: 根据化学方程式的计算
  idea: 化学方程式给出各物质的质量比：相对分子质量乘化学计量数之比。已知一种物质的质量，就能按比例求其他的。
  example: $\mathrm{2H_2+O_2\rightarrow2H_2O}$ 中，每4 g氢气生成36 g水。
  slip: 方程式要先配平；代入的必须是纯物质的质量，不能用溶液或含杂质样品的质量。
  keywords: 根据化学方程式，恰好完全反应，充分反应，理论上，生成氢气的质量，完全分解
en:
  name: Reacting masses
  idea: "A balanced equation fixes the ratio of the masses: each formula mass times its coefficient."
  example: In $\mathrm{2H_2+O_2\rightarrow2H_2O}$, every 4 g of hydrogen gives 36 g of water.
  slip: Balance the equation first, and use the mass of the pure substance, not of its solution.
  keywords: reacting masses, stoichiometry, reacts completely, theoretical yield, mass of product

families:
  - id: hydrogen-from-metal
    variants:
      zinc:
        metal: { zh: 锌, en: zinc }
        symbol: Zn
        atom: 65
      iron:
        metal: { zh: 铁, en: iron }
        symbol: Fe
        atom: 56
      magnesium:
        metal: { zh: 镁, en: magnesium }
        symbol: Mg
        atom: 24
    given:
      mass: decimal 0.01..100000
    let:
      hydrogen: mass * 2 / atom
    check:
      - mass + mass / atom * 98 == mass / atom * (atom + 96) + hydrogen
    bank:
      moles: 0.05..1.2 by 0.05
      mass: moles * atom
    zh:
      stem: <mass> g<metal>与足量的稀硫酸完全反应，能生成多少克氢气？（相对原子质量：H 1，<symbol> <atom>）
      steps: |
        写出化学方程式：$\mathrm{<symbol>+H_2SO_4=<symbol>SO_4+H_2\uparrow}$。
        由方程式可知，每<atom> g<metal>生成2 g氢气。
        按比例计算：$<mass>\times\frac{2}{<atom>}=<hydrogen>$ g。
      answer: <hydrogen> g
    en:
      stem: "What mass of hydrogen forms when <mass> g of <metal> reacts completely with excess dilute sulfuric acid? (Relative atomic masses: H 1, <symbol> <atom>)"
      steps: |
        The balanced equation is $\mathrm{<symbol>+H_2SO_4\rightarrow <symbol>SO_4+H_2}$.
        It shows that every <atom> g of <metal> gives 2 g of hydrogen.
        In proportion, $<mass>\times\frac{2}{<atom>}=<hydrogen>$ g.
      answer: <hydrogen> g

  - id: gas-from-decomposition
    variants:
      peroxide:
        reactant: { zh: 过氧化氢, en: hydrogen peroxide }
        gas: { zh: 氧气, en: oxygen }
        equation: 2H_2O_2\rightarrow2H_2O+O_2
        masses:
          zh: H 1，O 16
          en: H 1, O 16
        used: 68
        made: 32
        other: 36
      water:
        reactant: { zh: 水, en: water }
        gas: { zh: 氧气, en: oxygen }
        equation: 2H_2O\rightarrow2H_2+O_2
        masses:
          zh: H 1，O 16
          en: H 1, O 16
        used: 36
        made: 32
        other: 4
      limestone:
        reactant: { zh: 碳酸钙, en: calcium carbonate }
        gas: { zh: 二氧化碳, en: carbon dioxide }
        equation: CaCO_3\rightarrow CaO+CO_2
        masses:
          zh: C 12，O 16，Ca 40
          en: C 12, O 16, Ca 40
        used: 100
        made: 44
        other: 56
    given:
      mass: decimal 0.01..100000
    let:
      result: mass * made / used
    check:
      - result + mass / used * other == mass
    bank:
      share: 0.1..2.5 by 0.1
      mass: share * used
    zh:
      stem: <mass> g<reactant>完全分解，能生成多少克<gas>？（相对原子质量：<masses>）
      steps: |
        反应中各物质的关系是 $\mathrm{<equation>}$。
        用相对分子质量乘化学计量数，可知每<used> g<reactant>生成<made> g<gas>。
        按比例计算：$<mass>\times\frac{<made>}{<used>}=<result>$ g。
      answer: <result> g
    en:
      stem: "What mass of <gas> forms when <mass> g of <reactant> decomposes completely? (Relative atomic masses: <masses>)"
      steps: |
        The balanced equation is $\mathrm{<equation>}$.
        Multiplying formula masses by coefficients shows that <used> g of <reactant> gives <made> g of <gas>.
        In proportion, $<mass>\times\frac{<made>}{<used>}=<result>$ g.
      answer: <result> g
