gradeBand: J3
zh:
  name: 串联电路与并联电路
  idea: 串联电路中电流处处相等，总电压等于各部分电压之和；并联电路中各支路电压相等，干路电流等于各支路电流之和。
  example: 10 Ω和20 Ω的电阻串联在6 V电源上，电流是0.2 A，电压分别是2 V和4 V。
  slip: 并联的总电阻比任何一个支路的电阻都小，不能直接相加。
  keywords: 串联，并联，干路，支路，总电阻，短路，断路
en:
  name: Series and parallel circuits
  idea: In series, the current is the same everywhere and the voltages add. In parallel, the voltage is the same and the currents add.
  example: 10 Ω and 20 Ω in series on 6 V carry 0.2 A, with 2 V and 4 V across them.
  slip: "Resistances in parallel do not add: together they resist less than either alone."
  keywords: in series, in parallel, total resistance, branch, short circuit

families:
  - id: series-resistors
    given:
      a: decimal 0.1..100000
      b: decimal 0.1..100000
      u: decimal 0.1..1000
    let:
      i: u / (a + b)
      first: i * a
      second: i * b
    check:
      - first + second == u
      - first / a == i
      - second / b == i
    bank:
      a: 5..30 by 5
      b: 4..50 by 2
      u: [3, 4.5, 6, 9, 12, 18, 24]
    bankFilter:
      - decimals(i) <= 2
      - a != b
    zh:
      stem: 把<a> Ω和<b> Ω的两个电阻串联后接在<u> V的电源上。求电路中的电流和每个电阻两端的电压。
      steps: |
        串联的总电阻是 $<a>+<b>=<a+b>$ Ω，电流是 $\frac{<u>}{<a+b>}=<i>$ A。
        两个电阻中的电流相同，电压分别是 $<i>\times<a>=<first>$ V和 $<i>\times<b>=<second>$ V。
      answer: 电流为<i> A，电压分别为<first> V和<second> V
    en:
      stem: Resistors of <a> Ω and <b> Ω are connected in series to a supply of <u> V. Find the current and the voltage across each resistor.
      steps: |
        In series the resistance is $<a>+<b>=<a+b>$ Ω, so the current is $\frac{<u>}{<a+b>}=<i>$ A.
        Both carry that current, so the voltages are $<i>\times<a>=<first>$ V and $<i>\times<b>=<second>$ V.
      answer: <i> A; <first> V and <second> V

  - id: parallel-resistors
    given:
      a: decimal 0.1..100000
      b: decimal 0.1..100000
      u: decimal 0.1..1000
    let:
      i: u / a + u / b
      r: u / i
    check:
      - r * (a + b) == a * b
      - i * r == u
    bank:
      a: [3, 4, 5, 6, 10, 12, 15, 20, 30]
      b: [6, 10, 12, 15, 20, 24, 30, 40, 60]
      u: [3, 6, 9, 12, 18, 24]
    bankFilter:
      - a < b
      - decimals(r) <= 1
      - decimals(i) <= 2
      - i <= 5
    zh:
      stem: 把<a> Ω和<b> Ω的两个电阻并联后接在<u> V的电源上。求干路电流和电路的总电阻。
      steps: |
        各支路的电压都是<u> V，电流分别是 $\frac{<u>}{<a>}=<u/a>$ A和 $\frac{<u>}{<b>}=<u/b>$ A。
        干路电流是两者之和：$<u/a>+<u/b>=<i>$ A。
        总电阻是 $\frac{<u>}{<i>}=<r>$ Ω。
      answer: 干路电流为<i> A，总电阻为<r> Ω
    en:
      stem: Resistors of <a> Ω and <b> Ω are connected in parallel to a supply of <u> V. Find the total current and the total resistance.
      steps: |
        Each branch has the full voltage, so the currents are $\frac{<u>}{<a>}=<u/a>$ A and $\frac{<u>}{<b>}=<u/b>$ A.
        The supply delivers both: $<u/a>+<u/b>=<i>$ A.
        The total resistance is $\frac{<u>}{<i>}=<r>$ Ω.
      answer: <i> A; <r> Ω
