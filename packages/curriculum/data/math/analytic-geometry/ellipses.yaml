gradeBand: S2
zh:
  name: 椭圆
  idea: 椭圆上的点到两个焦点的距离之和是 $2a$，且 $a^2=b^2+c^2$，离心率 $e=\frac{c}{a}$ 在0与1之间。
  example: $\frac{x^2}{25}+\frac{y^2}{16}=1$ 中 $a=5$，$c=3$，$e=\frac{3}{5}$。
  slip: 焦点在分母较大的那个变量所对应的轴上，不一定是 $x$ 轴。
  keywords: 椭圆，长轴，短轴，椭圆的离心率，直线与圆锥曲线，椭圆的，椭圆上
en:
  name: Ellipses
  idea: On an ellipse, the distances to the two foci add up to $2a$. Also $a^2=b^2+c^2$, and the eccentricity is $e=\frac{c}{a}$.
  example: $\frac{x^2}{25}+\frac{y^2}{16}=1$ has $a=5$, $c=3$ and $e=\frac{3}{5}$.
  slip: The foci lie on the axis with the larger denominator, which need not be the $x$-axis.
  keywords: ellipse, major axis, minor axis, foci, eccentricity

questions:
  - id: focal-triangle-perimeter
    zh:
      stem: 椭圆 $\frac{x^2}{25}+\frac{y^2}{9}=1$ 的焦点是 $F_1$、$F_2$，点 $P$ 在椭圆上且不在 $x$ 轴上。求 $\triangle PF_1F_2$ 的周长。
      steps: |
        由方程得 $a=5$，$c=\sqrt{25-9}=4$。
        由椭圆的定义，$PF_1+PF_2=2a=10$；又 $F_1F_2=2c=8$，周长是 $10+8=18$。
      answer: "18"
    en:
      stem: The ellipse $\frac{x^2}{25}+\frac{y^2}{9}=1$ has foci $F_1$ and $F_2$. A point $P$ lies on it, off the $x$-axis. Find the perimeter of $\triangle PF_1F_2$.
      steps: |
        The equation gives $a=5$ and $c=\sqrt{25-9}=4$.
        By definition $PF_1+PF_2=2a=10$, and $F_1F_2=2c=8$, so the perimeter is $10+8=18$.
      answer: "18"
