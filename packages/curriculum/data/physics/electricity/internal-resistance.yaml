gradeBand: S2
zh:
  name: 闭合电路的欧姆定律
  idea: 电动势等于内、外电路电压之和：$E=I(R+r)$。电流越大，内阻分去的电压越多，路端电压越小。
  example: 电动势6 V、内阻1 Ω的电源接5 Ω的电阻，电流是1 A，路端电压是5 V。
  slip: 有电流通过有内阻的电源时，路端电压不等于电动势。
  keywords: 闭合电路，电源电动势，内阻，路端电压，多用电表，电阻箱，电表改装，量程，电阻率
en:
  name: EMF and internal resistance
  idea: "A source's emf is shared between the load and its own internal resistance: $E=I(R+r)$."
  example: A 6 V battery with 1 Ω inside drives 1 A through 5 Ω, and its terminal voltage is 5 V.
  slip: While a battery supplies current, its terminal voltage is less than its emf.
  keywords: electromotive force, emf, internal resistance, terminal voltage, resistivity

families:
  - id: terminal-voltage
    given:
      emf: decimal 0.1..1000
      r: decimal 0.01..100
      load: decimal 0.1..100000
    let:
      i: emf / (load + r)
      u: emf - i * r
    check:
      - u == i * load
      - u / load * (load + r) == emf
    bank:
      emf: [1.5, 3, 4.5, 6, 9, 12]
      r: [0.5, 1, 1.5, 2]
      load: 2..29 by 0.5
    bankFilter:
      - decimals(i) <= 2
      - decimals(u) <= 2
    zh:
      stem: 电源的电动势为<emf> V，内阻为<r> Ω，外接<load> Ω的电阻。求电路中的电流和路端电压。
      steps: |
        电流也流过内阻，所以 $I=\frac{E}{R+r}=\frac{<emf>}{<load>+<r>}=<i>$ A。
        路端电压等于电动势减去内阻上的电压：$<emf>-<i>\times<r>=<u>$ V。
      answer: 电流为<i> A，路端电压为<u> V
    en:
      stem: A battery of emf <emf> V and internal resistance <r> Ω is connected to a resistor of <load> Ω. Find the current and the terminal voltage.
      steps: |
        The current passes through both resistances: $I=\frac{E}{R+r}=\frac{<emf>}{<load>+<r>}=<i>$ A.
        The terminal voltage is the emf less the internal drop: $<emf>-<i>\times<r>=<u>$ V.
      answer: <i> A; <u> V
