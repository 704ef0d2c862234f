gradeBand: J1-J2
zh:
  name: 绿色植物的生活
  idea: 根吸收的水和无机盐由导管向上运输，叶制造的有机物由筛管运输。开花后经传粉、受精，结出果实和种子。
  example: 移栽树苗时剪去部分枝叶，是为了减弱蒸腾作用，减少失水。
  slip: 子房发育成果实，胚珠发育成种子，不要颠倒。
  keywords: 蒸腾作用，导管，筛管，种子萌发，传粉，子房，胚珠，气孔，根毛
en:
  name: How flowering plants live
  idea: Xylem carries water up from the roots, and phloem carries sugar from the leaves. Pollination and fertilization lead to fruits and seeds.
  example: Gardeners trim a transplanted tree's leaves so that it loses less water by transpiration.
  slip: The ovary becomes the fruit and the ovules become the seeds, not the reverse.
  keywords: transpiration, xylem, phloem, germination, pollination, ovule, stomata

questions:
  - id: many-seeds-in-melon
    correct: C
    zh:
      stem: 一个西瓜里有许多粒种子，这是因为什么？
      options:
        - 一朵花里有许多子房
        - 一朵花里有许多花瓣
        - 一个子房里有许多胚珠
        - 一个胚珠里有许多卵细胞
      steps: |
        受精后，子房发育成果实，胚珠发育成种子。
        一个果实里有许多种子，说明原来的子房里有许多胚珠。
    en:
      stem: Why does one watermelon contain many seeds?
      options:
        - Its flower had many ovaries
        - Its flower had many petals
        - Its ovary held many ovules
        - One ovule held many egg cells
      steps: |
        After fertilization, the ovary becomes the fruit and each ovule becomes a seed.
        Many seeds in one fruit therefore mean many ovules in one ovary.

  - id: red-ink-in-stem
    zh:
      stem: 把带叶的枝条插入红墨水中，几小时后茎里被染红的是什么结构？水上升的主要动力是什么？
      steps: |
        红墨水随水分沿木质部中的导管向上运输，所以导管被染红。
        叶片通过气孔散失水分，产生向上的拉力。
      answer: 导管；蒸腾作用
    en:
      stem: A leafy shoot stands in red ink for a few hours. Which tissue in its stem turns red, and what pulls the water up?
      steps: |
        The dye travels with the water, which rises through the xylem.
        Water evaporating from the leaves pulls more up behind it.
      answer: The xylem; transpiration
