gradeBand: J3
zh:
  name: 一元二次方程的解法与应用
  idea: 先化成 $ax^2+bx+c=0$。能分解因式就分解，否则用配方法或求根公式 $x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$。
  example: $x^2-5x+6=0$ 即 $(x-2)(x-3)=0$，所以 $x=2$ 或 $x=3$。
  slip: 解 $x^2=3x$ 时不能两边同除以 $x$，否则会丢掉根 $x=0$。
  keywords: 一元二次方程，二次方程，配方法，求根公式，因式分解法，平均增长率
en:
  name: Solving quadratic equations
  idea: Rearrange to $ax^2+bx+c=0$. Factor if you can; otherwise complete the square or use $x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$.
  example: $x^2-5x+6=0$ is $(x-2)(x-3)=0$, so $x=2$ or $x=3$.
  slip: Dividing $x^2=3x$ by $x$ loses the root $x=0$.
  keywords: quadratic equation, quadratic formula, completing the square, roots of the equation

families:
  - id: quadratic-by-factoring
    given:
      b: integer -10000..10000
      c: integer -10000..10000
    let:
      p: (-b - sqrt(b^2 - 4 * c)) / 2
      q: "-b - p"
    require:
      - isNonZero(b, c)
      - isInteger(p)
      - p != q
    check:
      - p^2 + b * p + c == 0
      - q^2 + b * q + c == 0
      - p < q
    bank:
      p: "-9..8"
      q: "-7..10"
      b: "-p - q"
      c: p * q
    zh:
      stem: 解方程：$x^2<b|term x><c|term>=0$。
      steps: |
        $<-p>$ 与 $<-q>$ 的积是 $<c>$，和是 $<b>$，所以左边可以分解：$(x<-p|term>)(x<-q|term>)=0$。
        积为0，至少有一个因式为0：$x<-p|term>=0$ 或 $x<-q|term>=0$。
      answer: $x_1=<p>$，$x_2=<q>$
    en:
      stem: Solve the equation $x^2<b|term x><c|term>=0$.
      steps: |
        The numbers $<-p>$ and $<-q>$ have product $<c>$ and sum $<b>$, so the left side factors: $(x<-p|term>)(x<-q|term>)=0$.
        A product is zero only when a factor is zero: $x<-p|term>=0$ or $x<-q|term>=0$.
      answer: $x=<p>$ or $x=<q>$

  - id: average-growth-rate
    given:
      before: integer 2..100000000
      after: integer 2..100000000
    let:
      factor: sqrt(after / before)
      rate: (factor - 1) * 100
    require:
      - rate > 0
    check:
      - before * (1 + rate / 100) * (1 + rate / 100) == after
    bank:
      before: 200..5000 by 200
      rate: [5, 10, 20, 25, 30, 40, 50]
      after: before * (1 + rate / 100)^2
    zh:
      stem: 某工厂的年产量两年内从<before>台增加到<after>台。如果每年的增长率相同，求这个增长率。
      steps: |
        设每年的增长率为 $x$，每过一年产量就乘 $(1+x)$：$<before>(1+x)^2=<after>$。
        所以 $(1+x)^2=<after/before>$。$1+x$ 不能为负，取 $1+x=<factor>$。
        解得 $x=<rate/100>=<rate>\%$。
      answer: <rate>%
    en:
      stem: A factory's yearly output grows from <before> machines to <after> machines in two years. If it grows by the same percentage each year, find that percentage.
      steps: |
        With growth rate $x$, each year multiplies the output by $1+x$: $<before>(1+x)^2=<after>$.
        So $(1+x)^2=<after/before>$. The multiplier cannot be negative, so $1+x=<factor>$.
        Therefore $x=<rate/100>=<rate>\%$.
      answer: <rate>%
