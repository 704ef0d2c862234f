gradeBand: J3
zh:
  name: 欧姆定律
  idea: 导体中的电流与它两端的电压成正比，与它的电阻成反比：$I=\frac{U}{R}$。
  example: 20 Ω的电阻两端加6 V电压，电流是0.3 A。
  slip: 电阻是导体本身的性质，不会因为电压为零就变成零。
  keywords: 欧姆定律，电阻，电流表，电压表，滑动变阻器，伏安法
en:
  name: Ohm's law
  idea: 'The current in a resistor is the voltage across it divided by its resistance: $I=\frac{V}{R}$.'
  example: 6 V across 20 Ω drives a current of 0.3 A.
  slip: A fixed resistor keeps its resistance when the voltage changes.
  keywords: Ohm's law, resistance, resistor, ammeter, voltmeter, potential difference

families:
  - id: current-at-new-voltage
    given:
      u: decimal 0.1..1000
      next: decimal 0.1..1000
      i: decimal 0.001..100
    let:
      r: u / i
      current: next / r
    require:
      - u != next
    check:
      - i * r == u
      - current * u == i * next
    bank:
      r: [5, 10, 15, 20, 25, 30, 40, 50]
      u: [2, 3, 4, 6]
      i: u / r
      next: [4.5, 8, 9, 12, 15]
    bankFilter:
      - decimals(i) <= 2
      - decimals(current) <= 2
    zh:
      stem: 一个定值电阻两端的电压为<u> V时，通过它的电流为<i> A。它的阻值是多少？电压变为<next> V时，电流是多少？
      steps: |
        由欧姆定律，$R=\frac{U}{I}=\frac{<u>}{<i>}=<r>$ Ω。
        电压改变时阻值不变，所以电流是 $\frac{<next>}{<r>}=<current>$ A。
      answer: 阻值为<r> Ω，电流为<current> A
    en:
      stem: A fixed resistor carries <i> A when the voltage across it is <u> V. What is its resistance, and what current flows at <next> V?
      steps: |
        By Ohm's law, $R=\frac{V}{I}=\frac{<u>}{<i>}=<r>$ Ω.
        The resistance stays the same, so the new current is $\frac{<next>}{<r>}=<current>$ A.
      answer: <r> Ω; <current> A
