gradeBand: J3
zh:
  name: 相似三角形
  idea: 两角分别相等的两个三角形相似。相似三角形的对应边成比例，面积比等于相似比的平方。
  example: 相似比是 $2:3$，周长比也是 $2:3$，面积比是 $4:9$。
  slip: 面积比不等于相似比；写比例式时对应边要对准。
  keywords: 相似三角形，相似比，相似，位似，成比例线段
en:
  name: Similar triangles
  idea: Triangles with two equal angles are similar. Their sides are in proportion, and their areas are in the square of that ratio.
  example: Sides in the ratio $2:3$ give perimeters in the ratio $2:3$ and areas in the ratio $4:9$.
  slip: Square the scale factor for areas, and pair each side with its matching side.
  keywords: similar triangles, similar figures, scale factor, similarity, enlargement

families:
  - id: parallel-segment-in-triangle
    given:
      ad: decimal 0.1..1000
      db: decimal 0.1..1000
      de: decimal 0.1..1000
    let:
      ab: ad + db
      bc: de * ab / ad
    check:
      - (bc - de) / de == db / ad
    bank:
      ad: 2..9
      db: 1..9
      de: 2..12
    bankFilter:
      - isInteger(bc)
      - bc <= 2 * ab
    zh:
      stem: 在 $\triangle ABC$ 中，点D、E分别在边AB、AC上，$DE\parallel BC$。若 $AD=<ad>$，$DB=<db>$，$DE=<de>$，求BC的长。
      steps: |
        因为 $DE\parallel BC$，同位角相等，所以 $\triangle ADE$ 与 $\triangle ABC$ 相似。
        与AD对应的是整条边AB：$AB=<ad>+<db>=<ab>$。
        由 $\frac{DE}{BC}=\frac{AD}{AB}$ 得 $BC=<de>\times<ab>\div<ad>=<bc|frac>$。
      answer: $<bc|frac>$
    en:
      stem: In $\triangle ABC$, D lies on AB and E lies on AC, with DE parallel to BC. If $AD=<ad>$, $DB=<db>$ and $DE=<de>$, find BC.
      steps: |
        The parallel lines make equal corresponding angles, so $\triangle ADE$ is similar to $\triangle ABC$.
        AD matches the whole side AB: $AB=<ad>+<db>=<ab>$.
        From $\frac{DE}{BC}=\frac{AD}{AB}$, $BC=<de>\times<ab>\div<ad>=<bc|frac>$.
      answer: $<bc|frac>$
