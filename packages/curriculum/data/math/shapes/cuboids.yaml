gradeBand: P5-P6
zh:
  name: 长方体和正方体
  idea: 长方体的体积＝长×宽×高；表面积是三对相同的面的面积之和。
  example: 长5、宽4、高3的长方体，体积是60，表面积是 $(20+15+12)\times2=94$。
  slip: 无盖的鱼缸、水池只有5个面，求用料时要少算一个面。
  keywords: 长方体，正方体，棱长，表面积，容积，立方厘米，立方分米，小正方体
en:
  name: Cuboids and cubes
  idea: A cuboid's volume is length times width times height. Its surface is three pairs of equal rectangles.
  example: A 5 by 4 by 3 cuboid has a volume of 60 and a surface area of $(20+15+12)\times2=94$.
  slip: An open tank has only five faces.
  keywords: cuboid, cube, cubes, rectangular prism, surface area, volume, cubic feet, cubic inches, edges

families:
  - id: cuboid-volume-and-surface
    given:
      a: decimal 0.1..1000
      b: decimal 0.1..1000
      h: decimal 0.1..1000
    let:
      volume: a * b * h
      surface: 2 * (a * b + a * h + b * h)
    check:
      - volume / h == a * b
      - surface == (a + b + h)^2 - a^2 - b^2 - h^2
    bank:
      a: 6..20
      b: 3..12
      h: 2..10
    bankFilter:
      - a > b
    zh:
      stem: 一个长方体长<a>厘米，宽<b>厘米，高<h>厘米。求它的表面积和体积。
      steps: |
        相对的面完全相同，先求三个不同的面：$<a>\times<b>+<a>\times<h>+<b>\times<h>=<surface/2>$（平方厘米）。
        表面积是它的2倍：$<surface/2>\times2=<surface>$（平方厘米）。
        体积＝长×宽×高：$<a>\times<b>\times<h>=<volume>$（立方厘米）。
      answer: 表面积<surface>平方厘米，体积<volume>立方厘米
    en:
      stem: A cuboid is <a> cm long, <b> cm wide and <h> cm high. Find its surface area and its volume.
      steps: |
        Opposite faces match, so add one of each pair: $<a>\times<b>+<a>\times<h>+<b>\times<h>=<surface/2>$.
        Double that for all six faces: $<surface/2>\times2=<surface>$.
        The volume is length times width times height: $<a>\times<b>\times<h>=<volume>$.
      answer: "Surface area: <surface> cm²; volume: <volume> cm³"
