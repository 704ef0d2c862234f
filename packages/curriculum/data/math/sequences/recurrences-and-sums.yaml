gradeBand: S2-S3
zh:
  name: 数列的通项与求和
  idea: 已知前 $n$ 项和时，$a_n=S_n-S_{n-1}$（$n\ge2$）。求和常用裂项相消、错位相减和分组求和。
  example: $\frac{1}{1\times2}+\frac{1}{2\times3}+\frac{1}{3\times4}=1-\frac{1}{4}=\frac{3}{4}$。
  slip: 用 $S_n-S_{n-1}$ 求出通项后，要单独检验 $n=1$。
  keywords: 数列的通项与求和，通项公式，递推，裂项相消，错位相减，数列的概念，数学归纳法，数列
en:
  name: Recurrences and sums
  idea: Given the partial sums, $a_n=S_n-S_{n-1}$ for $n\ge2$. Many sums collapse once each term is written as a difference.
  example: $\frac{1}{1\times2}+\frac{1}{2\times3}+\frac{1}{3\times4}=1-\frac{1}{4}=\frac{3}{4}$.
  slip: A formula found from $S_n-S_{n-1}$ must be checked separately for $n=1$.
  keywords: recurrence, recursive, telescoping, general term, partial sum, induction

questions:
  - id: term-from-partial-sums
    zh:
      stem: 数列 $\{a_n\}$ 的前 $n$ 项和 $S_n=n^2+2n$，求它的通项公式。
      steps: |
        当 $n\ge2$ 时，$a_n=S_n-S_{n-1}=n^2+2n-(n-1)^2-2(n-1)=2n+1$。
        当 $n=1$ 时，$a_1=S_1=3$，也符合这个式子。
      answer: $a_n=2n+1$
    en:
      stem: The first $n$ terms of a sequence add up to $S_n=n^2+2n$. Find a formula for $a_n$.
      steps: |
        For $n\ge2$, $a_n=S_n-S_{n-1}=n^2+2n-(n-1)^2-2(n-1)=2n+1$.
        For $n=1$, $a_1=S_1=3$, which fits the same formula.
      answer: $a_n=2n+1$
