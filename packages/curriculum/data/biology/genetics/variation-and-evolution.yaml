gradeBand: J2-S2
zh:
  name: 变异与进化
  idea: 可遗传的变异为进化提供原材料，自然选择使适应环境的个体留下更多后代，种群的基因频率因此改变。
  example: 长期使用一种抗生素，原本少数的耐药菌存活并繁殖，比例越来越高。
  slip: 变异是先就存在的、不定向的，环境只起选择作用。
  keywords: 基因突变，基因重组，染色体变异，自然选择，基因频率，生殖隔离，进化，育种，多倍体
en:
  name: Variation and evolution
  idea: Individuals vary in heritable ways. Those better suited to their environment leave more offspring, so the population changes.
  example: With repeated use of an antibiotic, the few resistant bacteria survive and multiply.
  slip: Organisms do not change because they need to; selection acts on variation that is already there.
  keywords: mutation, natural selection, evolution, adaptation, allele frequency, species, fossil

questions:
  - id: pesticide-resistance
    correct: A
    zh:
      stem: 长期使用同一种农药后，杀虫效果越来越差。最合理的解释是什么？
      options:
        - 原有的抗药个体存活并繁殖了后代
        - 害虫为了生存主动产生了抗药性
        - 农药使所有害虫发生了相同的突变
        - 害虫逐渐习惯了农药的气味
      steps: |
        害虫中本来就有抗药性强弱不同的变异。
        农药淘汰了不抗药的个体，抗药个体把这种特性传给后代，比例逐代上升。
    en:
      stem: A pesticide works less and less well after years of use. What is the best explanation?
      options:
        - Insects that were already resistant survived and bred
        - The insects made themselves resistant in order to survive
        - The pesticide gave every insect the same mutation
        - The insects got used to its smell
      steps: |
        The insects varied in resistance from the start.
        The pesticide killed the others, so resistant insects made up more of each generation.

  - id: horses-and-donkeys
    zh:
      stem: 马和驴交配能生下骡，为什么它们仍属于两个物种？
      steps: |
        同一物种的个体在自然状态下能交配，并产生可育的后代。
        骡几乎都不能生育，说明马和驴之间存在生殖隔离。
      answer: 因为它们的后代不育，两者存在生殖隔离
    en:
      stem: A horse and a donkey can produce a mule. Why are they still two species?
      steps: |
        Members of one species can breed to give fertile offspring.
        Mules are almost always sterile, so horses and donkeys are reproductively isolated.
      answer: Because their offspring are sterile
