gradeBand: J3
zh:
  name: 化学式、化合价与元素的质量分数
  idea: 化合物中正负化合价的代数和为零。某元素的质量分数＝相对原子质量×原子个数÷相对分子质量。
  example: $\mathrm{CH_4}$ 的相对分子质量是16，碳的质量分数是 $12\div16=75\%$。
  slip: 不要漏乘原子个数；括号外的数字要乘括号里的每一种原子。
  keywords: 化学式，化合价，相对分子质量，相对原子质量，元素的质量分数，质量比
en:
  name: Formulas and mass fractions
  idea: An element's share of a compound's mass is its atomic mass times its number of atoms, divided by the formula mass.
  example: $\mathrm{CH_4}$ has a formula mass of 16, so it is $12\div16=75\%$ carbon.
  slip: "Count every atom: a subscript after a bracket multiplies everything inside."
  keywords: chemical formula, relative formula mass, relative atomic mass, percentage by mass, valency

families:
  - id: element-mass-in-compound
    variants:
      ammonium-nitrate:
        compound: { zh: 硝酸铵, en: ammonium nitrate }
        formula: NH_4NO_3
        element: { zh: 氮, en: nitrogen }
        masses:
          zh: H 1，N 14，O 16
          en: H 1, N 14, O 16
        working: 14\times2+1\times4+16\times3
        whole: 80
        atom: 14
        atoms: 2
      iron-oxide:
        compound: { zh: 氧化铁, en: iron(III) oxide }
        formula: Fe_2O_3
        element: { zh: 铁, en: iron }
        masses:
          zh: O 16，Fe 56
          en: O 16, Fe 56
        working: 56\times2+16\times3
        whole: 160
        atom: 56
        atoms: 2
      calcium-carbonate:
        compound: { zh: 碳酸钙, en: calcium carbonate }
        formula: CaCO_3
        element: { zh: 钙, en: calcium }
        masses:
          zh: C 12，O 16，Ca 40
          en: C 12, O 16, Ca 40
        working: 40+12+16\times3
        whole: 100
        atom: 40
        atoms: 1
    given:
      mass: decimal 0.1..100000
    let:
      rate: atom * atoms / whole * 100
      result: mass * rate / 100
    check:
      - result / atom == mass / whole * atoms
    bank:
      mass: 10..400 by 10
    zh:
      stem: <mass> g<compound>（$\mathrm{<formula>}$）中含<element>元素多少克？（相对原子质量：<masses>）
      steps: |
        <compound>的相对分子质量是 $<working>=<whole>$。
        <element>元素的质量分数是 $\frac{<atom>\times<atoms>}{<whole>}=<rate>\%$。
        所以含<element>元素 $<mass>\times<rate>\%=<result>$ g。
      answer: <result> g
    en:
      stem: 'What mass of <element> is in <mass> g of <compound>, $\mathrm{<formula>}$? (Relative atomic masses: <masses>)'
      steps: |
        The relative formula mass is $<working>=<whole>$.
        The share of <element> is $\frac{<atom>\times<atoms>}{<whole>}=<rate>\%$.
        So its mass is $<mass>\times<rate>\%=<result>$ g.
      answer: <result> g
