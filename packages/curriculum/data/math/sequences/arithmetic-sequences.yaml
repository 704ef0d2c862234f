gradeBand: S2
zh:
  name: 等差数列
  idea: 等差数列相邻两项的差是常数 $d$：$a_n=a_1+(n-1)d$，前 $n$ 项和 $S_n=\frac{n(a_1+a_n)}{2}$。
  example: $a_1=2$，$d=3$，则 $a_{10}=29$，$S_{10}=155$。
  slip: 通项公式里是 $(n-1)d$，不是 $nd$。
  keywords: 等差数列，公差，等差中项
en:
  name: Arithmetic sequences
  idea: With a common difference $d$, $a_n=a_1+(n-1)d$, and the first $n$ terms add up to $\frac{n(a_1+a_n)}{2}$.
  example: If $a_1=2$ and $d=3$, then $a_{10}=29$ and $S_{10}=155$.
  slip: The formula has $(n-1)d$, not $nd$.
  keywords: arithmetic sequence, arithmetic progression, common difference, arithmetic series

families:
  - id: arithmetic-series
    given:
      a: decimal -1000..1000
      d: decimal -1000..1000
      n: integer 3..1000
    let:
      last: a + (n - 1) * d
      total: n * (a + last) / 2
    check:
      - total == sum(k, 0, n - 1, a + k * d)
    bank:
      a: "-9..12"
      d: [-4, -3, -2, 2, 3, 4, 5]
      n: [8, 9, 10, 12, 15, 20]
    zh:
      stem: 等差数列的首项是 $<a>$，公差是 $<d>$，求它的前<n>项和。
      steps: |
        先由通项公式求第<n>项：$<a>+<n-1>\times<d|paren>=<last>$。
        首尾配对，和＝项数×（首项＋末项）÷2：$<n>\times(<a>+<last|paren>)\div2=<total>$。
      answer: $<total>$
    en:
      stem: An arithmetic sequence has first term $<a>$ and common difference $<d>$. Find the sum of its first <n> terms.
      steps: |
        The last of these terms is $<a>+<n-1>\times<d|paren>=<last>$.
        The sum is the number of terms times the average of the first and last: $<n>\times(<a>+<last|paren>)\div2=<total>$.
      answer: $<total>$
