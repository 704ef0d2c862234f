gradeBand: S2
zh:
  name: 抛物线
  idea: 抛物线上的点到焦点和到准线的距离相等。$y^2=2px$（$p>0$）的焦点是 $(\frac{p}{2},0)$，准线是 $x=-\frac{p}{2}$。
  example: $y^2=8x$ 的焦点是 $(2,0)$，准线是 $x=-2$。
  slip: $y=4x^2$ 不是标准方程，要先化成 $x^2=\frac{1}{4}y$ 再求焦点。
  keywords: 抛物线，准线，抛物线的焦点，焦点弦，在抛物线，抛物线上，抛物线的定义
en:
  name: Parabolas as conics
  idea: Each point of a parabola is equally far from the focus and the directrix. For $y^2=4ax$, these are $(a,0)$ and $x=-a$.
  example: $y^2=8x$ has focus $(2,0)$ and directrix $x=-2$.
  slip: Rewrite $y=4x^2$ as $x^2=\frac{1}{4}y$ before reading off the focus.
  keywords: parabola, directrix, focus of the parabola, focal chord

families:
  - id: distance-to-focus
    given:
      k: integer 2..1000
      x: decimal 0.1..1000
    let:
      focus: k / 4
      distance: x + focus
    check:
      - distance > 0
      - distance^2 == (x - focus)^2 + k * x
    bank:
      k: [2, 4, 6, 8, 12, 16, 20, 24]
      x: 1..9
    zh:
      stem: 抛物线 $y^2=<k>x$ 上一点P的横坐标是<x>，求点P到焦点的距离。
      steps: |
        焦点的横坐标是一次项系数的四分之一，即<focus>，所以准线是 $x=-<focus>$。
        由抛物线的定义，点P到焦点的距离等于它到准线的距离：$<x>+<focus>=<distance>$。
      answer: $<distance>$
    en:
      stem: A point P on the parabola $y^2=<k>x$ has an $x$-coordinate of <x>. Find the distance from P to the focus.
      steps: |
        The focus is at a quarter of the coefficient, $x=<focus>$, so the directrix is $x=-<focus>$.
        P is as far from the focus as from the directrix: $<x>+<focus>=<distance>$.
      answer: $<distance>$
