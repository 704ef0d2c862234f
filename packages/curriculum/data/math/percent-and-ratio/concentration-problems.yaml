gradeBand: P6-J1
zh:
  name: 浓度问题
  idea: 浓度＝溶质质量÷溶液质量。加水或蒸发水时，溶质的质量不变，抓住这个不变量列式。
  example: 200克10%的盐水含盐20克，加水50克后，浓度是 $20\div250=8\%$。
  slip: 分母是盐和水的总质量，不只是水的质量。
  keywords: 浓度问题，浓度，盐水，糖水，含盐率，含糖率，酒精溶液，混合后
en:
  name: Concentration problems
  idea: Concentration is the mass dissolved divided by the mass of the whole solution. Adding or evaporating water leaves the dissolved mass unchanged.
  example: 200 g of 10% brine holds 20 g of salt. With 50 g more water it is $20\div250=8\%$.
  slip: Divide by the salt and water together, not by the water alone.
  keywords: concentration, salt solution, sugar solution, mixture, solute, alcohol, saline, diluted

families:
  - id: mix-two-solutions
    given:
      m: decimal 1..100000
      n: decimal 1..100000
      p: decimal 0.1..60
      q: decimal 0.1..60
    let:
      sugar: m * p / 100 + n * q / 100
      rate: sugar / (m + n) * 100
    check:
      - m * (p - rate) == n * (rate - q)
    bank:
      m: 100..500 by 50
      n: 100..600 by 100
      p: 5..20 by 5
      q: [24, 25, 30, 35, 40]
    bankFilter:
      - isInteger(rate)
    zh:
      stem: 把<m>克浓度为<p>%的糖水和<n>克浓度为<q>%的糖水混合，混合后糖水的浓度是多少？
      steps: |
        混合前后糖的总质量不变：$<m>\times<p>\%+<n>\times<q>\%=<sugar>$（克）。
        糖水的总质量是 $<m>+<n>=<m+n>$（克）。
        浓度＝糖÷糖水：$<sugar>\div<m+n>=<rate>\%$。
      answer: <rate>%
    en:
      stem: A cook mixes <m> g of syrup that is <p>% sugar with <n> g of syrup that is <q>% sugar. What percentage of the mixture is sugar?
      steps: |
        Mixing keeps all the sugar: $<m>\times<p>\%+<n>\times<q>\%=<sugar>$ g.
        The mixture weighs $<m>+<n>=<m+n>$ g.
        Divide the sugar by the whole mixture: $<sugar>\div<m+n>=<rate>\%$.
      answer: <rate>%
