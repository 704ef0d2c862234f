gradeBand: J2
zh:
  name: 一次函数
  idea: 一次函数 $y=kx+b$（$k\ne0$）的图象是直线。$k$ 决定升降和陡缓，$b$ 是直线与 $y$ 轴交点的纵坐标。
  example: 直线过 $(0,1)$ 和 $(2,5)$，则 $b=1$，$k=2$，即 $y=2x+1$。
  slip: 求 $k$ 时，纵坐标之差和横坐标之差的相减顺序要一致。
  keywords: 一次函数，正比例函数，待定系数法，y=kx+b，函数图象经过，的增大而
en:
  name: Linear functions
  idea: The graph of $y=kx+b$ is a straight line with slope $k$ that crosses the $y$-axis at $b$.
  example: The line through $(0,1)$ and $(2,5)$ has $b=1$ and $k=2$, so $y=2x+1$.
  slip: Subtract the coordinates in the same order on the top and the bottom of the slope.
  keywords: linear function, slope, gradient, y-intercept, straight-line graph

families:
  - id: line-through-two-points
    given:
      x1: integer -1000..1000
      y1: integer -1000..1000
      x2: integer -1000..1000
      y2: integer -1000..1000
    let:
      k: (y2 - y1) / (x2 - x1)
      b: y1 - k * x1
    require:
      - k != 0
    check:
      - k * x1 + b == y1
      - k * x2 + b == y2
    bank:
      k: "-4..5"
      b: "-7..7"
      x1: "-3..2"
      x2: 3..5
      y1: k * x1 + b
      y2: k * x2 + b
    zh:
      stem: 一次函数的图象经过点 $(<x1>,<y1>)$ 和 $(<x2>,<y2>)$，求这个函数的解析式。
      steps: |
        设 $y=kx+b$。把两点代入后相减，消去 $b$：$k=\frac{<y2>-<y1|paren>}{<x2>-<x1|paren>}=<k>$。
        再把第一个点代入：$b=<y1>-<k|paren>\times<x1|paren>=<b>$。
      answer: $y=<k|lead x><b|term>$
    en:
      stem: The graph of a linear function passes through $(<x1>,<y1>)$ and $(<x2>,<y2>)$. Find its equation.
      steps: |
        Write $y=kx+b$. The slope is the change in $y$ over the change in $x$: $k=\frac{<y2>-<y1|paren>}{<x2>-<x1|paren>}=<k>$.
        Substitute the first point: $b=<y1>-<k|paren>\times<x1|paren>=<b>$.
      answer: $y=<k|lead x><b|term>$
