gradeBand: P2-J1
zh:
  name: 找规律与数列求和
  idea: 先看相邻两项的差或商，再找每一项和它的序号之间的关系。相邻两项的差相同时，和＝（首项＋末项）×项数÷2。
  example: 3，7，11，15，…每次加4，第10个数是 $3+4\times9=39$。
  slip: 从第1个数到第10个数只加了9次，不是10次。
  keywords: 找规律，规律，数列与数表，数表，规律探究，第n个，依此类推，按此规律，高斯求和
en:
  name: Number patterns
  idea: Look at the difference or ratio between neighbors, then link each term to its position.
  example: 3, 7, 11, 15, … goes up by 4, so the 10th term is $3+4\times9=39$.
  slip: From the 1st term to the 10th there are 9 steps, not 10.
  keywords: pattern, sequence, sequences and number tables, next number, missing number, nth term, consecutive

families:
  - id: later-term-of-pattern
    gradeBand: P3-P5
    given:
      a: integer 0..10000
      b: integer 0..10000
      n: integer 5..2000
    let:
      step: b - a
      term: a + step * (n - 1)
    require:
      - step > 0
    check:
      - term == b + sum(k, 3, n, step)
    bank:
      a: 1..12
      step: 3..9
      b: a + step
      n: [10, 12, 15, 20, 25, 30, 50]
    zh:
      stem: 一列数按规律排列：<a>，<b>，<a+2*step>，<a+3*step>，…，第<n>个数是多少？
      steps: |
        相邻两个数的差都是<step>。
        从第1个数到第<n>个数，一共加了 $<n>-1=<n-1>$（次）。
        所以第<n>个数是 $<a>+<step>\times<n-1>=<term>$。
      answer: <term>
    en:
      stem: A number pattern begins <a>, <b>, <a+2*step>, <a+3*step>, … What is term number <n>?
      steps: |
        Each term is <step> more than the one before.
        Reaching term <n> from the first term takes $<n>-1=<n-1>$ steps.
        So the term is $<a>+<step>\times<n-1>=<term>$.
      answer: <term>
