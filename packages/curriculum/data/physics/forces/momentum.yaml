gradeBand: S2
zh:
  name: 动量与碰撞
  idea: 动量 $p=mv$ 是矢量，合力的冲量等于动量的变化。系统所受合外力为零时，总动量守恒。
  example: 2 kg的小车以3 m/s撞上静止的1 kg小车并粘在一起，共同速度是2 m/s。
  slip: 先规定正方向；动量守恒时，动能不一定守恒。
  keywords: 动量，动量守恒，冲量，动量定理，碰撞，反冲
en:
  name: Momentum and collisions
  idea: Momentum, $p=mv$, has a direction. With no net external force, a system's total momentum stays the same.
  example: A 2 kg cart at 3 m/s sticks to a 1 kg cart at rest, and both move on at 2 m/s.
  slip: Choose a positive direction first. Kinetic energy need not be conserved when momentum is.
  keywords: momentum, impulse, collision, recoil, conservation of momentum

families:
  - id: carts-stick-together
    given:
      m: decimal 0.1..10000
      n: decimal 0.1..10000
      u: decimal 0.1..100
    let:
      v: m * u / (m + n)
    check:
      - m * (u - v) == n * v
    bank:
      m: 1..6
      n: 1..6
      u: 2..12
    bankFilter:
      - decimals(v) <= 1
    zh:
      stem: 在光滑水平面上，质量为<m> kg的小车以<u> m/s的速度撞上质量为<n> kg的静止小车，并粘在一起。求它们的共同速度。
      steps: |
        水平方向不受外力，动量守恒。碰撞前的总动量是 $<m>\times<u>=<m*u>$ kg·m/s。
        碰撞后总质量是<m+n> kg，所以 $v=\frac{<m*u>}{<m+n>}=<v>$ m/s。
      answer: <v> m/s，方向与原来的运动方向相同
    en:
      stem: On a smooth level track, a cart of mass <m> kg moving at <u> m/s hits a stationary cart of mass <n> kg and sticks to it. Find their common speed.
      steps: |
        No horizontal force acts from outside, so the momentum stays $<m>\times<u>=<m*u>$ kg·m/s.
        It is now carried by <m+n> kg, so $v=\frac{<m*u>}{<m+n>}=<v>$ m/s.
      answer: <v> m/s
