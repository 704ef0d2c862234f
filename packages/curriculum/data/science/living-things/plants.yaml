gradeBand: P1-P5
zh:
  name: 植物的身体与生长
  idea: 根吸收水分，茎运输水分和养料，叶利用阳光制造养料，花结出果实和种子。
  example: 绿豆种子得到适量的水、空气和适宜的温度，就会发芽。
  slip: 大多数种子发芽不需要阳光和土壤，但幼苗长大需要阳光。
  keywords: 植物，种子，发芽，根，茎，叶，果实
en:
  name: Plants and how they grow
  idea: Roots take in water, stems carry it, leaves make food from sunlight, and flowers make fruits and seeds.
  example: A bean sprouts when it has water, air and warmth.
  slip: Most seeds need no light or soil to sprout, although the seedling needs light to grow.
  keywords: plant, seed, sprout, root, stem, leaf, flower

questions:
  - id: what-seeds-need
    correct: D
    zh:
      stem: 绿豆种子发芽，不是必须有的条件是哪一个？
      options:
        - 水
        - 空气
        - 适宜的温度
        - 阳光
      steps: |
        种子里储存着养料，发芽时不需要靠阳光制造养料。
        豆芽就是在黑暗中发出来的，但缺水、缺空气或太冷都不行。
    en:
      stem: Which of these does a bean seed not need in order to sprout?
      options:
        - Water
        - Air
        - Warmth
        - Sunlight
      steps: |
        A seed carries its own store of food, so it does not need light yet.
        Bean sprouts are grown in the dark, but never without water, air and warmth.

  - id: part-that-makes-food
    correct: B
    zh:
      stem: 绿色植物主要靠哪一部分制造养料？
      options:
        - 根
        - 叶
        - 花
        - 种子
      steps: |
        叶又扁又平，能接受很多阳光，把水和二氧化碳变成养料。
        根的作用是吸收水分和固定植物。
    en:
      stem: Which part of a green plant makes most of its food?
      options:
        - The roots
        - The leaves
        - The flowers
        - The seeds
      steps: |
        Broad, flat leaves catch sunlight and use it to turn water and carbon dioxide into food.
        Roots take in water and hold the plant in place.
