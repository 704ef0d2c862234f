gradeBand: S1-S2
zh:
  name: 基本不等式
  idea: 对正数 $a$、$b$，有 $a+b\ge2\sqrt{ab}$，当且仅当 $a=b$ 时取等号。积为定值时和有最小值。
  example: $x>0$ 时，$x+\frac{9}{x}\ge6$，在 $x=3$ 时取到。
  slip: “一正、二定、三相等”缺一不可，一定要检验等号能否取到。
  keywords: 基本不等式，均值不等式，柯西不等式，重要的不等式，当且仅当，正实数，等号成立
en:
  name: The AM–GM inequality
  idea: For positive $a$ and $b$, $a+b\ge2\sqrt{ab}$, with equality only when $a=b$. A fixed product gives a least sum.
  example: For $x>0$, $x+\frac{9}{x}\ge6$, with equality at $x=3$.
  slip: The terms must be positive, and the bound is a minimum only if equality can really occur.
  keywords: AM-GM, arithmetic mean, geometric mean, Cauchy, positive real numbers, equality holds

families:
  - id: least-sum-with-fixed-product
    given:
      a: integer 1..100
      b: integer 1..10000
    let:
      x: sqrt(b / a)
      least: 2 * sqrt(a * b)
    check:
      - a * x + b / x == least
      - least^2 - 4 * a * b == 0
    bank:
      a: 1..9
      x: 1..9
      b: a * x^2
    bankFilter:
      - b <= 300
    zh:
      stem: 已知 $x > 0$，求 $<a|lead x>+\frac{<b>}{x}$ 的最小值。
      steps: |
        两项都是正数，且积为定值<a*b>，可以用基本不等式。
        $<a|lead x>+\frac{<b>}{x}\ge2\sqrt{<a*b>}=<least>$。
        当两项相等，即 $x=<x|frac>$ 时等号成立，所以最小值能取到。
      answer: $<least>$
    en:
      stem: Given that $x > 0$, find the minimum value of $<a|lead x>+\frac{<b>}{x}$.
      steps: |
        Both terms are positive and their product is always <a*b>, so the AM–GM inequality applies.
        $<a|lead x>+\frac{<b>}{x}\ge2\sqrt{<a*b>}=<least>$.
        The terms are equal at $x=<x|frac>$, so this bound is reached.
      answer: $<least>$
