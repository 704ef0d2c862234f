gradeBand: J2
zh:
  name: 整式的乘法与乘法公式
  idea: 多项式相乘，每一项都要和另一个多项式的每一项相乘。$(a+b)(a-b)=a^2-b^2$，$(a\pm b)^2=a^2\pm2ab+b^2$。
  example: $(x+3)(x-5)=x^2-5x+3x-15=x^2-2x-15$。
  slip: $(a+b)^2$ 不等于 $a^2+b^2$，中间还有 $2ab$。
  keywords: 整式的乘除，乘法公式，平方差公式，完全平方公式，多项式乘，完全平方式，展开后
en:
  name: Multiplying polynomials
  idea: Multiply every term of one bracket by every term of the other. In particular $(a+b)(a-b)=a^2-b^2$ and $(a\pm b)^2=a^2\pm2ab+b^2$.
  example: $(x+3)(x-5)=x^2-5x+3x-15=x^2-2x-15$.
  slip: "$(a+b)^2$ is not $a^2+b^2$: the middle term $2ab$ is missing."
  keywords: expand, difference of squares, difference of two squares, perfect square formula, binomials, FOIL

families:
  - id: expand-two-binomials
    given:
      a: integer 1..50
      b: integer -100..100
      c: integer -100..100
    let:
      p: a * c + b
      q: b * c
    require:
      - isNonZero(b, c)
    check:
      - all(x, 0, 2, (a * x + b) * (x + c) == a * x^2 + p * x + q)
    bank:
      a: 1..4
      b: "-7..7"
      c: "-8..8"
    zh:
      stem: 计算：$(<a|lead x><b|term>)(x<c|term>)$。
      steps: |
        用第一个括号里的每一项去乘第二个括号里的每一项：$<a|lead x^2><a*c|term x><b|term x><q|term>$。
        合并两个一次项，得 $<a|lead x^2><p|term x><q|term>$。
      answer: $<a|lead x^2><p|term x><q|term>$
    en:
      stem: Expand and simplify $(<a|lead x><b|term>)(x<c|term>)$.
      steps: |
        Multiply each term of the first bracket by each term of the second: $<a|lead x^2><a*c|term x><b|term x><q|term>$.
        Collect the two $x$ terms to get $<a|lead x^2><p|term x><q|term>$.
      answer: $<a|lead x^2><p|term x><q|term>$

  - id: sum-of-squares-from-sum
    given:
      s: integer -1000..1000
      p: integer -1000..1000
    let:
      value: s^2 - 2 * p
    require:
      - s^2 >= 4 * p
    check:
      - 2 * value == s^2 + (s^2 - 4 * p)
    bank:
      s: 3..12
      p: "-12..20"
    bankFilter:
      - p != 0
    zh:
      stem: 已知 $a+b=<s>$，$ab=<p>$，求 $a^2+b^2$ 的值。
      steps: |
        不必求出 $a$、$b$。由完全平方公式，$a^2+b^2=(a+b)^2-2ab$。
        整体代入：$<s|paren>^2-2\times<p|paren>=<value>$。
      answer: $<value>$
    en:
      stem: Given that $a+b=<s>$ and $ab=<p>$, find the value of $a^2+b^2$.
      steps: |
        There is no need to find $a$ and $b$, because $a^2+b^2=(a+b)^2-2ab$.
        Substitute the sum and the product: $<s|paren>^2-2\times<p|paren>=<value>$.
      answer: $<value>$
