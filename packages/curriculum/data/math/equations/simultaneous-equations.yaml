gradeBand: J1
zh:
  name: 二元一次方程组
  idea: 用代入或加减的办法消去一个未知数，把方程组化成一元一次方程。
  example: $x+y=7$，$x-y=1$，两式相加得 $2x=8$，所以 $x=4$，$y=3$。
  slip: 一个方程乘某个数时，等号右边也要乘；两式相减时每一项都要变号。
  keywords: 二元一次方程，方程组，代入消元，加减消元，三元一次，消元
en:
  name: Simultaneous equations
  idea: Remove one unknown by substitution or by adding or subtracting the equations, then solve for the other.
  example: Adding $x+y=7$ and $x-y=1$ gives $2x=8$, so $x=4$ and $y=3$.
  slip: When you multiply an equation, multiply its right-hand side too.
  keywords: simultaneous equations, system of equations, elimination, two unknowns, two variables, multivariate

families:
  - id: solve-by-substitution
    given:
      a: integer -1000..1000
      c: integer -1000..1000
      d: integer -1000..1000
      f: integer -1000..1000
      b: integer 2..100
    let:
      y: (f - b * c) / (d - a * b)
      x: c - a * y
    require:
      - isNonZero(a, c, d)
    check:
      - x + a * y == c
      - b * x + d * y == f
    bank:
      x: "-4..7"
      y: "-4..6"
      a: "-3..3"
      b: 2..5
      d: "-5..5"
      c: x + a * y
      f: b * x + d * y
    bankFilter:
      - isNonZero(x, y)
    zh:
      stem: 解方程组：$x<a|term y>=<c>$，$<b>x<d|term y>=<f>$。
      steps: |
        第一个方程中 $x$ 的系数是1，便于代入：$x=<c><-a|term y>$。
        代入第二个方程，消去 $x$：$<b>(<c><-a|term y>)<d|term y>=<f>$。
        [if d-a*b != 1] 整理得 $<d-a*b|lead y>=<f-b*c>$。
        解得 $y=<y|frac>$，代回 $x=<c><-a|term y>$，得 $x=<x|frac>$。
      answer: $x=<x|frac>$，$y=<y|frac>$
    en:
      stem: Solve the simultaneous equations $x<a|term y>=<c>$ and $<b>x<d|term y>=<f>$.
      steps: |
        The first equation gives $x$ directly: $x=<c><-a|term y>$.
        Substitute it into the second to remove $x$: $<b>(<c><-a|term y>)<d|term y>=<f>$.
        [if d-a*b != 1] This simplifies to $<d-a*b|lead y>=<f-b*c>$.
        So $y=<y|frac>$, and putting that into $x=<c><-a|term y>$ gives $x=<x|frac>$.
      answer: $x=<x|frac>$, $y=<y|frac>$

  - id: adult-and-child-tickets
    given:
      count: integer 2..10000
      total: decimal 1..1000000
      high: decimal 1..1000
      low: decimal 1..1000
    let:
      adults: (total - low * count) / (high - low)
      children: count - adults
    require:
      - high > low
      - isCount(adults, children)
    check:
      - adults + children == count
      - high * adults + low * children == total
    bank:
      adults: 4..25
      children: 6..40
      high: [20, 25, 30, 40, 50]
      low: [8, 10, 12, 15]
      count: adults + children
      total: high * adults + low * children
    zh:
      stem: 某公园成人票每张<high>元，儿童票每张<low>元。一个旅行团买了<count>张票，共花了<total>元。两种票各买了多少张？
      steps: |
        设成人票 $x$ 张，儿童票 $y$ 张。由张数得 $x+y=<count>$，由钱数得 $<high|lead x><low|term y>=<total>$。
        第二个方程减去第一个方程的<low>倍，消去 $y$：$<high-low|lead x>=<total-low*count>$。
        所以 $x=<adults>$，$y=<count>-<adults>=<children>$。
      answer: 成人票<adults>张，儿童票<children>张
    en:
      stem: Adult tickets to a park cost \$<high|money> and child tickets cost \$<low|money>. A group buys <count> tickets for \$<total|money>. How many of each kind does it buy?
      steps: |
        With $x$ adult and $y$ child tickets, the count gives $x+y=<count>$ and the cost gives $<high|lead x><low|term y>=<total>$.
        Multiply the first equation by <low> and subtract it from the second to remove $y$: $<high-low|lead x>=<total-low*count>$.
        So $x=<adults>$ and $y=<count>-<adults>=<children>$.
      answer: <adults> adult ticket[s] and <children> child ticket[s]
