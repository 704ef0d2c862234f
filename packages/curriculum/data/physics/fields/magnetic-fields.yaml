gradeBand: J3-S2
zh:
  name: 磁场、安培力与洛伦兹力
  idea: 磁场对与它垂直的电流的作用力 $F=BIL$，对垂直射入的电荷的作用力 $F=qvB$，方向用左手定则判断。
  example: 0.2 m长的导线通有3 A电流，垂直放在0.5 T的磁场中，受力0.3 N。
  slip: 电流与磁场平行时不受力；洛伦兹力始终不做功。
  keywords: 磁场，安培力，洛伦兹力，左手定则，磁感应强度，带电粒子，磁感线，通电导线
en:
  name: Magnetic forces
  idea: A field exerts $F=BIL$ on a current at right angles to it, and $F=qvB$ on a charge moving across it.
  example: A 0.2 m wire carrying 3 A across a 0.5 T field feels 0.3 N.
  slip: There is no force on a current along the field, and the force on a moving charge does no work.
  keywords: magnetic field, magnetic force, Lorentz force, left-hand rule, flux density, charged particle

families:
  - id: force-on-wire
    given:
      length: decimal 0.01..100
      i: decimal 0.01..1000
      b: decimal 0.001..10
    let:
      force: b * i * length
    check:
      - force / (i * length) == b
    bank:
      length: [0.1, 0.2, 0.25, 0.4, 0.5]
      i: [1.5, 2, 3, 4, 5]
      b: [0.2, 0.4, 0.5, 0.8]
    zh:
      stem: 长<length> m的直导线通有<i> A的电流，垂直放在磁感应强度为<b> T的匀强磁场中。求它受到的安培力的大小。
      steps: |
        导线与磁场垂直，可以直接用 $F=BIL$。
        代入得 $F=<b>\times<i>\times<length>=<force>$ N。
      answer: <force> N
    en:
      stem: A straight wire <length> m long carries <i> A at right angles to a uniform magnetic field of <b> T. Find the size of the force on it.
      steps: |
        The wire is perpendicular to the field, so $F=BIL$ applies directly.
        This gives $F=<b>\times<i>\times<length>=<force>$ N.
      answer: <force> N
