gradeBand: J2
zh:
  name: 平行四边形与特殊的平行四边形
  idea: 平行四边形的对角线互相平分；矩形的对角线还相等，菱形的对角线还互相垂直，正方形兼有两者的性质。
  example: 菱形的对角线长6和8，面积是 $6\times8\div2=24$，边长是5。
  slip: 对角线相等的四边形不一定是矩形，前提是它是平行四边形。
  keywords: 平行四边形，矩形，菱形，对角线互相，中位线，四边形ABCD
en:
  name: Parallelograms and their special cases
  idea: A parallelogram's diagonals bisect each other. In a rectangle they are also equal, and in a rhombus they are also perpendicular.
  example: A rhombus with diagonals 6 and 8 has area $6\times8\div2=24$ and side 5.
  slip: Equal diagonals make a rectangle only if the shape is already a parallelogram.
  keywords: parallelogram, rhombus, quadrilateral, diagonals bisect, midsegment

families:
  - id: rhombus-from-diagonals
    given:
      p: integer 2..1000
      q: integer 2..1000
    let:
      area: p * q / 2
      square: (p / 2)^2 + (q / 2)^2
    check:
      - area == 4 * (p / 2 * q / 2 / 2)
      - 4 * square == p^2 + q^2
    bank:
      p: 2..24 by 2
      q: 4..32 by 2
    bankFilter:
      - p < q
      - square <= 225
    zh:
      stem: 菱形的两条对角线长分别是<p>和<q>，求它的面积和边长。
      steps: |
        菱形的对角线互相垂直平分，把它分成四个直角边为<p/2>和<q/2>的直角三角形。
        面积是对角线乘积的一半：$<p>\times<q>\div2=<area>$。
        边长是直角三角形的斜边，它的平方是 $<p/2>^2+<q/2>^2=<square>$，所以边长是 $<square|root>$。
      answer: 面积是 $<area>$，边长是 $<square|root>$
    en:
      stem: The diagonals of a rhombus have lengths <p> and <q>. Find its area and its side length.
      steps: |
        The diagonals bisect each other at right angles, making four right triangles with legs <p/2> and <q/2>.
        The area is half the product of the diagonals: $<p>\times<q>\div2=<area>$.
        A side is a hypotenuse. Its square is $<p/2>^2+<q/2>^2=<square>$, so it is $<square|root>$.
      answer: "Area: $<area>$; side: $<square|root>$"
