gradeBand: J1-J2
zh:
  name: 一元一次不等式（组）
  idea: 解不等式的步骤和解方程相同；不等式组的解集是各个解集的公共部分。
  example: $-2x+1>7$，移项得 $-2x>6$，两边除以 $-2$ 得 $x<-3$。
  slip: 两边同乘或同除以一个负数，不等号的方向必须改变。
  keywords: 一元一次不等式，不等式组，不等式（组），不等式的性质，整数解，解集，不等号
en:
  name: Linear inequalities
  idea: Solve an inequality as you would an equation. A system's solution is the overlap of the separate solutions.
  example: $-2x+1>7$ gives $-2x>6$, and dividing by $-2$ gives $x<-3$.
  slip: Multiplying or dividing by a negative number reverses the inequality sign.
  keywords: inequality, inequalities, solution set, integer solutions, greater than or equal

families:
  - id: two-step-inequality
    given:
      a: integer -1000..1000
      b: integer -1000..1000
      c: integer -1000..1000
    let:
      bound: (c - b) / a
    require:
      - isNonZero(b)
      - a != 1
    check:
      - a * bound + b == c
      - a * (bound + a) + b > c
    bank:
      a: [-7, -5, -4, -3, -2, 2, 3, 4, 6]
      bound: "-6..8"
      b: "-12..12"
      c: a * bound + b
    zh:
      stem: 解不等式：$<a|lead x><b|term> > <c>$。
      steps: |
        把常数项移到右边，移项要变号：$<a|lead x> > <c-b>$。
        [if a > 0] 两边同时除以正数 $<a>$，不等号方向不变：$x > <bound|frac>$。
        [if a < 0] 两边同时除以负数 $<a>$，不等号方向改变：$x < <bound|frac>$。
      answer: |-
        [if a > 0] $x > <bound|frac>$
        [if a < 0] $x < <bound|frac>$
    en:
      stem: Solve the inequality $<a|lead x><b|term> > <c>$.
      steps: |
        Move the number to the right-hand side, changing its sign: $<a|lead x> > <c-b>$.
        [if a > 0] Divide by $<a>$. It is positive, so the inequality keeps its direction: $x > <bound|frac>$.
        [if a < 0] Divide by $<a>$. It is negative, so the inequality reverses: $x < <bound|frac>$.
      answer: |-
        [if a > 0] $x > <bound|frac>$
        [if a < 0] $x < <bound|frac>$
