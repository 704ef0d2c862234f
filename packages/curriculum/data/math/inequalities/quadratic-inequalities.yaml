gradeBand: S1
zh:
  name: 一元二次不等式与绝对值不等式
  idea: 先求对应方程的根，再结合图象写解集；含绝对值时，按绝对值内式子的正负分段讨论。
  example: $x^2-x-6<0$ 即 $(x+2)(x-3)<0$，解集是 $-2<x<3$。
  slip: 二次项系数为负时，先化成正的再用“小于取中间，大于取两边”。
  keywords: 一元二次不等式，不等式的解法，不等式的解集，绝对值不等式，不等式选讲，恒成立，解不等式
en:
  name: Quadratic and absolute value inequalities
  idea: Find the roots of the matching equation, then read the solution from the graph. Split an absolute value into cases by sign.
  example: $x^2-x-6<0$ is $(x+2)(x-3)<0$, so $-2<x<3$.
  slip: '"Between the roots" is where the expression is negative only if the $x^2$ coefficient is positive.'
  keywords: quadratic inequality, absolute value inequality, sign chart, holds for all

families:
  - id: quadratic-below-zero
    given:
      b: integer -10000..10000
      c: integer -10000..10000
    let:
      p: (-b - sqrt(b^2 - 4 * c)) / 2
      q: "-b - p"
    require:
      - isNonZero(b, c)
      - p < q
    check:
      - p^2 + b * p + c == 0
      - q^2 + b * q + c == 0
      - ((p + q) / 2)^2 + b * (p + q) / 2 + c < 0
    bank:
      p: "-8..6"
      q: "-5..9"
      b: "-p - q"
      c: p * q
    zh:
      stem: 解不等式：$x^2<b|term x><c|term> < 0$。
      steps: |
        左边分解因式得 $(x<-p|term>)(x<-q|term>)$，对应方程的两根是 $<p>$ 和 $<q>$。
        抛物线开口向上，只有在两根之间，图象才在 $x$ 轴下方。
      answer: $<p> < x < <q>$
    en:
      stem: Solve the inequality $x^2<b|term x><c|term> < 0$.
      steps: |
        The left side factors as $(x<-p|term>)(x<-q|term>)$, which is zero at $<p>$ and $<q>$.
        The parabola opens upward, so it lies below the $x$-axis only between these roots.
      answer: $<p> < x < <q>$
