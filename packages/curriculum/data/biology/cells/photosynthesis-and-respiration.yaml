gradeBand: J1-S1
zh:
  name: 光合作用与细胞呼吸
  idea: 光合作用利用光能把二氧化碳和水合成有机物并放出氧气；细胞呼吸分解有机物，释放能量。
  example: 大棚白天增加光照、夜间适当降温，有机物制造得多、消耗得少，产量就高。
  slip: 植物白天也在进行呼吸作用，不是只在夜里。
  keywords: 光合作用，呼吸作用，有氧呼吸，无氧呼吸，光反应，暗反应，叶绿素，光合速率，光照强度，细胞呼吸
en:
  name: Photosynthesis and respiration
  idea: Photosynthesis uses light to turn carbon dioxide and water into sugar and oxygen. Respiration breaks sugar down to release energy.
  example: "Bright days and cool nights raise a greenhouse's yield: more sugar is made and less is used."
  slip: Plants respire all the time, not only at night.
  keywords: photosynthesis, respiration, chlorophyll, aerobic, anaerobic, light intensity

questions:
  - id: destarch-before-experiment
    zh:
      stem: 做“绿叶在光下制造淀粉”的实验前，为什么要把植物放在黑暗处一昼夜？
      steps: |
        黑暗中植物不能进行光合作用，叶片里原有的淀粉会被运走或消耗。
        这样，实验后检测到的淀粉才能确定是照光期间制造的。
      answer: 为了耗尽叶片中原有的淀粉
    en:
      stem: Why is a plant kept in the dark for a day before testing whether its leaves make starch in the light?
      steps: |
        In the dark it cannot photosynthesize, so the starch already in its leaves is used up.
        Any starch found later must then have been made during the experiment.
      answer: To remove the starch already in the leaves

  - id: source-of-released-oxygen
    correct: D
    zh:
      stem: 光合作用释放的氧气中，氧原子来自哪种物质？
      options:
        - 二氧化碳
        - 葡萄糖
        - 叶绿素
        - 水
      steps: |
        光反应阶段，水在光下分解，放出氧气。
        鲁宾和卡门分别标记水和二氧化碳中的氧，发现只有标记水时，放出的氧气才带标记。
    en:
      stem: The oxygen released in photosynthesis comes from which substance?
      options:
        - Carbon dioxide
        - Glucose
        - Chlorophyll
        - Water
      steps: |
        In the light-dependent reactions, water is split and oxygen is released.
        In isotope experiments, the oxygen carries the label only when the water is labeled.
