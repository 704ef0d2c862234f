gradeBand: J3
zh:
  name: 碳和碳的氧化物
  idea: 二氧化碳一般不支持燃烧，能使澄清石灰水变浑浊；一氧化碳有毒，能燃烧，有还原性。
  example: 实验室用石灰石和稀盐酸制二氧化碳，用向上排空气法收集。
  slip: 燃着的木条熄灭不能证明是二氧化碳，氮气也能使它熄灭。
  keywords: 二氧化碳，一氧化碳，澄清石灰水，金刚石，石墨，干冰
en:
  name: Carbon and its oxides
  idea: Carbon dioxide turns limewater milky and does not support ordinary burning. Carbon monoxide is poisonous, burns, and reduces metal oxides.
  example: Limestone and dilute hydrochloric acid give off carbon dioxide, which is denser than air.
  slip: Putting out a splint does not prove that a gas is carbon dioxide; nitrogen does that too.
  keywords: carbon dioxide, carbon monoxide, limewater, diamond, graphite

questions:
  - id: test-for-carbon-dioxide
    correct: B
    zh:
      stem: 检验一瓶无色气体是不是二氧化碳，应选用什么方法？
      options:
        - 伸入燃着的木条
        - 倒入澄清石灰水并振荡
        - 闻气味
        - 倒入食盐水并振荡
      steps: |
        二氧化碳与氢氧化钙反应，生成不溶于水的碳酸钙，使石灰水变浑浊。
        氮气等气体也能使木条熄灭，所以用木条不能确定。
    en:
      stem: Which test shows that a colorless gas is carbon dioxide?
      options:
        - Putting in a burning splint
        - Shaking it with limewater
        - Smelling it
        - Shaking it with salt water
      steps: |
        Carbon dioxide reacts with calcium hydroxide to form insoluble calcium carbonate, which turns limewater milky.
        Other gases, such as nitrogen, also put out a splint.
