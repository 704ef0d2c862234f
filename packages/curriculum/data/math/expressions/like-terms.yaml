gradeBand: J1
zh:
  name: 代数式与整式的加减
  idea: 所含字母相同、相同字母的指数也相同的项是同类项。合并时系数相加，字母和指数不变。
  example: $3(x-2)-(x-5)=3x-6-x+5=2x-1$。
  slip: 括号前是负号，去括号时里面每一项都要变号。
  keywords: 整式的加减，代数式，同类项，单项式，多项式，化简求值，整体代入，次数
en:
  name: Expressions and like terms
  idea: Like terms have the same letters to the same powers. Combine them by adding their coefficients.
  example: $3(x-2)-(x-5)=3x-6-x+5=2x-1$.
  slip: A minus sign before a bracket changes the sign of every term inside.
  keywords: like terms, algebraic expression, simplify the expression, coefficient, polynomial, substitute, in terms of

families:
  - id: expand-and-collect
    given:
      a: integer 2..100
      c: integer 2..100
      b: integer -100..100
      d: integer -100..100
    let:
      p: a - c
      q: a * b - c * d
    require:
      - isNonZero(b, d, p)
    check:
      - all(x, 0, 1, a * (x + b) - c * (x + d) == p * x + q)
    bank:
      a: 2..8
      b: "-6..6"
      c: 2..6
      d: "-7..5"
    zh:
      stem: 化简：$<a>(x<b|term>)-<c>(x<d|term>)$。
      steps: |
        去括号，第二个括号前是负号，里面各项都要变号：$<a>x<a*b|term>-<c>x<-c*d|term>$。
        把含 $x$ 的项和常数项分别合并，得 $<p|lead x><q|term>$。
      answer: $<p|lead x><q|term>$
    en:
      stem: Simplify $<a>(x<b|term>)-<c>(x<d|term>)$.
      steps: |
        Expand, letting the minus sign act on both terms of the second bracket: $<a>x<a*b|term>-<c>x<-c*d|term>$.
        Collect the $x$ terms and the numbers to get $<p|lead x><q|term>$.
      answer: $<p|lead x><q|term>$

  - id: evaluate-quadratic-expression
    given:
      x: decimal -100..-0.1
      a: integer 2..100
      b: integer -100..100
      c: integer -100..100
    let:
      value: a * x^2 + b * x + c
    require:
      - isNonZero(b, c)
    check:
      - value - c == x * (a * x + b)
    bank:
      x: "-5..-1"
      a: 2..5
      b: "-7..7"
      c: "-9..9"
    zh:
      stem: 当 $x=<x>$ 时，求代数式 $<a>x^2<b|term x><c|term>$ 的值。
      steps: |
        代入负数要加括号。先算平方项：$<a>\times<x|paren>^2=<a*x^2>$。
        再算一次项：$<b|paren>\times<x|paren>=<b*x>$。
        把各项相加：$<a*x^2><b*x|term><c|term>=<value>$。
      answer: $<value>$
    en:
      stem: Find the value of $<a>x^2<b|term x><c|term>$ when $x=<x>$.
      steps: |
        Put the negative value in brackets. The squared term is $<a>\times<x|paren>^2=<a*x^2>$.
        The $x$ term is $<b|paren>\times<x|paren>=<b*x>$.
        Add the terms: $<a*x^2><b*x|term><c|term>=<value>$.
      answer: $<value>$
