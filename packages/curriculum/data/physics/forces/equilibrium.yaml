gradeBand: J2-S1
zh:
  name: 弹力、摩擦力与力的平衡
  idea: 静止或做匀速直线运动的物体所受合力为零。弹簧的弹力 $F=kx$，滑动摩擦力 $f=\mu N$。
  example: 用20 N的水平力推着箱子匀速前进，摩擦力就是20 N。
  slip: 推而未动时，静摩擦力等于推力；$F=kx$ 中的 $x$ 是形变量，不是弹簧的长度。
  keywords: 二力平衡，摩擦力，胡克定律，劲度系数，共点力，受力分析，力的合成，平衡状态，轻绳
en:
  name: Springs, friction and equilibrium
  idea: An object at rest or at constant velocity has no net force on it. A spring pulls with $F=kx$, and sliding friction is $f=\mu N$.
  example: If a 20 N push moves a box at a steady speed, the friction is 20 N.
  slip: In $F=kx$, $x$ is the extension, not the spring's whole length.
  keywords: equilibrium, friction, Hooke's law, spring constant, balanced forces, tension, resultant force

families:
  - id: spring-constant
    given:
      natural: decimal 1..200
      stretched: decimal 1..200
      force: decimal 0.1..1000
    let:
      x: (stretched - natural) / 100
      k: force / x
    require:
      - x > 0
    check:
      - natural + 100 * force / k == stretched
    bank:
      natural: [8, 10, 12, 15, 20]
      x: [2, 2.5, 4, 5]
      stretched: natural + x
      force: 2..12
    zh:
      stem: 一根弹簧原长<natural> cm，受到<force> N的拉力时长<stretched> cm，且未超过弹性限度。求它的劲度系数。
      steps: |
        胡克定律中用的是伸长量：$<stretched>-<natural>=<x*100>$ cm，即<x> m。
        由 $F=kx$ 得 $k=\frac{<force>}{<x>}=<k>$ N/m。
      answer: <k> N/m
    en:
      stem: A spring of natural length <natural> cm stretches to <stretched> cm under a force of <force> N, within its elastic limit. Find its spring constant.
      steps: |
        Hooke's law uses the extension: $<stretched>-<natural>=<x*100>$ cm, or <x> m.
        From $F=kx$, $k=\frac{<force>}{<x>}=<k>$ N/m.
      answer: <k> N/m
