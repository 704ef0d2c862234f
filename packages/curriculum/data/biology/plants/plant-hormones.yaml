gradeBand: S2
zh:
  name: 植物的激素调节
  idea: 植物激素含量很少，却能调节生长发育。生长素浓度较低时促进生长，过高时抑制生长。
  example: 单侧光使背光一侧的生长素较多、长得较快，茎就弯向光源。
  slip: 根比茎对生长素更敏感，促进茎生长的浓度可能抑制根的生长。
  keywords: 生长素，赤霉素，脱落酸，细胞分裂素，顶端优势，向光性，胚芽鞘，植物激素
en:
  name: Plant hormones
  idea: Tiny amounts of hormones control a plant's growth. Auxin promotes growth at low concentrations and inhibits it at high ones.
  example: Light from one side leaves more auxin on the shaded side, which grows faster and bends the shoot to the light.
  slip: A level of auxin that speeds up a shoot can slow down a root.
  keywords: auxin, gibberellin, phototropism, apical dominance, ethylene, plant hormone

questions:
  - id: pinching-out-the-tip
    zh:
      stem: 摘除棉花的顶芽后，侧枝生长加快。这是为什么？
      steps: |
        顶芽产生的生长素向下运输，积累在侧芽处，浓度过高，抑制了侧芽生长。
        摘除顶芽后，侧芽处的生长素浓度降低，抑制被解除。
      answer: 侧芽处生长素浓度降低，顶端优势被解除
    en:
      stem: Why do side shoots grow faster after a plant's top bud is removed?
      steps: |
        Auxin from the top bud moves down the stem and holds back the side buds.
        Removing the bud removes that source of auxin.
      answer: The side buds are released from apical dominance

  - id: ripening-with-apples
    correct: B
    zh:
      stem: 把生柿子和熟苹果密封在一起，柿子熟得更快。起作用的是哪种激素？
      options:
        - 生长素
        - 乙烯
        - 赤霉素
        - 细胞分裂素
      steps: |
        成熟的果实会释放乙烯，它是一种气体，能扩散到旁边的果实。
        乙烯的主要作用是促进果实成熟。
    en:
      stem: Unripe fruit ripens faster in a closed bag with a ripe apple. Which hormone is responsible?
      options:
        - Auxin
        - Ethylene
        - Gibberellin
        - Cytokinin
      steps: |
        Ripe fruit gives off ethylene, a gas that builds up in the bag.
        Ethylene triggers ripening in the fruit nearby.
