gradeBand: S2
zh:
  name: 双曲线
  idea: 双曲线上的点到两个焦点的距离之差的绝对值是 $2a$，且 $c^2=a^2+b^2$。焦点在 $x$ 轴上时，渐近线是 $y=\pm\frac{b}{a}x$。
  example: $x^2-\frac{y^2}{3}=1$ 中 $a=1$，$c=2$，离心率是2。
  slip: 双曲线中最大的是 $c$，不要套用椭圆的 $a^2=b^2+c^2$。
  keywords: 双曲线，渐近线，实轴，虚轴，双曲线的离心率
en:
  name: Hyperbolas
  idea: On a hyperbola, the distances to the foci differ by $2a$, and $c^2=a^2+b^2$. With foci on the $x$-axis, the asymptotes are $y=\pm\frac{b}{a}x$.
  example: $x^2-\frac{y^2}{3}=1$ has $a=1$ and $c=2$, so its eccentricity is 2.
  slip: Here $c$ is the largest of the three; do not reuse the ellipse's relation.
  keywords: hyperbola, asymptote, asymptotes, transverse axis

questions:
  - id: hyperbola-eccentricity
    zh:
      stem: 求双曲线 $\frac{x^2}{9}-\frac{y^2}{16}=1$ 的离心率和渐近线方程。
      steps: |
        由方程得 $a=3$，$b=4$，所以 $c=\sqrt{9+16}=5$。
        离心率是 $\frac{c}{a}$；焦点在 $x$ 轴上，渐近线的斜率是 $\pm\frac{b}{a}$。
      answer: $e=\frac{5}{3}$，$y=\pm\frac{4}{3}x$
    en:
      stem: Find the eccentricity and the asymptotes of the hyperbola $\frac{x^2}{9}-\frac{y^2}{16}=1$.
      steps: |
        The equation gives $a=3$ and $b=4$, so $c=\sqrt{9+16}=5$.
        The eccentricity is $\frac{c}{a}$. The foci are on the $x$-axis, so the asymptotes have slopes $\pm\frac{b}{a}$.
      answer: $e=\frac{5}{3}$; $y=\pm\frac{4}{3}x$
