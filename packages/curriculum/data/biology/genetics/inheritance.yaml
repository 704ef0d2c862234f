gradeBand: J2-S2
zh:
  name: 遗传的基本规律
  idea: 成对的基因在形成配子时彼此分离，受精时随机结合。只有两个基因都是隐性时，才表现隐性性状。
  example: Aa与Aa杂交，后代AA、Aa、aa之比是 $1:2:1$，显性与隐性之比是 $3:1$。
  slip: $3:1$ 是概率，不表示每4个后代中一定有1个隐性个体。
  keywords: 基因型，表现型，显性，隐性，杂交，自交，分离定律，自由组合，伴性遗传，等位基因，纯合
en:
  name: Inheritance
  idea: Each parent passes on one allele of each pair at random. A recessive trait shows only when both alleles are recessive.
  example: Crossing Aa with Aa gives AA, Aa and aa in the ratio $1:2:1$, so 3 in 4 show the dominant trait.
  slip: The ratio is a probability; four offspring need not include exactly one recessive.
  keywords: genotype, phenotype, dominant, recessive, allele, Punnett square, sex-linked, heterozygous

questions:
  - id: carrier-parents
    zh:
      stem: 一对肤色正常的夫妇生了一个患白化病（常染色体隐性遗传）的孩子。他们再生一个孩子，患白化病的概率是多少？
      steps: |
        患病孩子的基因型是aa，两个a分别来自父母，所以父母都是Aa。
        每次生育互不影响，双方都传递a的概率是 $\frac{1}{2}\times\frac{1}{2}=\frac{1}{4}$。
      answer: $\frac{1}{4}$
    en:
      stem: Two unaffected parents have a child with albinism, an autosomal recessive condition. What is the probability that their next child has it?
      steps: |
        The child is aa and received one a from each parent, so both parents are Aa.
        Each birth is independent, and both pass on a with probability $\frac{1}{2}\times\frac{1}{2}=\frac{1}{4}$.
      answer: $\frac{1}{4}$

  - id: color-blind-boy
    correct: C
    zh:
      stem: 红绿色盲是伴X染色体隐性遗传病。一个色盲男孩的致病基因来自谁？
      options:
        - 父亲
        - 父母各提供一个
        - 母亲
        - 祖父
      steps: |
        男孩的性染色体是XY，Y来自父亲，X只能来自母亲。
        色盲基因位于X染色体上，所以来自母亲。
    en:
      stem: Red-green color blindness is X-linked and recessive. From whom does a color-blind boy inherit the allele?
      options:
        - His father
        - Both parents
        - His mother
        - His father's father
      steps: |
        A boy is XY. His Y comes from his father, so his X comes from his mother.
        The allele lies on the X chromosome.
