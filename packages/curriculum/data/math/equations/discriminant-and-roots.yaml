gradeBand: J3
zh:
  name: 判别式与根与系数的关系
  idea: 对 $ax^2+bx+c=0$（$a\ne0$），$\Delta=b^2-4ac$ 的符号决定实数根的个数；两根之和是 $-\frac{b}{a}$，积是 $\frac{c}{a}$。
  example: $x^2-3x+1=0$ 中 $\Delta=5>0$，两根之和是3，积是1。
  slip: 用根与系数的关系之前，要确认 $a\ne0$ 且 $\Delta\ge0$。
  keywords: 判别式，根与系数，韦达定理，两个不相等的实数根，两个相等的实数根，两根之和，两根之积，实数根
en:
  name: The discriminant and sums of roots
  idea: For $ax^2+bx+c=0$, the sign of $b^2-4ac$ tells how many real roots there are. The roots have sum $-\frac{b}{a}$ and product $\frac{c}{a}$.
  example: $x^2-3x+1=0$ has discriminant 5, so it has two real roots, with sum 3 and product 1.
  slip: The sum of the roots carries a minus sign, and the rules need $a\ne0$.
  keywords: discriminant, Vieta, sum of the roots, product of the roots, equal roots, real roots

families:
  - id: constant-for-equal-roots
    given:
      a: integer 1..100
      b: integer -200..200
    let:
      k: b^2 / (4 * a)
    require:
      - b != 0
    check:
      - a * (b / (2 * a))^2 - b * b / (2 * a) + k == 0
    bank:
      a: 1..4
      b: "-16..16"
    bankFilter:
      - b % 2 == 0 || a == 1
    zh:
      stem: 关于 $x$ 的方程 $<a|lead x^2><b|term x>+k=0$ 有两个相等的实数根，求 $k$ 的值。
      steps: |
        有两个相等的实数根，说明判别式 $\Delta=b^2-4ac=0$。
        代入系数：$<b|paren>^2-<4*a>k=0$，解得 $k=<k|frac>$。
      answer: $k=<k|frac>$
    en:
      stem: The equation $<a|lead x^2><b|term x>+k=0$ has two equal real roots. Find the value of $k$.
      steps: |
        Equal roots mean that the discriminant $b^2-4ac$ is zero.
        So $<b|paren>^2-<4*a>k=0$, which gives $k=<k|frac>$.
      answer: $k=<k|frac>$
