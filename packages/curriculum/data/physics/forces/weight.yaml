gradeBand: J2
zh:
  name: 力与重力
  idea: 力能改变物体的形状或运动状态。重力由地球的吸引产生，方向竖直向下，大小 $G=mg$。
  example: 质量为2 kg的物体，g取10 N/kg时重20 N。
  slip: 质量的单位是千克，重力的单位是牛；到了月球上重力变小，质量不变。
  keywords: 重力，力的作用效果，力的三要素，弹簧测力计，重心
en:
  name: Force and weight
  idea: A force changes an object's shape or motion. Weight is the pull of gravity, $W=mg$, and points straight down.
  example: A 2 kg object weighs 20 N when g is 10 N/kg.
  slip: Mass is in kilograms and weight in newtons. On the Moon the weight falls but the mass does not.
  keywords: weight, gravitational field strength, newtons, spring balance, center of gravity

families:
  - id: weight-from-grams
    given:
      grams: decimal 1..10000000
      g: decimal 9.8..10
    let:
      kg: grams / 1000
      weight: kg * g
    check:
      - weight / g * 1000 == grams
    bank:
      grams: 100..2500 by 50
      g: [9.8, 10]
    zh:
      stem: 一个物体的质量是<grams> g，它受到的重力是多少？（g取<g> N/kg）
      steps: |
        公式中质量的单位是千克，先换算：<grams> g＝<kg> kg。
        重力 $G=mg=<kg>\times<g>=<weight>$ N。
      answer: <weight> N
    en:
      stem: An object has a mass of <grams> g. What is its weight? Take g as <g> N/kg.
      steps: |
        The formula needs kilograms: <grams> g is <kg> kg.
        The weight is $W=mg=<kg>\times<g>=<weight>$ N.
      answer: <weight> N
