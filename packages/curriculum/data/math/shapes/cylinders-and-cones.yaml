gradeBand: P6
zh:
  name: 圆柱和圆锥
  idea: 圆柱的体积＝底面积×高；圆锥的体积是与它等底等高的圆柱的 $\frac{1}{3}$。
  example: 底面积12平方厘米、高5厘米的圆柱体积是60立方厘米，等底等高的圆锥是20立方厘米。
  slip: 求圆锥的体积不要漏乘 $\frac{1}{3}$。
  keywords: 圆柱，圆锥，底面半径，底面直径，侧面积，圆柱形，圆锥形
en:
  name: Cylinders and cones
  idea: A cylinder's volume is its base area times its height. A cone holds $\frac{1}{3}$ of the cylinder with the same base and height.
  example: A cylinder with a base of 12 cm² and a height of 5 cm holds 60 cm³; the matching cone holds 20 cm³.
  slip: Do not forget the $\frac{1}{3}$ for a cone.
  keywords: cylinder, cone, cylindrical, base radius, lateral area

families:
  - id: cylinder-volume
    given:
      r: decimal 0.1..1000
      h: decimal 0.1..1000
    let:
      base: 3.14 * r^2
      volume: base * h
    check:
      - volume == (2 * 3.14 * r * h) * r / 2
    bank:
      r: 2..10
      h: 4..25
    zh:
      stem: 一个圆柱的底面半径是<r>厘米，高是<h>厘米。它的体积是多少立方厘米？（π取3.14）
      steps: |
        底面是圆，先求底面积：$3.14\times<r>^2=<base>$（平方厘米）。
        圆柱的体积＝底面积×高：$<base>\times<h>=<volume>$（立方厘米）。
      answer: <volume>立方厘米
    en:
      stem: A cylinder has a base radius of <r> cm and a height of <h> cm. What is its volume? Use 3.14 for π.
      steps: |
        The base is a circle with an area of $3.14\times<r>^2=<base>$ cm².
        The volume is the base area times the height: $<base>\times<h>=<volume>$.
      answer: <volume> cm³

  - id: cone-volume
    given:
      d: decimal 0.1..1000
      h: decimal 0.1..1000
    let:
      r: d / 2
      base: 3.14 * r^2
      volume: base * h / 3
    check:
      - 12 * volume / h == 3.14 * d * d
    bank:
      d: 4..20 by 2
      h: 3..30 by 3
    zh:
      stem: 一个圆锥的底面直径是<d>厘米，高是<h>厘米。它的体积是多少立方厘米？（π取3.14）
      steps: |
        底面半径是 $<d>\div2=<r>$（厘米），底面积是 $3.14\times<r>^2=<base>$（平方厘米）。
        圆锥的体积是等底等高圆柱的三分之一：$<base>\times<h>\div3=<volume>$（立方厘米）。
      answer: <volume>立方厘米
    en:
      stem: A cone has a base diameter of <d> cm and a height of <h> cm. What is its volume? Use 3.14 for π.
      steps: |
        The radius is $<d>\div2=<r>$ cm, so the base area is $3.14\times<r>^2=<base>$ cm².
        A cone holds a third of the matching cylinder: $<base>\times<h>\div3=<volume>$.
      answer: <volume> cm³
