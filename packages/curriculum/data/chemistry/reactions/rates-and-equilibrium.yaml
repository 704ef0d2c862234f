gradeBand: S2
zh:
  name: 化学反应速率与化学平衡
  idea: 反应速率是单位时间内浓度的变化。正、逆反应速率相等时达到平衡；改变条件，平衡向减弱这种改变的方向移动。
  example: 合成氨是气体分子数减少的放热反应，加压或降温都使平衡向生成氨的方向移动。
  slip: 催化剂只改变速率，不能使平衡移动；平衡常数只随温度改变。
  keywords: 反应速率，化学平衡，平衡常数，转化率，平衡移动，可逆反应，活化能
en:
  name: Reaction rates and equilibrium
  idea: A rate is a change in concentration per unit time. At equilibrium the forward and reverse rates are equal, and a disturbance shifts it so as to oppose the change.
  example: Making ammonia releases heat and reduces the gas molecules, so high pressure and low temperature favor it.
  slip: A catalyst speeds up both directions and does not move the equilibrium.
  keywords: rate of reaction, equilibrium constant, Le Chatelier, reversible reaction, activation energy, catalyst

families:
  - id: average-reaction-rate
    given:
      volume: decimal 0.1..100
      before: decimal 0.01..1000
      after: decimal 0.01..1000
      minutes: decimal 0.1..1000
    let:
      rate: (before - after) / volume / minutes
    require:
      - before > after
    check:
      - before - rate * minutes * volume == after
    bank:
      volume: [2, 4, 5]
      before: [2, 3, 4, 5]
      after: 0.4..3.6 by 0.4
      minutes: [2, 4, 5, 10]
    bankFilter:
      - decimals(rate) <= 2
    zh:
      stem: 在容积为<volume> L的密闭容器中，某反应物在<minutes> min内由<before> mol减少到<after> mol。求用它表示的平均反应速率。
      steps: |
        速率用浓度的变化表示，先求浓度减少了多少：$(<before>-<after>)\div<volume>=<rate*minutes>$ mol/L。
        再除以时间：$<rate*minutes>\div<minutes>=<rate>$ mol/(L·min)。
      answer: <rate> mol/(L·min)
    en:
      stem: In a sealed vessel of volume <volume> L, a reactant falls from <before> mol to <after> mol in <minutes> min. Find the average rate at which its concentration falls.
      steps: |
        The concentration falls by $(<before>-<after>)\div<volume>=<rate*minutes>$ mol/L.
        Divide by the time: $<rate*minutes>\div<minutes>=<rate>$ mol/(L·min).
      answer: <rate> mol/(L·min)
