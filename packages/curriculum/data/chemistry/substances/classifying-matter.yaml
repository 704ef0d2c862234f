gradeBand: J3-S1
zh:
  name: 物质的分类
  idea: 只含一种物质的是纯净物。纯净物中，只含一种元素的是单质，含多种元素的是化合物。
  example: 氧气是单质，水是化合物，空气是混合物。
  slip: 冰水混合物只含水这一种物质，是纯净物；含氧的化合物不一定是氧化物。
  keywords: 纯净物，混合物，单质，化合物，氧化物，胶体，丁达尔，物质的分类
en:
  name: Elements, compounds and mixtures
  idea: A pure substance is either an element, with one kind of atom, or a compound of several elements. A mixture holds more than one substance.
  example: Oxygen is an element, water is a compound and air is a mixture.
  slip: "Ice in water is not a mixture of substances: both are water."
  keywords: pure substance, mixture, compound, element, oxide, colloid

questions:
  - id: identify-compound
    correct: A
    zh:
      stem: 下列物质中，属于化合物的是哪一个？
      options:
        - 蒸馏水
        - 液氧
        - 海水
        - 洁净的空气
      steps: |
        蒸馏水只含水这一种物质，由氢、氧两种元素组成，是化合物。
        液氧是单质；海水和空气都含多种物质，是混合物。
    en:
      stem: Which of these is a compound?
      options:
        - Distilled water
        - Liquid oxygen
        - Seawater
        - Clean air
      steps: |
        Distilled water is one substance made of two elements, hydrogen and oxygen.
        Oxygen is an element, and seawater and air are mixtures.
