gradeBand: J3
zh:
  name: 内能、比热容与热值
  idea: 物体升温吸收的热量 $Q=cm\Delta t$；燃料完全燃烧放出的热量 $Q=mq$。
  example: 2 kg水升高10℃，吸热 $4200\times2\times10=84000$ J。
  slip: “升高了”是温度的变化量，“升高到”是末温。
  keywords: 比热容，吸收的热量，热值，热传递，热机，完全燃烧
en:
  name: Heat and specific heat capacity
  idea: Warming a mass $m$ by $\Delta T$ takes the heat $Q=cm\Delta T$, where $c$ is its specific heat capacity.
  example: Warming 2 kg of water by 10°C takes $4200\times2\times10=84000$ J.
  slip: Use the change in temperature, not the final temperature.
  keywords: specific heat, heat capacity, thermal energy, heat absorbed, fuel

families:
  - id: heat-to-warm-water
    given:
      m: decimal 0.01..10000
      from: decimal 0..100
      to: decimal 0..100
    let:
      heat: 4200 * m * (to - from)
    require:
      - to > from
    check:
      - from + heat / 4200 / m == to
    bank:
      m: [0.5, 1, 1.5, 2, 2.5, 3, 5]
      from: [10, 15, 20, 25]
      to: 40..100 by 10
    zh:
      stem: 把<m> kg的水从<from>℃加热到<to>℃，水吸收了多少热量？水的比热容为4200 J/(kg·℃)。
      steps: |
        先求温度的变化量：$<to>-<from>=<to-from>$℃。
        吸收的热量 $Q=cm\Delta t=4200\times<m>\times<to-from>=<heat>$ J。
      answer: <heat> J
    en:
      stem: How much heat is needed to warm <m> kg of water from <from>°C to <to>°C? The specific heat capacity of water is 4200 J/(kg·°C).
      steps: |
        The temperature rises by $<to>-<from>=<to-from>$°C.
        The heat is $Q=cm\Delta T=4200\times<m>\times<to-from>=<heat>$ J.
      answer: <heat> J
