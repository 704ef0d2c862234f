gradeBand: J2
zh:
  name: 杠杆
  idea: 杠杆平衡时，动力×动力臂＝阻力×阻力臂。动力臂越长越省力，但要多移动距离。
  example: 阻力600 N、阻力臂0.2 m，动力臂1.2 m时只需100 N的动力。
  slip: 力臂是支点到力的作用线的垂直距离，不一定是支点到作用点的距离。
  keywords: 杠杆，力臂，支点，动力臂，阻力臂
en:
  name: Levers
  idea: A lever balances when effort times effort arm equals load times load arm.
  example: A 600 N load 0.2 m from the pivot is balanced by 100 N at 1.2 m.
  slip: An arm is the perpendicular distance from the pivot to the force's line of action.
  keywords: lever, pivot, fulcrum, moment, effort arm, load arm

families:
  - id: lever-effort
    given:
      load: decimal 0.1..100000
      short: decimal 0.01..20
      long: decimal 0.01..20
    let:
      effort: load * short / long
    check:
      - effort / load == short / long
    bank:
      load: 200..1200 by 100
      short: [0.1, 0.15, 0.2, 0.3, 0.4]
      long: [0.8, 1, 1.2, 1.5, 2]
    bankFilter:
      - isInteger(effort)
    zh:
      stem: 用撬棒撬石头，阻力为<load> N，阻力臂为<short> m，动力臂为<long> m。撬棒平衡时动力是多少？
      steps: |
        根据杠杆的平衡条件，$F_1l_1=F_2l_2$。
        所以动力 $F_1=\frac{<load>\times<short>}{<long>}=<effort>$ N。
      answer: <effort> N
    en:
      stem: A lever carries a load of <load> N on a load arm of <short> m. The effort arm is <long> m. What effort balances the lever?
      steps: |
        The two moments about the pivot must be equal: $F_1l_1=F_2l_2$.
        So the effort is $F_1=\frac{<load>\times<short>}{<long>}=<effort>$ N.
      answer: <effort> N
