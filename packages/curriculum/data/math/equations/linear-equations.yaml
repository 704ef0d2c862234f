gradeBand: J1
zh:
  name: 一元一次方程
  idea: 利用等式的性质，按去分母、去括号、移项、合并同类项、系数化为1的顺序，把方程化成 $x=a$。
  example: $5x-4=2x+8$，移项得 $3x=12$，所以 $x=4$。
  slip: 移项要变号；去分母时，不含分母的项也要乘最小公倍数。
  keywords: 一元一次方程，解方程，移项，去分母，去括号，系数化为1，方程的解，一次方程
en:
  name: Linear equations
  idea: "Do the same to both sides: clear fractions and brackets, gather the unknowns on one side, then divide by the coefficient."
  example: $5x-4=2x+8$ gives $3x=12$, so $x=4$.
  slip: A term changes sign when it crosses the equals sign, and clearing a fraction multiplies every term.
  keywords: linear equation, solve the equation, solve for, one variable, solution of the equation, both sides

families:
  - id: unknown-on-both-sides
    given:
      a: integer -1000..1000
      b: integer -1000..1000
      c: integer -1000..1000
      d: integer -1000..1000
    let:
      x: (d - b) / (a - c)
    require:
      - isNonZero(a, b, c, d)
    check:
      - a * x + b == c * x + d
    bank:
      a: 2..9
      c: "-5..7"
      x: "-6..9"
      b: "-12..12"
      d: (a - c) * x + b
    bankFilter:
      - abs(d) <= 40
      - x != 0
    zh:
      stem: 解方程：$<a|lead x><b|term>=<c|lead x><d|term>$。
      steps: |
        把含 $x$ 的项移到左边，常数项移到右边，移项要变号：$<a|lead x><-c|term x>=<d><-b|term>$。
        合并同类项：$<a-c|lead x>=<d-b>$。
        [if a-c != 1] 两边同时除以 $<a-c>$，把系数化为1：$x=<x|frac>$。
      answer: $x=<x|frac>$
    en:
      stem: Solve the equation $<a|lead x><b|term>=<c|lead x><d|term>$.
      steps: |
        Move the $x$ terms to the left and the numbers to the right, changing the sign of each term that moves: $<a|lead x><-c|term x>=<d><-b|term>$.
        Collect like terms: $<a-c|lead x>=<d-b>$.
        [if a-c != 1] Divide both sides by $<a-c>$ to leave $x$ alone: $x=<x|frac>$.
      answer: $x=<x|frac>$
