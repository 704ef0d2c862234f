gradeBand: S1-S3
zh:
  name: 有机化合物
  idea: 有机物的性质主要由官能团决定：碳碳双键能加成，羟基与羧基能发生酯化反应。
  example: 乙烯含有碳碳双键，能与溴加成而使溴水褪色，甲烷不能。
  slip: 分子式相同、结构不同的才是同分异构体，同一结构的不同画法不算。
  keywords: 有机物，同分异构体，官能团，加成反应，取代反应，酯化，乙烯，乙醇，苯，结构简式，烷烃
en:
  name: Organic compounds
  idea: "An organic compound's functional group decides its reactions: a double bond adds, and an alcohol with an acid forms an ester."
  example: Ethene has a double bond and decolorizes bromine water; methane does not.
  slip: Isomers must differ in structure. Bending the same chain on paper does not make a new one.
  keywords: organic, isomer, functional group, alkane, alkene, ester, addition reaction, hydrocarbon

questions:
  - id: isomers-of-pentane
    zh:
      stem: 分子式为 $\mathrm{C_5H_{12}}$ 的烷烃有几种同分异构体？
      steps: |
        按主链由长到短找。主链5个碳：正戊烷。
        主链4个碳，甲基只能连在第2个碳上：异戊烷。
        主链3个碳，两个甲基都连在中间的碳上：新戊烷。
      answer: 3种
    en:
      stem: How many structural isomers have the formula $\mathrm{C_5H_{12}}$?
      steps: |
        Work down from the longest chain. Five carbons in a row give pentane.
        A chain of four with one branch gives 2-methylbutane.
        A chain of three with two branches on the middle carbon gives 2,2-dimethylpropane.
      answer: "3"
