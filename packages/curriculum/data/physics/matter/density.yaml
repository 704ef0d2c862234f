gradeBand: J2
zh:
  name: 质量与密度
  idea: 密度是单位体积的质量：$\rho=\frac{m}{V}$。1 g/cm³＝1000 kg/m³。
  example: 质量54 g、体积20 cm³的铝块，密度是2.7 g/cm³。
  slip: 把物体切去一半，质量和体积都减半，密度不变。
  keywords: 密度，天平，量筒，空心，质量与体积
en:
  name: Mass and density
  idea: 'Density is mass per unit volume: $\rho=\frac{m}{V}$. One g/cm³ is 1000 kg/m³.'
  example: An aluminum block of 54 g and 20 cm³ has a density of 2.7 g/cm³.
  slip: Cutting an object in half does not change its density.
  keywords: density, mass per unit volume, measuring cylinder, displacement method

families:
  - id: stone-density
    given:
      m: decimal 1..10000
      before: decimal 1..2000
      after: decimal 1..2000
    let:
      volume: after - before
      density: m / volume
    require:
      - volume > 0
      - density > 1
      - density <= 23
    check:
      - before + m / density == after
    bank:
      density: 2.2..3 by 0.1
      volume: [10, 15, 20, 25, 30]
      before: [30, 40, 50, 60]
      after: before + volume
      m: density * volume
    zh:
      stem: 一块石头的质量是<m> g。把它浸没在盛有<before> mL水的量筒中，水面升到<after> mL处。求石头的密度。
      steps: |
        石头的体积等于它排开的水的体积：$<after>-<before>=<volume>$ mL，即<volume> cm³。
        密度 $\rho=\frac{m}{V}=\frac{<m>}{<volume>}=<density>$ g/cm³。
      answer: <density> g/cm³
    en:
      stem: A stone has a mass of <m> g. When it is fully submerged in a measuring cylinder, the water level rises from <before> mL to <after> mL. Find its density.
      steps: |
        The stone's volume is that of the water it displaces: $<after>-<before>=<volume>$ mL, or <volume> cm³.
        Its density is $\rho=\frac{m}{V}=\frac{<m>}{<volume>}=<density>$ g/cm³.
      answer: <density> g/cm³
