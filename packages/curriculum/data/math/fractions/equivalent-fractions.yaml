gradeBand: P3-P5
zh:
  name: 分数的意义与基本性质
  idea: 把单位“1”平均分成若干份，表示其中一份或几份的数是分数。分子、分母同时乘或除以同一个不为0的数，分数大小不变。
  example: $\frac{18}{24}=\frac{18\div6}{24\div6}=\frac{3}{4}$。
  slip: 分子、分母同时加上或减去同一个数，分数的大小一般会改变。
  keywords: 分数的意义，分数的基本性质，约分，最简分数，分数单位，真分数，假分数，带分数，分数基础，分子和分母
en:
  name: Equivalent fractions
  idea: A fraction counts equal parts of a whole. Multiplying or dividing its numerator and denominator by the same nonzero number keeps its value.
  example: $\frac{18}{24}=\frac{18\div6}{24\div6}=\frac{3}{4}$.
  slip: Adding the same number to the numerator and the denominator usually changes the value.
  keywords: equivalent fraction, simplest form, lowest terms, numerator, denominator, improper fraction, mixed number, understanding of fractions, what fraction

families:
  - id: reduce-fraction
    gradeBand: P5
    given:
      a: integer 2..10000
      b: integer 2..10000
    let:
      g: gcd(a, b)
      top: a / g
      bottom: b / g
    require:
      - g > 1
      - bottom > 1
    check:
      - top * b == bottom * a
      - gcd(top, bottom) == 1
    bank:
      p: 1..11
      q: 3..12
      k: 2..9
      a: p * k
      b: q * k
    bankFilter:
      - a < b
    zh:
      stem: 把 $\frac{<a>}{<b>}$ 化成最简分数。
      steps: |
        <a>和<b>的最大公因数是<g>。
        分子、分母同时除以<g>，分数的大小不变：$\frac{<a>\div<g>}{<b>\div<g>}=\frac{<top>}{<bottom>}$。
      answer: $\frac{<top>}{<bottom>}$
    en:
      stem: Write $\frac{<a>}{<b>}$ in its simplest form.
      steps: |
        The greatest common factor of <a> and <b> is <g>.
        Dividing the numerator and the denominator by <g> keeps the value: $\frac{<a>\div<g>}{<b>\div<g>}=\frac{<top>}{<bottom>}$.
      answer: $\frac{<top>}{<bottom>}$
