gradeBand: J2
zh:
  name: 二次根式
  idea: $\sqrt{a}$ 在 $a\ge0$ 时才有意义。化简时把能开得尽方的因数移到根号外，被开方数相同的才能合并。
  example: $\sqrt{12}+\sqrt{27}=2\sqrt{3}+3\sqrt{3}=5\sqrt{3}$。
  slip: $\sqrt{a}+\sqrt{b}$ 一般不等于 $\sqrt{a+b}$；$\sqrt{a^2}=|a|$。
  keywords: 二次根式，最简二次根式，分母有理化，被开方数，同类二次根式，根式
en:
  name: Simplifying radicals
  idea: Take square factors out from under the root. Only roots of the same number can be combined.
  example: $\sqrt{12}+\sqrt{27}=2\sqrt{3}+3\sqrt{3}=5\sqrt{3}$.
  slip: $\sqrt{a}+\sqrt{b}$ is generally not $\sqrt{a+b}$, and $\sqrt{a^2}=|a|$.
  keywords: radical, radicals, surd, rationalize, simplest radical form

families:
  - id: add-like-radicals
    given:
      a: integer 2..5000
      b: integer 2..5000
    let:
      square: a + b + 2 * sqrt(a * b)
    require:
      - a != b
      - count(k, 1, 71, k^2 == a) == 0
    check:
      - (square - a - b)^2 == 4 * a * b
      - square > a + b
    bank:
      k: [2, 3, 5, 6, 7]
      p: 1..6
      q: 2..7
      a: k * p^2
      b: k * q^2
    bankFilter:
      - max(a, b) <= 200
    zh:
      stem: 计算：$\sqrt{<a>}+\sqrt{<b>}$。
      steps: |
        把能开得尽方的因数移到根号外，化成最简二次根式：$<a|root>+<b|root>$。
        被开方数相同，把根号前的系数相加，得 $<square|root>$。
      answer: $<square|root>$
    en:
      stem: Simplify $\sqrt{<a>}+\sqrt{<b>}$.
      steps: |
        Take every square factor out from under the roots: $<a|root>+<b|root>$.
        The roots now match, so add their coefficients to get $<square|root>$.
      answer: $<square|root>$
