gradeBand: J2-S3
zh:
  name: 微生物与生物技术
  idea: 发酵利用微生物的代谢生产食品和药物；基因工程用限制酶和DNA连接酶把目的基因接到载体上，再导入受体细胞。
  example: 把人的胰岛素基因导入大肠杆菌，可以用发酵罐生产胰岛素。
  slip: 消毒只杀死部分微生物，灭菌才能杀死包括芽孢在内的全部微生物。
  keywords: 基因工程，限制酶，质粒，PCR，培养基，发酵，灭菌，菌落，组织培养，单克隆抗体，胚胎移植
en:
  name: Microbes and biotechnology
  idea: Fermentation puts microbes to work. Genetic engineering cuts out a gene, joins it to a vector and moves it into another cell.
  example: Bacteria that carry the human insulin gene make insulin in fermenters.
  slip: Disinfecting kills most microbes; only sterilizing also kills their spores.
  keywords: genetic engineering, restriction enzyme, plasmid, PCR, fermentation, culture medium, cloning

questions:
  - id: why-seal-yogurt
    zh:
      stem: 制作酸奶时，为什么要把容器密封？
      steps: |
        酸奶是乳酸菌把牛奶中的糖转化成乳酸制成的。
        乳酸菌在无氧条件下发酵得好，密封还能防止杂菌进入。
      answer: 为乳酸菌发酵创造无氧环境，并防止杂菌污染
    en:
      stem: Why is the container kept closed when making yogurt?
      steps: |
        Lactic acid bacteria turn the milk's sugar into acid, and they do so best without oxygen.
        A lid also keeps out other microbes that would spoil the milk.
      answer: To keep out oxygen and unwanted microbes

  - id: enzyme-that-joins-dna
    correct: B
    zh:
      stem: 基因工程中，把目的基因与切开的质粒连接起来的是哪种酶？
      options:
        - 限制酶
        - DNA连接酶
        - 解旋酶
        - RNA聚合酶
      steps: |
        限制酶在特定的序列处切开DNA，相当于“剪刀”。
        DNA连接酶把两个片段之间的缺口连上，相当于“针线”。
    en:
      stem: In genetic engineering, which enzyme joins a gene to a cut plasmid?
      options:
        - A restriction enzyme
        - DNA ligase
        - Helicase
        - RNA polymerase
      steps: |
        A restriction enzyme cuts DNA at a particular sequence.
        Ligase seals the backbone between the two pieces.
