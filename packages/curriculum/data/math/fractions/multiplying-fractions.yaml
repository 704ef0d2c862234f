gradeBand: P6
zh:
  name: 分数乘除法
  idea: 分数相乘，分子乘分子，分母乘分母；除以一个不为0的数，等于乘它的倒数。
  example: $\frac{3}{4}\div\frac{9}{8}=\frac{3}{4}\times\frac{8}{9}=\frac{2}{3}$。
  slip: 只把除数变成倒数，被除数不能跟着变。
  keywords: 分数乘法，分数除法，分数乘除，倒数，繁分数，分数四则，分数运算，分数巧算
en:
  name: Multiplying and dividing fractions
  idea: Multiply numerators together and denominators together. To divide by a fraction, multiply by its reciprocal.
  example: $\frac{3}{4}\div\frac{9}{8}=\frac{3}{4}\times\frac{8}{9}=\frac{2}{3}$.
  slip: Turn over only the divisor. The first fraction stays as it is.
  keywords: multiplying fractions, dividing fractions, reciprocal, operations of fractions, complex fraction

families:
  - id: divide-fractions
    given:
      a: integer 1..200
      b: integer 2..200
      c: integer 2..200
      d: integer 2..200
    let:
      result: a * d / (b * c)
    check:
      - result * (c / d) == a / b
    bank:
      a: 1..9
      b: 3..12
      c: 2..9
      d: 3..15
    bankFilter:
      - a < b
      - c < d
      - gcd(a, b) == 1
      - gcd(c, d) == 1
      - gcd(a * d, b * c) > 1
      - result != 1
    zh:
      stem: 计算：$\frac{<a>}{<b>}\div\frac{<c>}{<d>}$。
      steps: |
        除以一个分数，等于乘它的倒数：$\frac{<a>}{<b>}\times\frac{<d>}{<c>}$。
        分子乘分子，分母乘分母，得 $\frac{<a*d>}{<b*c>}$。
        [if gcd(a*d, b*c) > 1] 分子、分母同时除以<gcd(a*d, b*c)>，约分得 $<result|frac>$。
      answer: $<result|frac>$
    en:
      stem: Work out $\frac{<a>}{<b>}\div\frac{<c>}{<d>}$.
      steps: |
        Dividing by a fraction is multiplying by its reciprocal: $\frac{<a>}{<b>}\times\frac{<d>}{<c>}$.
        Multiply the numerators and the denominators to get $\frac{<a*d>}{<b*c>}$.
        [if gcd(a*d, b*c) > 1] Divide both by <gcd(a*d, b*c)> to get $<result|frac>$.
      answer: $<result|frac>$
