gradeBand: S3
zh:
  name: 原子与原子核
  idea: 光的能量是一份一份的，每份为 $h\nu$。核反应中质量数和电荷数守恒；每过一个半衰期，未衰变的原子核减少一半。
  example: 80 g放射性元素经过3个半衰期，还剩10 g没有衰变。
  slip: 两个半衰期后剩下四分之一，而不是全部衰变；能否发生光电效应取决于频率，不是光强。
  keywords: 半衰期，衰变，核反应，光电效应，能级，原子核，裂变，聚变，逸出功，质量亏损
en:
  name: Atoms and nuclei
  idea: Light carries energy in photons. Nuclear reactions conserve mass number and charge, and half of the undecayed nuclei decay in each half-life.
  example: After 3 half-lives, 10 g of an 80 g sample remains undecayed.
  slip: Two half-lives leave a quarter, not nothing.
  keywords: half-life, radioactive decay, nuclear reaction, photoelectric effect, energy level, fission, fusion

families:
  - id: mass-after-half-lives
    given:
      half: decimal 0.1..100000
      days: decimal 0.1..100000
      mass: decimal 0.01..100000
    let:
      n: days / half
      left: mass / 2^n
    require:
      - isCount(n)
    check:
      - left + sum(k, 1, n, mass / 2^k) == mass
    bank:
      half: [3, 5, 8, 14, 20]
      n: 2..5
      days: half * n
      mass: [16, 32, 48, 64, 80, 160]
    zh:
      stem: 某放射性元素的半衰期为<half>天。<mass> g这种元素经过<days>天，还剩多少克没有衰变？
      steps: |
        这段时间包含 $<days>\div<half>=<n>$ 个半衰期。
        每过一个半衰期剩下一半：$<mass>\div2^{<n>}=<left>$ g。
      answer: <left> g
    en:
      stem: A radioactive isotope has a half-life of <half> day[s]. How much of a sample of <mass> g remains undecayed after <days> day[s]?
      steps: |
        The number of half-lives is $<days>\div<half>=<n>$.
        Each one halves what is left: $<mass>\div2^{<n>}=<left>$ g.
      answer: <left> g
