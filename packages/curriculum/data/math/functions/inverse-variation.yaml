gradeBand: J3
zh:
  name: 反比例函数
  idea: 反比例函数 $y=\frac{k}{x}$（$k\ne0$）图象上每一点的横、纵坐标之积都等于 $k$。
  example: 图象过 $(2,-3)$，则 $k=-6$，两支分别在第二、四象限。
  slip: 增减性只在每一支上成立，不能跨过 $y$ 轴比较。
  keywords: 反比例函数，k的几何意义，反比例
en:
  name: Inverse variation
  idea: On the graph of $y=\frac{k}{x}$, the two coordinates of every point multiply to $k$.
  example: If the graph passes through $(2,-3)$, then $k=-6$ and it lies in the second and fourth quadrants.
  slip: The function rises or falls on each branch separately; do not compare across the $y$-axis.
  keywords: inverse variation, inversely proportional, reciprocal function, varies inversely

families:
  - id: second-point-on-hyperbola
    given:
      a: integer -1000..1000
      b: integer -1000..1000
      c: integer -1000..1000
    let:
      k: a * b
      m: k / c
    require:
      - k != 0
      - a != c
    check:
      - m / b == a / c
    bank:
      a: "-6..8"
      b: 2..12
      c: "-9..9"
    bankFilter:
      - isInteger(m)
    zh:
      stem: 反比例函数的图象经过点 $(<a>,<b>)$ 和点 $(<c>,m)$，求 $m$ 的值。
      steps: |
        设 $y=\frac{k}{x}$，图象上每一点的横、纵坐标之积都是 $k$：$k=<a>\times<b|paren>=<k>$。
        把 $x=<c>$ 代入：$m=<k>\div<c|paren>=<m|frac>$。
      answer: $m=<m|frac>$
    en:
      stem: The graph of $y=\frac{k}{x}$ passes through $(<a>,<b>)$ and $(<c>,m)$. Find the value of $m$.
      steps: |
        The coordinates of any point on the graph multiply to $k$: $k=<a>\times<b|paren>=<k>$.
        At $x=<c>$, $m=<k>\div<c|paren>=<m|frac>$.
      answer: $m=<m|frac>$
