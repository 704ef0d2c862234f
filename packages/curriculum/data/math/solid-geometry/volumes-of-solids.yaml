gradeBand: S1-S2
zh:
  name: 空间几何体的表面积与体积
  idea: 柱体的体积是 $Sh$，锥体是 $\frac{1}{3}Sh$；球的体积是 $\frac{4}{3}\pi R^3$，表面积是 $4\pi R^2$。
  example: 棱长为2的正方体，外接球的直径是体对角线 $2\sqrt{3}$，表面积是 $12\pi$。
  slip: 锥体的高是顶点到底面的垂直距离，不是侧棱或斜高。
  keywords: 几何体，三视图，三棱锥，四棱锥，棱柱，外接球，球的表面积，球面上，四面体，立体图形，圆台，棱长
en:
  name: Surface areas and volumes of solids
  idea: A prism's volume is $Sh$ and a pyramid's is $\frac{1}{3}Sh$, for base area $S$. A sphere has volume $\frac{4}{3}\pi R^3$ and area $4\pi R^2$.
  example: The sphere around a cube of edge 2 has the diagonal $2\sqrt{3}$ as its diameter, so its area is $12\pi$.
  slip: A pyramid's height is perpendicular to its base; it is not a slanted edge.
  keywords: pyramid, prism, sphere, tetrahedron, circumscribed sphere, solid

families:
  - id: sphere-around-cuboid
    given:
      a: integer 1..1000
      b: integer 1..1000
      c: integer 1..1000
    let:
      square: a^2 + b^2 + c^2
    check:
      - square / 4 == (a / 2)^2 + (b / 2)^2 + (c / 2)^2
    bank:
      a: 2..9
      b: 2..7
      c: 1..6
    bankFilter:
      - a >= b
      - b >= c
    zh:
      stem: 长方体的长、宽、高分别是<a>，<b>，<c>，它的顶点都在同一个球面上。求这个球的表面积。
      steps: |
        球心是长方体的中心，体对角线就是球的直径：$(2R)^2=<a>^2+<b>^2+<c>^2=<square>$。
        球的表面积 $S=4\pi R^2=\pi(2R)^2=<square>\pi$。
      answer: $<square>\pi$
    en:
      stem: A cuboid has edges of lengths <a>, <b> and <c>, and all its vertices lie on a sphere. Find the surface area of the sphere.
      steps: |
        The cuboid's space diagonal is a diameter of the sphere: $(2R)^2=<a>^2+<b>^2+<c>^2=<square>$.
        The surface area is $4\pi R^2=\pi(2R)^2=<square>\pi$.
      answer: $<square>\pi$
