gradeBand: P6-J3
zh:
  name: 不定方程
  idea: 未知数比方程多时，利用整数、整除和取值范围的限制，缩小范围后逐一检验。
  example: $2x+5y=16$ 中 $y$ 必须是偶数，正整数解只有 $x=3$，$y=2$。
  slip: 看清要求的是正整数解还是非负整数解，0是否可以取。
  keywords: 不定方程，正整数解，非负整数解，自然数解，其他方程，整数解，非负整数，整数对
en:
  name: Equations with whole-number solutions
  idea: With more unknowns than equations, use divisibility and size to narrow the cases, then test them.
  example: In $2x+5y=16$, $y$ must be even, so the only positive solution is $x=3$, $y=2$.
  slip: Check whether zero is allowed.
  keywords: indefinite equation, Diophantine, positive integer solutions, ordered pairs, integer solutions

questions:
  - id: positive-solutions
    zh:
      stem: 求方程 $3x+5y=31$ 的所有正整数解。
      steps: |
        由 $5y<31$ 知 $y$ 只能取1到6，并且 $31-5y$ 必须是3的倍数。
        逐一检验：$y=2$ 时 $x=7$；$y=5$ 时 $x=2$；其余都不能整除。
      answer: $x=7$，$y=2$ 或 $x=2$，$y=5$
    en:
      stem: Find all positive integer solutions of $3x+5y=31$.
      steps: |
        Since $5y<31$, $y$ runs from 1 to 6, and $31-5y$ must be a multiple of 3.
        Testing each gives $x=7$ for $y=2$ and $x=2$ for $y=5$; the others fail.
      answer: $x=7$, $y=2$ or $x=2$, $y=5$
