gradeBand: J2-S1
zh:
  name: 动能定理与机械能守恒
  idea: 合力做的功等于动能的变化。只有重力或弹力做功时，动能与势能之和保持不变。
  example: 物体从5 m高处自由落下，由 $mgh=\frac{1}{2}mv^2$ 得落地速度是10 m/s（g取10 m/s²）。
  slip: 有摩擦力做功时机械能不守恒，要改用动能定理。
  keywords: 动能定理，机械能守恒，机械能，重力势能，动能，弹性势能，功能关系
en:
  name: Kinetic and potential energy
  idea: The net work on an object equals its change in kinetic energy. If only gravity or springs do work, kinetic plus potential energy is constant.
  example: For a fall of 5 m, $mgh=\frac{1}{2}mv^2$ gives a speed of 10 m/s (g = 10 m/s²).
  slip: Mechanical energy is not conserved when friction does work.
  keywords: kinetic energy, potential energy, conservation of energy, mechanical energy, work-energy theorem

families:
  - id: energy-lost-on-slope
    gradeBand: S1
    given:
      m: decimal 0.1..1000
      h: decimal 0.1..500
      v: decimal 0.1..100
    let:
      potential: m * 10 * h
      kinetic: m * v^2 / 2
      lost: potential - kinetic
    require:
      - lost > 0
    check:
      - v^2 == 2 * (10 * h - lost / m)
    bank:
      m: [2, 4, 5, 10, 20]
      h: 2..8
      v: 3..11
    bankFilter:
      - lost < kinetic * 2
    zh:
      stem: 质量为<m> kg的物体从高<h> m的固定斜面顶端由静止滑下，到达底端时的速度为<v> m/s。求它克服阻力做的功。（g取10 m/s²）
      steps: |
        重力做的功是 $mgh=<m>\times10\times<h>=<potential>$ J。
        动能增加了 $\frac{1}{2}\times<m>\times<v>^2=<kinetic>$ J。
        由动能定理，两者的差就是克服阻力做的功：$<potential>-<kinetic>=<lost>$ J。
      answer: <lost> J
    en:
      stem: A block of mass <m> kg slides from rest down a fixed slope <h> m high and reaches the bottom at <v> m/s. Find the work done against friction. Take g as 10 m/s².
      steps: |
        It loses $mgh=<m>\times10\times<h>=<potential>$ J of potential energy.
        It gains $\frac{1}{2}\times<m>\times<v>^2=<kinetic>$ J of kinetic energy.
        The difference is the work done against friction: $<potential>-<kinetic>=<lost>$ J.
      answer: <lost> J
