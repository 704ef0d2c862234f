gradeBand: S2
zh:
  name: 静电场
  idea: 电场强度 $E=\frac{F}{q}$ 由电场本身决定。沿电场线方向电势降低，电场力做正功时电势能减小。
  example: 相距0.02 m的平行板间电压为100 V，场强是5000 V/m。
  slip: 场强为零的地方电势不一定为零；负电荷在电势高处电势能反而小。
  keywords: 电场强度，电势，电势能，点电荷，库仑，电容器，电场线，匀强电场，等势面，电场
en:
  name: Electric fields
  idea: Field strength is force per unit charge, $E=\frac{F}{q}$. The potential falls along a field line.
  example: Plates 0.02 m apart with 100 V between them make a field of 5000 V/m.
  slip: A zero field does not mean a zero potential.
  keywords: electric field, electric potential, point charge, Coulomb's law, capacitor, field lines

questions:
  - id: coulomb-force-scaling
    zh:
      stem: 真空中两个点电荷之间的静电力为 $F$。把其中一个的电荷量变为2倍，距离也变为2倍，静电力变为多少？
      steps: |
        由库仑定律 $F=k\frac{q_1q_2}{r^2}$，力与电荷量的乘积成正比，与距离的平方成反比。
        分子变为2倍，分母变为4倍，力变为原来的一半。
      answer: $\frac{F}{2}$
    en:
      stem: Two point charges exert a force $F$ on each other. One charge is doubled, and so is the distance between them. What is the new force?
      steps: |
        By Coulomb's law, $F=k\frac{q_1q_2}{r^2}$.
        The numerator doubles and the denominator becomes 4 times as large, so the force halves.
      answer: $\frac{F}{2}$
