gradeBand: P5
zh:
  name: 三角形、平行四边形和梯形的面积
  idea: 平行四边形的面积＝底×高；三角形的面积＝底×高÷2；梯形的面积＝（上底＋下底）×高÷2。
  example: 上底4厘米、下底6厘米、高5厘米的梯形，面积是 $(4+6)\times5\div2=25$（平方厘米）。
  slip: 高必须和所用的底垂直；求三角形和梯形的面积不要忘记除以2。
  keywords: 三角形的面积，梯形，平行四边形的面积，上底，下底，等底等高，组合图形，阴影部分
en:
  name: Area of triangles, parallelograms and trapezoids
  idea: A parallelogram's area is base times height, and a triangle's is half of that. A trapezoid's is half the sum of its parallel sides times its height.
  example: A trapezoid with parallel sides of 4 cm and 6 cm and a height of 5 cm covers $(4+6)\times5\div2=25$ square centimeters.
  slip: The height is at right angles to the base; it is not the slanted side.
  keywords: area of a triangle, area of the triangle, trapezoid, trapezium, base and height, shaded area, shaded region

families:
  - id: triangle-area
    given:
      base: decimal 0.1..10000
      height: decimal 0.1..10000
    let:
      area: base * height / 2
    check:
      - 2 * area / base == height
    bank:
      base: 6..32
      height: 4..21
    zh:
      stem: 一个三角形的底是<base>厘米，这条底上的高是<height>厘米。它的面积是多少平方厘米？
      steps: |
        两个完全一样的三角形能拼成一个平行四边形，所以三角形的面积＝底×高÷2。
        代入得 $<base>\times<height>\div2=<area>$（平方厘米）。
      answer: <area>平方厘米
    en:
      stem: A triangle has a base of <base> cm and a height of <height> cm. What is its area?
      steps: |
        Two copies of a triangle make a parallelogram, so its area is half of base times height.
        That is $<base>\times<height>\div2=<area>$.
      answer: <area> cm²

  - id: trapezoid-area
    given:
      a: decimal 0.1..10000
      b: decimal 0.1..10000
      height: decimal 0.1..10000
    let:
      area: (a + b) * height / 2
    require:
      - a != b
    check:
      - area - a * height / 2 == b * height / 2
    bank:
      a: 4..18
      b: 9..30
      height: 4..16
    bankFilter:
      - a < b
    zh:
      stem: 一块梯形菜地，上底是<a>米，下底是<b>米，高是<height>米。它的面积是多少平方米？
      steps: |
        两个完全一样的梯形能拼成一个平行四边形，它的底是 $<a>+<b>=<a+b>$（米）。
        梯形的面积是这个平行四边形的一半：$<a+b>\times<height>\div2=<area>$（平方米）。
      answer: <area>平方米
    en:
      stem: A trapezoid has parallel sides of <a> m and <b> m and a height of <height> m. What is its area?
      steps: |
        Two copies of the trapezoid make a parallelogram with a base of $<a>+<b>=<a+b>$ m.
        The trapezoid is half of it: $<a+b>\times<height>\div2=<area>$.
      answer: <area> m²
