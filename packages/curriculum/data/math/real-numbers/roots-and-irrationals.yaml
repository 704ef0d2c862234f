gradeBand: J1-J2
zh:
  name: 平方根、立方根与实数
  idea: 正数有两个互为相反数的平方根，其中正的叫算术平方根；任何实数都只有一个立方根。无限不循环小数是无理数。
  example: 9的平方根是 $\pm3$，$\sqrt{9}=3$，$\sqrt[3]{-8}=-2$。
  slip: 带根号的数不一定是无理数，如 $\sqrt{4}=2$。
  keywords: 平方根，算术平方根，立方根，无理数，实数的，无限不循环
en:
  name: Roots and real numbers
  idea: A positive number has two square roots, and the radical sign means the positive one. An irrational number's decimal never ends or repeats.
  example: The square roots of 9 are $\pm3$, but $\sqrt{9}=3$. Also $\sqrt[3]{-8}=-2$.
  slip: 'A root sign does not make a number irrational: $\sqrt{4}=2$.'
  keywords: square root, cube root, irrational, real number, principal root

questions:
  - id: square-roots-of-a-root
    zh:
      stem: $\sqrt{81}$ 的平方根是多少？
      steps: |
        先求出 $\sqrt{81}=9$，题目问的其实是9的平方根。
        3和 $-3$ 的平方都是9，所以平方根有两个。
      answer: $\pm3$
    en:
      stem: What are the square roots of $\sqrt{81}$?
      steps: |
        First, $\sqrt{81}=9$, so the question asks for the square roots of 9.
        Squaring either 3 or $-3$ gives 9.
      answer: $\pm3$
