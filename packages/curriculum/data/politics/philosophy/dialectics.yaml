gradeBand: S2
zh:
  name: 唯物辩证法
  idea: 用联系、发展和矛盾的观点看问题：事物相互联系，量变积累到一定程度引起质变，矛盾双方既对立又统一。
  example: “千里之行，始于足下”说明质变要以量的积累为基础。
  slip: “抓重点”说的是主要矛盾，“看主流”说的是矛盾的主要方面。
  keywords: 矛盾，对立统一，联系，量变，质变，辩证否定，整体与部分，主要矛盾，具体问题具体分析，辩证法，发展的观点
en:
  name: Dialectics
  idea: "Dialectics sees things as connected and changing: small changes build up into large ones, and opposites depend on and turn into each other."
  example: '"A journey of a thousand miles begins with one step" describes gradual change leading to a new state.'
  slip: Gradual change brings a change in kind only after it passes a certain point.
  keywords: dialectics, contradiction, unity of opposites, quantitative change, qualitative change

questions:
  - id: dripping-water
    correct: C
    zh:
      stem: “水滴石穿”体现的哲理是什么？
      options:
        - 意识决定物质
        - 整体决定部分
        - 量变积累到一定程度会引起质变
        - 矛盾双方相互转化
      steps: |
        每一滴水对石头的作用都很微小，这是量变。
        长期积累后石头被滴穿，发生了质变。
    en:
      stem: Which idea does the saying "dripping water wears through stone" illustrate?
      options:
        - Mind determines matter
        - The whole determines its parts
        - Small changes accumulate into a change in kind
        - Opposites turn into each other
      steps: |
        Each drop removes almost nothing, which is a change in quantity.
        In time there is a hole, which is a change in kind.

  - id: lost-horse
    zh:
      stem: “塞翁失马，焉知非福”包含了什么辩证法道理？
      steps: |
        丢马本是坏事，马却带回了骏马；得马本是好事，儿子却因此摔伤。
        祸与福相互依存，并在一定条件下向对方转化。
      answer: 矛盾双方在一定条件下可以相互转化
    en:
      stem: In a Chinese fable, an old man's lost horse returns with a finer one, which then injures his son. What idea of dialectics does it show?
      steps: |
        The loss leads to a gain, and the gain leads to a loss.
        Good and bad fortune are bound together, and circumstances turn one into the other.
      answer: Opposites can turn into each other under certain conditions
