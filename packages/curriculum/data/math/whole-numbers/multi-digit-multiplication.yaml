gradeBand: P3-P4
zh:
  name: 多位数乘法
  idea: 把一个乘数拆成整十数和一位数，分别去乘另一个乘数，再把两个积相加。
  example: $24\times13=24\times10+24\times3=240+72=312$。
  slip: 用十位上的数去乘，得到的是几个十，竖式中积的末位要和十位对齐。
  keywords: 笔算乘法，整数乘法，两位数乘，三位数乘，乘积，乘数，积的末尾，积的变化，整数乘除
en:
  name: Multiplying larger numbers
  idea: Split one factor into tens and ones, multiply by each part, and add the two products.
  example: $24\times13=24\times10+24\times3=240+72=312$.
  slip: The tens digit stands for tens, so its partial product must be shifted one place to the left.
  keywords: long multiplication, multiplication of whole numbers, product, multiplied by, multiply, partial product

families:
  - id: boxes-times-contents
    given:
      boxes: integer 11..99
      each: integer 2..999
    let:
      ones: boxes % 10
      tens: boxes - ones
      total: each * tens + each * ones
    require:
      - ones > 0
    check:
      - total / boxes == each
    bank:
      boxes: 12..48
      each: [12, 15, 16, 18, 24, 25, 32, 36, 45, 48]
    zh:
      stem: 学校买来<boxes>箱图书，每箱<each>本。学校一共买来多少本图书？
      steps: |
        求<boxes>个<each>是多少，用乘法。把<boxes>分成<tens>和<ones>来算。
        先算<ones>箱：$<each>\times<ones>=<each*ones>$（本）。
        再算<tens>箱：$<each>\times<tens>=<each*tens>$（本）。
        把两部分相加：$<each*ones>+<each*tens>=<total>$（本）。
      answer: <total>本
    en:
      stem: A school buys <boxes> boxes of books. Each box holds <each> books. How many books does the school buy altogether?
      steps: |
        There are <boxes> equal groups of <each>, so multiply. Split <boxes> into <tens> and <ones>.
        First count the books in <ones> box[es]: $<each>\times<ones>=<each*ones>$.
        Then count the books in <tens> boxes: $<each>\times<tens>=<each*tens>$.
        Add the two parts: $<each*ones>+<each*tens>=<total>$.
      answer: <total> books
