gradeBand: P4-J2
zh:
  name: 三角形的边与角
  idea: 三角形的内角和是 $180^\circ$，任意两边之和大于第三边；等腰三角形的两个底角相等。
  example: 等腰三角形的顶角是 $40^\circ$，每个底角是 $(180-40)\div2=70$（度）。
  slip: 等腰三角形没有指明腰和底时要分类讨论，并检验三边能否围成三角形。
  keywords: 三角形基础，三角形内角和，三边关系，第三边，等腰三角形，顶角，底角，三角形的外角，三边长，等边三角形
en:
  name: Sides and angles of triangles
  idea: A triangle's angles add up to $180^\circ$, and any two sides together are longer than the third. An isosceles triangle has equal base angles.
  example: With an apex angle of $40^\circ$, each base angle is $(180-40)\div2=70$ degrees.
  slip: If you are not told which sides are equal, try each case and check that it makes a triangle.
  keywords: triangle, isosceles, equilateral, angle sum, triangle inequality, third side

families:
  - id: third-angle
    gradeBand: P4
    given:
      a: decimal 1..178
      b: decimal 1..178
    let:
      c: 180 - a - b
    require:
      - c > 0
    check:
      - a + b + c == 180
    bank:
      a: 25..85
      b: 30..110 by 5
    bankFilter:
      - c >= 15
    zh:
      stem: 一个三角形的两个内角分别是 $<a>^\circ$ 和 $<b>^\circ$，第三个内角是多少度？
      steps: |
        已知的两个角一共是 $<a>+<b>=<a+b>$（度）。
        三角形的内角和是180度，所以第三个角是 $180-<a+b>=<c>$（度）。
      answer: $<c>^\circ$
    en:
      stem: Two angles of a triangle are $<a>^\circ$ and $<b>^\circ$. What is the third angle?
      steps: |
        The two known angles make $<a>+<b>=<a+b>$ degrees.
        All three add up to 180 degrees, so the third is $180-<a+b>=<c>$.
      answer: $<c>^\circ$

  - id: isosceles-perimeter
    gradeBand: J2
    given:
      a: decimal 0.1..1000
      b: decimal 0.1..1000
    let:
      short: min(a, b)
      long: max(a, b)
      perimeter: 2 * long + short
    require:
      - 2 * short <= long
    check:
      - perimeter - a - b == a || perimeter - a - b == b
      - perimeter > 2 * max(a, b)
    bank:
      a: 2..9
      b: 5..22
    zh:
      stem: 等腰三角形的两边长分别是<a>厘米和<b>厘米，求它的周长。
      steps: |
        若腰长为<short>厘米，两腰之和是<2*short>厘米，不大于第三边<long>厘米，围不成三角形。
        所以腰长是<long>厘米，周长是 $<long>+<long>+<short>=<perimeter>$（厘米）。
      answer: <perimeter>厘米
    en:
      stem: Two sides of an isosceles triangle are <a> cm and <b> cm long. Find its perimeter.
      steps: |
        Equal sides of <short> cm would total <2*short> cm, which does not exceed the third side of <long> cm, so they make no triangle.
        The equal sides are therefore <long> cm long: $<long>+<long>+<short>=<perimeter>$.
      answer: <perimeter> cm
