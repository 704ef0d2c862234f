gradeBand: S2
zh:
  name: 等比数列
  idea: 等比数列相邻两项的比是常数 $q$：$a_n=a_1q^{n-1}$；$q\ne1$ 时，$S_n=\frac{a_1(1-q^n)}{1-q}$。
  example: $a_1=3$，$q=2$，则 $a_5=48$，$S_5=93$。
  slip: $q=1$ 时不能用这个求和公式，此时 $S_n=na_1$。
  keywords: 等比数列，公比，等比中项
en:
  name: Geometric sequences
  idea: With a common ratio $q$, $a_n=a_1q^{n-1}$. For $q\ne1$, the first $n$ terms add up to $\frac{a_1(1-q^n)}{1-q}$.
  example: If $a_1=3$ and $q=2$, then $a_5=48$ and $S_5=93$.
  slip: The sum formula fails for $q=1$, where the sum is simply $na_1$.
  keywords: geometric sequence, geometric progression, common ratio, geometric series, doubles every

families:
  - id: geometric-series
    given:
      a: integer -100..100
      q: integer -10..10
      n: integer 3..20
    let:
      total: a * (1 - q^n) / (1 - q)
    require:
      - isNonZero(a, q)
    check:
      - total == sum(k, 0, n - 1, a * q^k)
    bank:
      a: 1..6
      q: [-3, -2, 2, 3]
      n: 4..8
    bankFilter:
      - abs(q^n) <= 729
    zh:
      stem: 等比数列的首项是 $<a>$，公比是 $<q>$，求它的前<n>项和。
      steps: |
        公比不是1，可以用公式 $S_n=\frac{a_1(1-q^n)}{1-q}$，其中 $<q|paren>^{<n>}=<q^n>$。
        代入得 $\frac{<a>\times(1-<q^n|paren>)}{1-<q|paren>}=<total>$。
      answer: $<total>$
    en:
      stem: A geometric sequence has first term $<a>$ and common ratio $<q>$. Find the sum of its first <n> terms.
      steps: |
        The ratio is not 1, so use $S_n=\frac{a_1(1-q^n)}{1-q}$, with $<q|paren>^{<n>}=<q^n>$.
        This gives $\frac{<a>\times(1-<q^n|paren>)}{1-<q|paren>}=<total>$.
      answer: $<total>$
