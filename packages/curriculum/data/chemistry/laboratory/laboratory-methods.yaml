gradeBand: J3-S3
zh:
  name: 化学实验与物质的分离
  idea: 根据性质的差异选择分离方法：不溶的固体用过滤，溶解的固体用蒸发或结晶，沸点不同的液体用蒸馏。
  example: 除去粗盐中的泥沙，步骤是溶解、过滤、蒸发。
  slip: 稀释浓硫酸时，要把酸沿器壁慢慢注入水中并搅拌，不能把水倒进酸里。
  keywords: 实验操作，实验装置，过滤，蒸馏，萃取，除杂，实验目的，分液漏斗，工艺流程，滤渣，实验现象
en:
  name: Laboratory methods and separation
  idea: "Choose a method by the property that differs: filter an insoluble solid, evaporate to recover a dissolved one, and distill liquids with different boiling points."
  example: To get salt from sandy rock salt, dissolve it, filter it and evaporate the water.
  slip: Dilute concentrated acid by adding the acid slowly to water, never the reverse.
  keywords: filtration, distillation, evaporating dish, apparatus, separating funnel, chromatography

questions:
  - id: fresh-water-from-seawater
    correct: A
    zh:
      stem: 要从海水中得到几乎不含盐的水，应采用哪种方法？
      options:
        - 蒸馏
        - 用滤纸过滤
        - 静置沉淀
        - 用活性炭吸附
      steps: |
        盐溶解在水中，能透过滤纸，也不会沉降或被活性炭除去。
        蒸馏时水变成蒸气再冷凝，盐不挥发，留在烧瓶里。
    en:
      stem: Which method gives nearly salt-free water from seawater?
      options:
        - Distillation
        - Filtering through paper
        - Letting it settle
        - Adding activated charcoal
      steps: |
        Dissolved salt passes through filter paper and does not settle.
        In distillation the water boils off and condenses, leaving the salt behind.
