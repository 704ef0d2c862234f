gradeBand: J2-S1
zh:
  name: 功、功率与机械效率
  idea: 功 $W=Fs$，其中 $s$ 是沿力的方向移动的距离；功率 $P=\frac{W}{t}$；机械效率＝有用功÷总功。
  example: 用50 N的力把箱子沿力的方向推动4 m，用时10 s，做功200 J，功率是20 W。
  slip: 提着水桶水平匀速前进，提力不做功；功率大不等于效率高。
  keywords: 做功，功率，机械效率，有用功，总功，滑轮组，额外功
en:
  name: Work, power and efficiency
  idea: Work is force times distance in the force's direction. Power is work per second, and efficiency is useful work over total work.
  example: Pushing with 50 N over 4 m in 10 s does 200 J of work at 20 W.
  slip: A force at right angles to the motion does no work, and more power does not mean more efficiency.
  keywords: work done, power, efficiency, pulley, useful work, watt, joule

families:
  - id: work-and-power
    given:
      force: decimal 0.1..100000
      s: decimal 0.1..10000
      t: decimal 0.1..10000
    let:
      work: force * s
      power: work / t
    check:
      - work / s == force
      - power == force * (s / t)
    bank:
      force: 30..150 by 10
      s: [6, 8, 10, 12, 15, 20]
      t: [5, 8, 10, 15, 20]
    bankFilter:
      - s <= 2 * t
      - isInteger(power)
    zh:
      stem: 用<force> N的水平推力，使小车在<t> s内沿推力的方向前进了<s> m。求推力做的功和功率。
      steps: |
        小车沿力的方向移动，功 $W=Fs=<force>\times<s>=<work>$ J。
        功率是每秒做的功：$P=\frac{W}{t}=\frac{<work>}{<t>}=<power>$ W。
      answer: 功为<work> J，功率为<power> W
    en:
      stem: A horizontal force of <force> N pushes a cart <s> m in the direction of the force in <t> s. Find the work done and the power.
      steps: |
        The cart moves along the force, so $W=Fs=<force>\times<s>=<work>$ J.
        Power is the work done each second: $P=\frac{W}{t}=\frac{<work>}{<t>}=<power>$ W.
      answer: <work> J; <power> W

  - id: pulley-efficiency
    gradeBand: J2
    given:
      load: decimal 0.1..100000
      force: decimal 0.1..100000
      h: decimal 0.01..500
      s: decimal 0.01..500
    let:
      useful: load * h
      total: force * s
      rate: useful / total * 100
    require:
      - rate < 100
      - isCount(s / h)
    check:
      - rate / 100 * force * (s / h) == load
    bank:
      force: 100..300 by 50
      n: 2..3
      h: 2..5
      s: n * h
      rate: [60, 70, 75, 80, 90]
      load: force * n * rate / 100
    bankFilter:
      - isInteger(load)
      - load >= 1.4 * force
    zh:
      stem: 用滑轮组把重<load> N的物体匀速提升<h> m，拉力为<force> N，绳端移动了<s> m。求滑轮组的机械效率。
      steps: |
        提升物体所做的功是有用功：$<load>\times<h>=<useful>$ J。
        拉力做的功是总功：$<force>\times<s>=<total>$ J。
        机械效率是 $\frac{<useful>}{<total>}=<rate>\%$。
      answer: <rate>%
    en:
      stem: A pulley system lifts a load of <load> N by <h> m when its rope is pulled <s> m with a force of <force> N. Find its efficiency.
      steps: |
        The useful work raises the load: $<load>\times<h>=<useful>$ J.
        The total work is done on the rope: $<force>\times<s>=<total>$ J.
        The efficiency is $\frac{<useful>}{<total>}=<rate>\%$.
      answer: <rate>%
