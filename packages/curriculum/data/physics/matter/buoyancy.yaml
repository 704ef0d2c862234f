gradeBand: J2
zh:
  name: 浮力
  idea: 浮力等于物体排开的液体所受的重力：$F=\rho gV$，其中 $\rho$ 是液体的密度。漂浮或悬浮时，浮力等于物重。
  example: 物体重5 N，浸没在水中时测力计示数为3 N，浮力是2 N。
  slip: 完全浸没后，浮力不再随深度变化。
  keywords: 浮力，阿基米德，排开，漂浮，悬浮，浸没
en:
  name: Buoyancy
  idea: 'The buoyant force equals the weight of the liquid displaced: $F=\rho gV$. A floating object displaces its own weight.'
  example: A 5 N object that reads 3 N under water has a buoyant force of 2 N.
  slip: Once an object is fully submerged, going deeper does not increase the buoyant force.
  keywords: buoyant force, upthrust, Archimedes, floats, submerged, displaced

families:
  - id: buoyancy-by-weighing
    given:
      weight: decimal 0.1..1000
      reading: decimal 0.1..1000
    let:
      force: weight - reading
      volume: force * 100
    require:
      - force > 0
      - weight / force <= 23
    check:
      - reading + force == weight
      - 1000 * 10 * volume / 1000000 + reading == weight
    bank:
      force: 0.4..2.4 by 0.2
      ratio: [2.5, 3, 4, 5, 6, 7, 8]
      weight: force * ratio
      reading: weight - force
    zh:
      stem: 一个物体重<weight> N，把它挂在弹簧测力计下浸没在水中，示数为<reading> N。求它受到的浮力和它的体积。（g取10 N/kg）
      steps: |
        测力计示数减小的部分就是浮力：$<weight>-<reading>=<force>$ N。
        由阿基米德原理，排开的水重<force> N，质量是<force/10> kg，即<volume> g。
        水的密度是1 g/cm³，物体浸没时的体积等于排开水的体积，是<volume> cm³。
      answer: 浮力为<force> N，体积为<volume> cm³
    en:
      stem: An object weighs <weight> N in air. Fully submerged in water, it pulls on a spring balance with <reading> N. Find the buoyant force and the volume of the object. Take g as 10 N/kg.
      steps: |
        The drop in the reading is the buoyant force: $<weight>-<reading>=<force>$ N.
        By Archimedes' principle, the displaced water weighs <force> N, so its mass is <force/10> kg, or <volume> g.
        Water has a density of 1 g/cm³, so the object's volume is <volume> cm³.
      answer: <force> N; <volume> cm³
