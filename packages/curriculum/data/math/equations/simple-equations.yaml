gradeBand: P5-P6
zh:
  name: 简易方程与等量代换
  idea: 含有未知数的等式是方程。两边同时加、减、乘或除以同一个数（除数不为0），等式仍然成立。
  example: $3x+4=19$，两边减4得 $3x=15$，两边除以3得 $x=5$。
  slip: 对一边做了什么，对另一边也要做同样的运算；解完要代回去检验。
  keywords: 简易方程，方程基础，用字母表示数，等量代换，等式的性质，天平，未知数
en:
  name: Simple equations and substitution
  idea: An equation is a balance. It stays true when you do the same thing to both sides.
  example: For $3x+4=19$, subtract 4 to get $3x=15$, then divide by 3 to get $x=5$.
  slip: Change both sides, never just one, and put your answer back in to check it.
  keywords: basic concepts of equation, equivalent substitution, balance, unknown number, equation, value of x, stands for

families:
  - id: two-step-equation
    gradeBand: P5
    given:
      a: decimal 0.1..100000
      b: decimal 0.1..100000
      c: decimal 0.1..100000
    let:
      x: (c - b) / a
    require:
      - a != 1
      - x > 0
    check:
      - a * x + b == c
    bank:
      a: 2..9
      x: 3..18
      b: 4..36
      c: a * x + b
    zh:
      stem: 解方程：$<a>x+<b>=<c>$。
      steps: |
        把 $<a>x$ 看作一个整体，两边同时减去<b>：$<a>x=<c-b>$。
        两边同时除以<a>：$x=<x>$。
        检验：$<a>\times<x>+<b>=<c>$，左右两边相等。
      answer: $x=<x>$
    en:
      stem: Solve the equation $<a>x+<b>=<c>$.
      steps: |
        Undo the addition by subtracting <b> from both sides: $<a>x=<c-b>$.
        Undo the multiplication by dividing both sides by <a>: $x=<x>$.
        Check: $<a>\times<x>+<b>=<c>$.
      answer: $x=<x>$
