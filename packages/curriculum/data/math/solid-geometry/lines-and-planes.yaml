gradeBand: S1-S2
zh:
  name: 空间中的平行、垂直与角
  idea: 一条直线垂直于平面内两条相交直线，就垂直于这个平面。求空间角可以平移成平面角，或建立坐标系用向量计算。
  example: 正方体的侧棱垂直于底面上两条相交的棱，所以垂直于底面内的每一条直线。
  slip: 判定线面垂直时，平面内的两条直线必须相交；异面直线所成的角不超过 $90^\circ$。
  keywords: 异面直线，二面角，线面垂直，线面平行，面面垂直，法向量，空间向量，所成角，空间中的角与距离，平面ABC
en:
  name: Lines and planes in space
  idea: A line perpendicular to two intersecting lines of a plane is perpendicular to the plane. To find an angle in space, slide a line parallel to itself or use vectors.
  example: A cube's vertical edge is perpendicular to two edges of the base, and so to every line in the base.
  slip: The two lines in the plane must intersect, and an angle between lines is at most $90^\circ$.
  keywords: skew lines, dihedral angle, normal vector, perpendicular to the plane, parallel to the plane

questions:
  - id: angle-between-face-diagonals
    zh:
      stem: 在正方体 $ABCD-A_1B_1C_1D_1$ 中，求异面直线 $A_1B$ 与 $AD_1$ 所成的角。
      steps: |
        因为 $BC_1$ 平行于 $AD_1$，所求的角等于 $A_1B$ 与 $BC_1$ 的夹角。
        $A_1B$、$BC_1$、$A_1C_1$ 都是面对角线，长度相等，围成等边三角形。
      answer: $60^\circ$
    en:
      stem: In the cube $ABCD-A_1B_1C_1D_1$, find the angle between the skew lines $A_1B$ and $AD_1$.
      steps: |
        $BC_1$ is parallel to $AD_1$, so the angle equals the one between $A_1B$ and $BC_1$.
        $A_1B$, $BC_1$ and $A_1C_1$ are all face diagonals, so they form an equilateral triangle.
      answer: $60^\circ$
