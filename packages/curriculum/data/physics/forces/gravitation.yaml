gradeBand: S1
zh:
  name: 万有引力与航天
  idea: 万有引力 $F=G\frac{Mm}{r^2}$ 提供卫星做圆周运动的向心力，所以轨道越高，速度越小，周期越长。
  example: 轨道半径变为4倍，速度变为一半，周期变为8倍。
  slip: $r$ 是到地心的距离，等于地球半径加上离地高度。
  keywords: 万有引力，卫星，行星，开普勒，宇宙速度，轨道半径，引力常量，天体，飞船
en:
  name: Gravitation and orbits
  idea: Gravity, $F=G\frac{Mm}{r^2}$, supplies a satellite's centripetal force, so a higher orbit is slower and takes longer.
  example: At 4 times the orbital radius, the speed halves and the period is 8 times as long.
  slip: Measure $r$ from the planet's center, not from its surface.
  keywords: gravitation, satellite, orbit, Kepler, planet, escape velocity

questions:
  - id: gravity-at-one-radius-up
    zh:
      stem: 一个物体在地面受到地球的引力为360 N。把它送到离地高度等于地球半径的地方，它受到的引力是多少？
      steps: |
        距离从地心算起，原来是 $R$，现在是 $2R$。
        引力与距离的平方成反比，变为 $360\div2^2=90$ N。
      answer: 90 N
    en:
      stem: The Earth pulls on an object with 360 N at its surface. What is the pull at a height of one Earth radius above the surface?
      steps: |
        Measured from the Earth's center, the distance doubles from $R$ to $2R$.
        Gravity falls with the square of the distance: $360\div2^2=90$ N.
      answer: 90 N
