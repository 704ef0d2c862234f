gradeBand: P4-J3
zh:
  name: 轴对称、平移与旋转
  idea: 平移、旋转和轴对称都不改变图形的形状和大小。沿直线对折能重合的是轴对称图形，绕一点转 $180^\circ$ 能重合的是中心对称图形。
  example: 长方形有2条对称轴，也是中心对称图形。
  slip: 一般的平行四边形是中心对称图形，却不是轴对称图形。
  keywords: 轴对称，中心对称，对称图形，旋转，平移，折叠，镜子
en:
  name: Symmetry and transformations
  idea: Translations, rotations and reflections keep shape and size. A figure has line symmetry if it folds onto itself, and point symmetry if a half turn leaves it unchanged.
  example: A rectangle has 2 lines of symmetry and also has point symmetry.
  slip: A general parallelogram has point symmetry but no line of symmetry.
  keywords: line of symmetry, symmetry, reflection, rotation, translation, folded, mirror

questions:
  - id: both-kinds-of-symmetry
    correct: D
    zh:
      stem: 下列图形中，一定既是轴对称图形又是中心对称图形的是哪一个？
      options:
        - 等边三角形
        - 平行四边形
        - 正五边形
        - 菱形
      steps: |
        菱形沿对角线对折能重合，绕对角线的交点旋转180度也能重合。
        等边三角形和正五边形只是轴对称图形；一般的平行四边形只是中心对称图形。
    en:
      stem: Which shape always has both line symmetry and point symmetry?
      options:
        - An equilateral triangle
        - A parallelogram
        - A regular pentagon
        - A rhombus
      steps: |
        A rhombus folds onto itself along either diagonal, and a half turn about its center leaves it unchanged.
        The triangle and the pentagon have only line symmetry; a general parallelogram has only point symmetry.
