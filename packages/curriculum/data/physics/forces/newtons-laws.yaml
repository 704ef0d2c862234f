gradeBand: J2-S1
zh:
  name: 牛顿运动定律
  idea: 力不是维持运动的原因，而是改变运动状态的原因：合力 $F=ma$。作用力与反作用力等大、反向，作用在两个物体上。
  example: 2 kg的物体受10 N的拉力和4 N的阻力，加速度是3 m/s²。
  slip: $F=ma$ 中的 $F$ 是合力；惯性只由质量决定，与速度无关。
  keywords: 牛顿第二定律，牛顿第一定律，牛顿第三定律，牛顿运动定律，惯性，超重，失重，动摩擦因数，合外力
en:
  name: Newton's laws
  idea: "A net force changes motion: $F=ma$. Forces come in equal and opposite pairs that act on different objects."
  example: A 2 kg object pulled with 10 N against 4 N of friction accelerates at 3 m/s².
  slip: The $F$ in $F=ma$ is the net force, not just the pull.
  keywords: Newton's second law, Newton's first law, Newton's third law, inertia, net force

families:
  - id: acceleration-with-friction
    given:
      m: decimal 0.1..10000
      pull: decimal 0.1..100000
      friction: decimal 0.1..100000
    let:
      a: (pull - friction) / m
    require:
      - a > 0
    check:
      - m * a + friction == pull
    bank:
      m: [2, 4, 5, 8, 10, 20]
      a: 0.5..4 by 0.5
      rate: 1..4
      friction: m * rate
      pull: m * a + friction
    zh:
      stem: 质量为<m> kg的木箱在<pull> N的水平拉力作用下沿水平地面向前滑动，受到的摩擦力为<friction> N。求木箱的加速度。
      steps: |
        竖直方向受力平衡，水平方向的合力是 $<pull>-<friction>=<pull-friction>$ N。
        由牛顿第二定律，$a=\frac{F}{m}=\frac{<pull-friction>}{<m>}=<a>$ m/s²。
      answer: <a> m/s²，方向与拉力相同
    en:
      stem: A box of mass <m> kg is pulled along a level floor by a horizontal force of <pull> N against a friction force of <friction> N. Find its acceleration.
      steps: |
        The vertical forces balance, so the net force is $<pull>-<friction>=<pull-friction>$ N.
        By Newton's second law, $a=\frac{F}{m}=\frac{<pull-friction>}{<m>}=<a>$ m/s².
      answer: <a> m/s² in the direction of the pull
