gradeBand: J1-S1
zh:
  name: 细胞的分裂与分化
  idea: 有丝分裂产生染色体数目不变的体细胞；减数分裂产生染色体数目减半的生殖细胞。分化是基因选择性表达的结果。
  example: 人的体细胞有46条染色体，精子和卵细胞各有23条。
  slip: 细胞分化后形态和功能变了，遗传物质一般并没有变。
  keywords: 有丝分裂，减数分裂，细胞周期，细胞分化，同源染色体，染色单体，细胞凋亡，癌细胞，全能性
en:
  name: Cell division and differentiation
  idea: Mitosis makes body cells with the full set of chromosomes, and meiosis makes sex cells with half. Cells specialize by using different genes.
  example: A human body cell has 46 chromosomes, and a sperm or egg has 23.
  slip: Specialized cells keep the same genes; they only switch on different ones.
  keywords: mitosis, meiosis, cell cycle, differentiation, stem cell, chromatid

questions:
  - id: chromosomes-after-division
    zh:
      stem: 果蝇的体细胞有8条染色体。它经有丝分裂产生的子细胞和经减数分裂产生的精子，各有几条染色体？
      steps: |
        有丝分裂中染色体复制一次、细胞分裂一次，数目不变。
        减数分裂中染色体复制一次、细胞连续分裂两次，数目减半。
      answer: 子细胞8条，精子4条
    en:
      stem: A fruit fly's body cells have 8 chromosomes. How many are in a cell made by mitosis, and how many in a sperm?
      steps: |
        In mitosis the chromosomes are copied once and the cell divides once, so the number is kept.
        In meiosis they are copied once but the cell divides twice, so the number halves.
      answer: 8 after mitosis and 4 in a sperm

  - id: why-cells-differ
    correct: A
    zh:
      stem: 同一个人的神经细胞和肌细胞形态、功能不同，根本原因是什么？
      options:
        - 表达的基因不同
        - 含有的基因不同
        - 染色体数目不同
        - 来自不同的受精卵
      steps: |
        它们都由同一个受精卵经有丝分裂产生，含有相同的基因。
        不同细胞中基因选择性表达，合成了不同的蛋白质。
    en:
      stem: Why do one person's nerve cells and muscle cells look and work so differently?
      options:
        - They express different genes
        - They contain different genes
        - They have different chromosome numbers
        - They come from different fertilized eggs
      steps: |
        Both descend by mitosis from one fertilized egg, so their genes are the same.
        Each switches on a different set of genes and makes different proteins.
