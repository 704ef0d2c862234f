gradeBand: S1
zh:
  name: 组成细胞的分子
  idea: 蛋白质由氨基酸组成，承担多种生命活动；核酸由核苷酸组成，携带遗传信息；糖类是主要的能源物质。
  example: 10个氨基酸连成一条肽链，形成9个肽键，脱去9分子水。
  slip: 高温使蛋白质变性，破坏的是空间结构，肽键一般没有断裂。
  keywords: 氨基酸，肽键，蛋白质的结构，核酸，糖类，脂质，无机盐，斐林试剂，双缩脲，脱水缩合
en:
  name: Molecules of life
  idea: Proteins are chains of amino acids and do most of a cell's work. Nucleic acids carry information, and carbohydrates supply energy.
  example: Joining 10 amino acids into one chain makes 9 peptide bonds and releases 9 water molecules.
  slip: Heat denatures a protein by unfolding it, not by breaking it into amino acids.
  keywords: amino acid, peptide bond, protein, nucleic acid, carbohydrate, lipid

questions:
  - id: peptide-bonds-in-insulin
    zh:
      stem: 胰岛素由51个氨基酸组成，含2条肽链。它含有多少个肽键？
      steps: |
        每条肽链中，肽键数比氨基酸数少1。
        有2条肽链，肽键数是 $51-2=49$。
      answer: 49个
    en:
      stem: Insulin has 51 amino acids in 2 chains. How many peptide bonds does it contain?
      steps: |
        Each chain has one peptide bond fewer than it has amino acids.
        With 2 chains there are $51-2=49$.
      answer: "49"

  - id: starch-building-block
    correct: C
    zh:
      stem: 淀粉、糖原和纤维素的基本组成单位都是什么？
      options:
        - 氨基酸
        - 核苷酸
        - 葡萄糖
        - 脂肪酸
      steps: |
        三者都是多糖，由许多葡萄糖分子连接而成，只是连接方式不同。
        氨基酸组成蛋白质，核苷酸组成核酸。
    en:
      stem: Starch, glycogen and cellulose are all built from which unit?
      options:
        - Amino acids
        - Nucleotides
        - Glucose
        - Fatty acids
      steps: |
        All three are polysaccharides: long chains of glucose, linked in different ways.
        Amino acids build proteins, and nucleotides build nucleic acids.
