gradeBand: S1-S2
zh:
  name: DNA与基因的表达
  idea: DNA的两条链按A与T、G与C互补配对。基因先转录成mRNA，再以三个碱基为一个密码子翻译成蛋白质。
  example: 模板链上的TAC转录成mRNA上的AUG。
  slip: RNA中没有T，与A配对的是U。
  keywords: DNA复制，转录，翻译，密码子，碱基，mRNA，tRNA，双螺旋，噬菌体，遗传物质
en:
  name: DNA and gene expression
  idea: DNA's strands pair A with T and G with C. A gene is transcribed into mRNA, which is read three bases at a time to build a protein.
  example: TAC on the template strand is transcribed as AUG.
  slip: RNA has U in place of T.
  keywords: DNA replication, transcription, translation, codon, base pair, mRNA, double helix

questions:
  - id: base-percentages
    zh:
      stem: 某双链DNA分子中，腺嘌呤（A）占全部碱基的30%。鸟嘌呤（G）占多少？
      steps: |
        A与T配对，数量相等，共占60%。
        剩下的40%是G和C，两者也相等，各占20%。
      answer: 20%
    en:
      stem: In a double-stranded DNA molecule, 30% of the bases are adenine. What percentage are guanine?
      steps: |
        Adenine pairs with thymine, so together they make up 60%.
        The other 40% is shared equally by guanine and cytosine.
      answer: 20%

  - id: site-of-translation
    correct: C
    zh:
      stem: 以mRNA为模板合成蛋白质的场所是哪里？
      options:
        - 高尔基体
        - 溶酶体
        - 核糖体
        - 中心体
      steps: |
        以mRNA为模板合成蛋白质的过程叫翻译。
        核糖体沿mRNA移动，把tRNA运来的氨基酸依次连成肽链。
    en:
      stem: Where in a cell is mRNA read to build a protein?
      options:
        - In the Golgi apparatus
        - In a lysosome
        - At a ribosome
        - At a centrosome
      steps: |
        Building a protein from mRNA is translation.
        A ribosome moves along the mRNA and joins the amino acids that tRNA brings.
