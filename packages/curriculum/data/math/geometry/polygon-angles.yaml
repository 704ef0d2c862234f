gradeBand: J2
zh:
  name: 多边形的内角和与外角和
  idea: $n$ 边形可以分成 $(n-2)$ 个三角形，内角和是 $(n-2)\times180^\circ$；凸多边形的外角和总是 $360^\circ$。
  example: 六边形的内角和是 $(6-2)\times180=720$（度）。
  slip: 外角和不随边数增加而变化。
  keywords: 多边形，内角和，外角和，正多边形，边形，对角线的条数
en:
  name: Angles of polygons
  idea: A polygon with $n$ sides splits into $n-2$ triangles, so its angles total $(n-2)\times180^\circ$. A convex polygon's exterior angles total $360^\circ$.
  example: A hexagon's angles add up to $(6-2)\times180=720$ degrees.
  slip: The sum of the exterior angles does not grow with the number of sides.
  keywords: polygon, interior angles, exterior angle, regular polygon, hexagon, pentagon, diagonals

families:
  - id: sides-from-angle-sum
    given:
      total: integer 180..100000
    let:
      n: total / 180 + 2
    require:
      - isInteger(n)
    check:
      - 180 * n - 360 == total
    bank:
      total: 360..3240 by 180
    zh:
      stem: 一个多边形的内角和是 $<total>^\circ$，它有多少条边？
      steps: |
        设它有 $n$ 条边，由内角和公式得 $(n-2)\times180=<total>$。
        所以 $n-2=<n-2>$，$n=<n>$。
      answer: <n>条
    en:
      stem: The interior angles of a polygon add up to $<total>^\circ$. How many sides does it have?
      steps: |
        With $n$ sides, the angle sum gives $(n-2)\times180=<total>$.
        So $n-2=<n-2>$ and $n=<n>$.
      answer: <n> sides
