gradeBand: S2
zh:
  name: 直线与圆的方程
  idea: 圆心为 $(a,b)$、半径为 $r$ 的圆是 $(x-a)^2+(y-b)^2=r^2$。比较圆心到直线的距离与半径，可以判断直线与圆的位置关系。
  example: 原点到直线 $3x+4y-10=0$ 的距离是2，所以它与圆 $x^2+y^2=4$ 相切。
  slip: 设直线的斜率之前，要单独考虑斜率不存在的情况。
  keywords: 直线与方程，圆的方程，直线与圆，倾斜角，点到直线的距离，圆心，直线方程，圆的标准方程
en:
  name: Equations of lines and circles
  idea: The circle with center $(a,b)$ and radius $r$ is $(x-a)^2+(y-b)^2=r^2$. Compare the center's distance from a line with $r$ to see whether they meet.
  example: The origin is 2 away from $3x+4y-10=0$, so that line touches $x^2+y^2=4$.
  slip: A vertical line has no slope, so treat it as a separate case.
  keywords: equation of the circle, equation of the line, distance from the point, center and radius, perpendicular lines

families:
  - id: center-and-radius
    given:
      d: integer -1000..1000
      e: integer -1000..1000
      f: integer -1000..1000
    let:
      a: "-d / 2"
      b: "-e / 2"
      square: a^2 + b^2 - f
    require:
      - isNonZero(d, e, f)
      - square > 0
    check:
      - all(x, 0, 1, all(y, 0, 1, (x - a)^2 + (y - b)^2 - square == x^2 + y^2 + d * x + e * y + f))
    bank:
      d: "-8..8 by 2"
      e: "-10..8 by 2"
      r: 1..6
      f: (d^2 + e^2) / 4 - r^2
    zh:
      stem: 求圆 $x^2+y^2<d|term x><e|term y><f|term>=0$ 的圆心和半径。
      steps: |
        对 $x$、$y$ 分别配方，并把常数移到右边：$(x<-a|term>)^2+(y<-b|term>)^2=<a^2>+<b^2><-f|term>=<square>$。
        对照标准方程 $(x-a)^2+(y-b)^2=r^2$，读出圆心；右边是半径的平方，要开方。
      answer: 圆心是 $(<a>,<b>)$，半径是 $<square|root>$
    en:
      stem: Find the center and radius of the circle $x^2+y^2<d|term x><e|term y><f|term>=0$.
      steps: |
        Complete the square in $x$ and in $y$: $(x<-a|term>)^2+(y<-b|term>)^2=<a^2>+<b^2><-f|term>=<square>$.
        Compare with $(x-a)^2+(y-b)^2=r^2$. The right side is the square of the radius, so take its root.
      answer: "Center: $(<a>,<b>)$; radius: $<square|root>$"
