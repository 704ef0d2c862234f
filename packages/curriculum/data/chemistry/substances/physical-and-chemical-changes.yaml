gradeBand: J3
zh:
  name: 物理变化与化学变化
  idea: 区别两种变化的唯一标准是有没有生成新物质。
  example: 蜡烛熔化只是状态改变，是物理变化；蜡烛燃烧生成二氧化碳和水，是化学变化。
  slip: 发光、放热不一定是化学变化，如灯泡通电发光。
  keywords: 物理变化，化学变化，物理性质，化学性质，新物质
en:
  name: Physical and chemical changes
  idea: A change is chemical only if it makes a new substance.
  example: Melting wax is a physical change. Burning it makes carbon dioxide and water, so that is a chemical change.
  slip: "Light or heat alone proves nothing: a lamp glows without any reaction."
  keywords: physical change, chemical change, physical property, chemical property, new substance

questions:
  - id: identify-chemical-change
    correct: C
    zh:
      stem: 下列变化中，属于化学变化的是哪一个？
      options:
        - 冰雪融化
        - 酒精挥发
        - 铁钉生锈
        - 玻璃破碎
      steps: |
        铁与氧气、水作用生成了铁锈，有新物质生成。
        其余三项只是状态或形状改变，物质本身没有变。
    en:
      stem: Which of these is a chemical change?
      options:
        - Snow melting
        - Alcohol evaporating
        - A nail rusting
        - Glass breaking
      steps: |
        Iron reacts with oxygen and water to form rust, a new substance.
        The other three change only the state or the shape.
