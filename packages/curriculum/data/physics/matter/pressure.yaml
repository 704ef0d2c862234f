gradeBand: J2
zh:
  name: 压强
  idea: 压强是单位面积上的压力：$p=\frac{F}{S}$。液体的压强 $p=\rho gh$，只与液体的密度和深度有关。
  example: 100 N的压力作用在0.02 m²的面积上，压强是5000 Pa。
  slip: 面积要化成平方米；深度要从液面向下量。
  keywords: 压强，受力面积，液体压强，大气压，连通器，压力
en:
  name: Pressure
  idea: Pressure is force per unit area, $p=\frac{F}{A}$. In a liquid it is $p=\rho gh$, whatever the container's shape.
  example: A force of 100 N on 0.02 m² makes a pressure of 5000 Pa.
  slip: Convert the area to square meters, and measure depth down from the surface.
  keywords: pressure, pascal, contact area, atmospheric pressure, depth of liquid

families:
  - id: pressure-on-table
    given:
      force: decimal 0.1..1000000
      area: decimal 0.1..100000
    let:
      p: force / (area / 10000)
    check:
      - p * area == force * 10000
    bank:
      force: 12..120 by 6
      area: [20, 25, 40, 50, 100, 150, 200]
    zh:
      stem: 重<force> N的物体静止在水平桌面上，与桌面的接触面积是<area> cm²。求它对桌面的压强。
      steps: |
        桌面水平，压力的大小等于重力，是<force> N。
        把面积化成平方米：<area> cm²＝<area/10000> m²。
        压强 $p=\frac{F}{S}=\frac{<force>}{<area/10000>}=<p>$ Pa。
      answer: <p> Pa
    en:
      stem: A block weighing <force> N rests on a level table with a contact area of <area> cm². Find the pressure on the table.
      steps: |
        On a level table, the force equals the weight, <force> N.
        A pascal is a newton per square meter, so convert: <area> cm² is <area/10000> m².
        The pressure is $p=\frac{F}{A}=\frac{<force>}{<area/10000>}=<p>$ Pa.
      answer: <p> Pa

  - id: water-pressure
    given:
      depth: decimal 1..10000
      height: decimal 1..10000
    let:
      h: (depth - height) / 100
      p: 1000 * 10 * h
    require:
      - h > 0
    check:
      - p / 100 + height == depth
    bank:
      depth: 20..90 by 5
      height: 4..18 by 2
    zh:
      stem: 容器中水深<depth> cm，A点距容器底<height> cm。求水在A点产生的压强。（水的密度为1000 kg/m³，g取10 N/kg）
      steps: |
        深度从水面向下量：$<depth>-<height>=<depth-height>$ cm，即<h> m。
        压强 $p=\rho gh=1000\times10\times<h>=<p>$ Pa。
      answer: <p> Pa
    en:
      stem: A tank holds water <depth> cm deep. Find the pressure due to the water at a point <height> cm above the bottom. Take the density of water as 1000 kg/m³ and g as 10 N/kg.
      steps: |
        Depth is measured from the surface: $<depth>-<height>=<depth-height>$ cm, or <h> m.
        The pressure is $p=\rho gh=1000\times10\times<h>=<p>$ Pa.
      answer: <p> Pa
