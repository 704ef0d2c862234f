gradeBand: J3-S1
zh:
  name: 二次函数
  idea: 二次函数配方成 $y=a(x-h)^2+k$ 后，顶点是 $(h,k)$，对称轴是直线 $x=h$；$a>0$ 时开口向上。
  example: $y=x^2-4x+1=(x-2)^2-3$，当 $x=2$ 时取最小值 $-3$。
  slip: $y=(x+2)^2$ 的顶点横坐标是 $-2$；自变量有范围时，最值不一定在顶点取得。
  keywords: 二次函数，顶点坐标，顶点式，开口向，对称轴为，抛物线y
en:
  name: Quadratic functions
  idea: In the form $y=a(x-h)^2+k$, the vertex is $(h,k)$ and the axis is $x=h$. The graph opens upward when $a>0$.
  example: $y=x^2-4x+1=(x-2)^2-3$ has its minimum, $-3$, at $x=2$.
  slip: The vertex of $y=(x+2)^2$ is at $x=-2$. On a limited interval, the extreme value may be at an end.
  keywords: quadratic function, vertex, axis of symmetry, vertex form, turning point

families:
  - id: vertex-by-completing-square
    given:
      b: integer -1000..1000
      c: integer -1000..1000
    let:
      h: "-b / 2"
      k: c - h^2
    require:
      - isNonZero(b, c)
    check:
      - all(x, 0, 2, (x - h)^2 + k == x^2 + b * x + c)
    bank:
      b: "-12..12 by 2"
      c: "-9..15"
    zh:
      stem: 求二次函数 $y=x^2<b|term x><c|term>$ 图象的顶点坐标。
      steps: |
        配方：加上再减去一次项系数一半的平方，$y=(x^2<b|term x>+<h^2>)-<h^2><c|term>$。
        写成顶点式 $y=(x<-h|term>)^2<k|term>$。当 $x=<h>$ 时平方项为0，$y=<k>$。
      answer: $(<h>,<k>)$
    en:
      stem: Find the vertex of the graph of $y=x^2<b|term x><c|term>$.
      steps: |
        Add and subtract the square of half the $x$ coefficient: $y=(x^2<b|term x>+<h^2>)-<h^2><c|term>$.
        So $y=(x<-h|term>)^2<k|term>$. The square is zero at $x=<h>$, where $y=<k>$.
      answer: $(<h>,<k>)$
