gradeBand: S1
zh:
  name: 平面向量
  idea: 向量按坐标分别相加减。数量积 $\vec a\cdot\vec b=x_1x_2+y_1y_2$；两个非零向量垂直，当且仅当数量积为0。
  example: $(1,2)$ 与 $(4,-2)$ 的数量积是 $4-4=0$，所以它们垂直。
  slip: 垂直的条件是 $x_1x_2+y_1y_2=0$，平行的条件是 $x_1y_2-x_2y_1=0$，不要混淆。
  keywords: 向量，平面向量，数量积，单位向量，共线，\overrightarrow，\vec
en:
  name: Vectors in the plane
  idea: Add vectors component by component. The dot product is $x_1x_2+y_1y_2$, and it is zero for perpendicular vectors.
  example: $(1,2)$ and $(4,-2)$ have dot product $4-4=0$, so they are perpendicular.
  slip: Do not confuse the test for perpendicular vectors with the one for parallel vectors, $x_1y_2-x_2y_1=0$.
  keywords: vector, vectors, dot product, scalar product, magnitude, collinear

families:
  - id: perpendicular-vectors
    given:
      p: integer -1000..1000
      q: integer -1000..1000
      r: integer -1000..1000
    let:
      m: "-q * r / p"
    require:
      - isNonZero(q, r)
    check:
      - (p - m)^2 + (q - r)^2 == p^2 + q^2 + m^2 + r^2
    bank:
      p: "-4..6"
      q: "-6..6"
      r: "-6..8"
    bankFilter:
      - isInteger(m)
    zh:
      stem: 已知向量 $a=(<p>,<q>)$，$b=(m,<r>)$，且 $a$ 与 $b$ 垂直，求 $m$ 的值。
      steps: |
        两个向量垂直，数量积为0，即对应坐标的乘积之和为0。
        所以 $<p|lead m><q*r|term>=0$，解得 $m=<m|frac>$。
      answer: $m=<m|frac>$
    en:
      stem: The vectors $a=(<p>,<q>)$ and $b=(m,<r>)$ are perpendicular. Find the value of $m$.
      steps: |
        Perpendicular vectors have a dot product of zero.
        So $<p|lead m><q*r|term>=0$, which gives $m=<m|frac>$.
      answer: $m=<m|frac>$
