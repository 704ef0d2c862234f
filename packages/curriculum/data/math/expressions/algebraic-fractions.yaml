gradeBand: J2
zh:
  name: 分式与分式方程
  idea: 分母含有字母的式子是分式，分母不能为0。解分式方程时，两边同乘最简公分母化成整式方程。
  example: $\frac{2}{x}=\frac{3}{x+1}$ 化为 $2(x+1)=3x$，得 $x=2$，检验分母不为0。
  slip: 一定要检验：使分母为0的根是增根，必须舍去。
  keywords: 分式，分式方程，增根，最简公分母，分式的值，分式有意义
en:
  name: Algebraic fractions and their equations
  idea: A denominator can never be zero. To solve an equation with fractions, multiply through by the common denominator.
  example: $\frac{2}{x}=\frac{3}{x+1}$ becomes $2(x+1)=3x$, so $x=2$, which makes no denominator zero.
  slip: "Always check the answer: a value that makes a denominator zero must be rejected."
  keywords: algebraic fraction, rational expression, rational equation, extraneous, fractional equation

families:
  - id: fractional-equation
    given:
      a: integer 1..1000
      b: integer 1..1000
      c: integer -1000..1000
    let:
      x: a * c / (b - a)
    require:
      - isNonZero(c, x, x + c)
    check:
      - a / x == b / (x + c)
    bank:
      a: 2..9
      b: 2..9
      c: "-6..8"
    bankFilter:
      - isInteger(x)
    zh:
      stem: 解分式方程：$\frac{<a>}{x}=\frac{<b>}{x<c|term>}$。
      steps: |
        两边同乘最简公分母 $x(x<c|term>)$，再去括号：$<a|lead x><a*c|term>=<b|lead x>$。
        移项、合并同类项，解得 $x=<x|frac>$。
        检验：此时两个分母分别是 $<x|frac>$ 和 $<x+c|frac>$，都不为0，所以它是原方程的解。
      answer: $x=<x|frac>$
    en:
      stem: Solve the equation $\frac{<a>}{x}=\frac{<b>}{x<c|term>}$.
      steps: |
        Multiply both sides by $x(x<c|term>)$ and expand: $<a|lead x><a*c|term>=<b|lead x>$.
        Collect the $x$ terms and solve: $x=<x|frac>$.
        The denominators are then $<x|frac>$ and $<x+c|frac>$. Neither is zero, so the solution stands.
      answer: $x=<x|frac>$
