gradeBand: S2
zh:
  name: 线性规划
  idea: 画出约束条件表示的可行域。可行域是封闭多边形时，线性目标函数的最值一定能在顶点处取得。
  example: 可行域的顶点是 $(0,0)$、$(2,0)$、$(0,3)$，则 $z=x+y$ 的最大值是3。
  slip: 目标函数中 $y$ 的系数为负时，直线的截距越大，$z$ 反而越小。
  keywords: 线性规划，约束条件，可行域，目标函数，平面区域，最优解
en:
  name: Linear programming
  idea: Draw the region that the constraints allow. On a closed polygon, a linear objective reaches its extremes at corners.
  example: With corners $(0,0)$, $(2,0)$ and $(0,3)$, the greatest value of $z=x+y$ is 3.
  slip: A point where two boundary lines cross counts only if it meets every constraint.
  keywords: linear programming, constraints, feasible region, objective function

questions:
  - id: maximize-on-a-triangle
    zh:
      stem: 若 $x$、$y$ 满足约束条件 $x+y\le4$，$y\le x$，$y\ge0$，求 $z=x+2y$ 的最大值。
      steps: |
        可行域是以 $(0,0)$、$(4,0)$、$(2,2)$ 为顶点的三角形。
        最值在顶点处取得，三个顶点处 $z$ 分别是0、4、6。
      answer: "6"
    en:
      stem: If $x+y\le4$, $y\le x$ and $y\ge0$, find the maximum value of $z=x+2y$.
      steps: |
        The feasible region is the triangle with corners $(0,0)$, $(4,0)$ and $(2,2)$.
        The maximum is at a corner, and the corners give $z$ the values 0, 4 and 6.
      answer: "6"
