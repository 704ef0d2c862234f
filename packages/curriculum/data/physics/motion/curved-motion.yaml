gradeBand: S1
zh:
  name: 抛体运动与圆周运动
  idea: 平抛运动可分解为水平方向的匀速运动和竖直方向的自由落体；匀速圆周运动需要大小为 $\frac{mv^2}{r}$ 的合力指向圆心。
  example: 从20 m高处以5 m/s水平抛出的球，2 s后落地，水平位移是10 m（g取10 m/s²）。
  slip: 平抛的落地时间只由高度决定；向心力是合力的效果，不是额外的一个力。
  keywords: 平抛，圆周运动，向心力，向心加速度，角速度，曲线运动，运动的合成，水平抛出
en:
  name: Projectiles and circular motion
  idea: A projectile moves steadily sideways while it falls freely. Steady motion in a circle needs a net force of $\frac{mv^2}{r}$ toward the center.
  example: Thrown horizontally at 5 m/s from 20 m up, a ball lands after 2 s, 10 m away (g = 10 m/s²).
  slip: A faster horizontal throw does not stay up longer, and centripetal force is not an extra force.
  keywords: projectile, thrown horizontally, centripetal, circular motion, angular velocity

families:
  - id: horizontal-throw
    given:
      h: decimal 0.1..500
      v: decimal 0.1..100
    let:
      t: sqrt(h / 5)
      x: v * t
    check:
      - 10 * (x / v)^2 / 2 == h
      - 5 * t * t == h
      - t > 0
      - x > 0
    bank:
      t: [0.4, 0.5, 0.6, 0.8, 1, 2, 3]
      h: 5 * t^2
      v: 2..15
    zh:
      stem: 从离水平地面<h> m高处以<v> m/s的速度水平抛出一个小球。不计空气阻力，g取10 m/s²，求落地时间和水平位移。
      steps: |
        竖直方向是自由落体，由 $h=\frac{1}{2}gt^2$ 得 $t=\sqrt{\frac{2\times<h>}{10}}=<t>$ s。
        水平方向不受力，做匀速运动：$x=<v>\times<t>=<x>$ m。
      answer: 时间为<t> s，水平位移为<x> m
    en:
      stem: A ball is thrown horizontally at <v> m/s from <h> m above level ground. Ignoring air resistance and taking g as 10 m/s², find its time of flight and its horizontal range.
      steps: |
        Vertically it falls freely, so $h=\frac{1}{2}gt^2$ gives $t=\sqrt{\frac{2\times<h>}{10}}=<t>$ s.
        Horizontally its speed is constant: $x=<v>\times<t>=<x>$ m.
      answer: <t> s; <x> m
