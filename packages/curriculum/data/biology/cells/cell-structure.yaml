gradeBand: J1-S1
zh:
  name: 细胞的结构
  idea: 细胞都有细胞膜、细胞质和遗传物质。真核细胞有细胞核和多种细胞器，植物细胞还有细胞壁，常有液泡和叶绿体。
  example: 心肌细胞耗能多，所以线粒体特别多。
  slip: 不是所有植物细胞都有叶绿体，如根尖细胞；细菌没有成形的细胞核，但有DNA。
  keywords: 细胞器，细胞壁，细胞核，线粒体，核糖体，高尔基体，内质网，原核，真核，显微镜
en:
  name: Cell structure
  idea: Cells have a membrane, cytoplasm and genetic material. Plant and animal cells also have a nucleus and organelles, and plant cells have a wall.
  example: Heart muscle uses a lot of energy, so its cells are packed with mitochondria.
  slip: Not every plant cell has chloroplasts; root cells have none.
  keywords: organelle, cell wall, nucleus, mitochondria, ribosome, prokaryote, microscope

questions:
  - id: plant-cell-only-structure
    correct: D
    zh:
      stem: 洋葱表皮细胞有、而人的口腔上皮细胞没有的结构是什么？
      options:
        - 细胞膜
        - 细胞核
        - 细胞质
        - 细胞壁
      steps: |
        细胞膜、细胞质和细胞核是动植物细胞共有的结构。
        植物细胞的最外面还有细胞壁，起支持和保护作用，动物细胞没有。
    en:
      stem: Which structure does an onion skin cell have that a human cheek cell lacks?
      options:
        - A cell membrane
        - A nucleus
        - Cytoplasm
        - A cell wall
      steps: |
        Plant and animal cells both have a membrane, cytoplasm and a nucleus.
        Only the plant cell has a wall outside its membrane, for support and protection.

  - id: bacteria-versus-yeast
    correct: B
    zh:
      stem: 大肠杆菌与酵母菌在结构上最主要的区别是什么？
      options:
        - 大肠杆菌没有细胞膜
        - 大肠杆菌没有以核膜为界限的细胞核
        - 大肠杆菌没有核糖体
        - 大肠杆菌没有DNA
      steps: |
        大肠杆菌是原核生物，酵母菌是真核生物，两者的根本区别是有无核膜包被的细胞核。
        细胞膜、核糖体和DNA是两者都有的。
    en:
      stem: What is the main structural difference between a bacterium and a yeast cell?
      options:
        - The bacterium has no cell membrane
        - The bacterium has no membrane-bound nucleus
        - The bacterium has no ribosomes
        - The bacterium has no DNA
      steps: |
        Bacteria are prokaryotes, whose DNA lies free in the cytoplasm, while yeast is a eukaryote.
        Both have a membrane, ribosomes and DNA.
