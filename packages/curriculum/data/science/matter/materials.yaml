gradeBand: P1-P3
zh:
  name: 材料与回收
  idea: 不同的材料在软硬、轻重、是否透明和防水等方面各不相同，要根据用途来选。许多材料可以回收再利用。
  example: 窗户用玻璃做，因为玻璃既透光又挡风雨。
  slip: 物品和材料不是一回事：杯子是物品，玻璃、塑料才是材料。
  keywords: 材料，金属，塑料，木头，玻璃，透明，防水，垃圾分类，回收
en:
  name: Materials and recycling
  idea: Materials differ in how hard, heavy, clear or waterproof they are, so each suits different jobs. Many can be recycled.
  example: Windows are made of glass because it lets in light but keeps out the rain.
  slip: "An object is not a material: a cup is an object, and glass is what it is made of."
  keywords: material, metal, plastic, wood, glass, transparent, waterproof, recycle

questions:
  - id: material-for-raincoat
    correct: B
    zh:
      stem: 下列材料中，最适合做雨衣的是哪一种？
      options:
        - 棉布
        - 塑料薄膜
        - 报纸
        - 铁皮
      steps: |
        雨衣既要不透水，又要轻便、柔软。
        棉布和报纸会吸水，铁皮又硬又重，只有塑料薄膜都符合。
    en:
      stem: Which material is best for a raincoat?
      options:
        - Cotton cloth
        - Thin plastic
        - Newspaper
        - Sheet iron
      steps: |
        A raincoat must be waterproof, light and easy to bend.
        Cotton and paper soak up water, and iron is stiff and heavy.

  - id: natural-material
    zh:
      stem: 木头、塑料和玻璃中，哪一种是天然材料？
      steps: |
        天然材料直接来自大自然，木头是从树上得到的。
        塑料和玻璃都要在工厂里用别的原料制造出来。
      answer: 木头
    en:
      stem: Which of wood, plastic and glass is a natural material?
      steps: |
        A natural material comes straight from nature, as wood comes from trees.
        Plastic and glass are made in factories from other things.
      answer: Wood
