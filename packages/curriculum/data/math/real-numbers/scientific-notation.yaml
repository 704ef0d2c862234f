gradeBand: J1
zh:
  name: 科学记数法
  idea: 把一个数写成 $a\times10^n$，其中 $1\le|a|<10$，$n$ 是整数，由小数点移动的位数决定。
  example: $384000=3.84\times10^5$；$0.0025=2.5\times10^{-3}$。
  slip: $38.4\times10^4$ 不是科学记数法；带“万”“亿”的数要先还原。
  keywords: 科学记数法，科学计数法，有效数字
en:
  name: Scientific notation
  idea: Write a number as $a\times10^n$ with $1\le|a|<10$. The exponent counts how far the decimal point moves.
  example: $384000=3.84\times10^5$, and $0.0025=2.5\times10^{-3}$.
  slip: $38.4\times10^4$ is not scientific notation, because 38.4 is not below 10.
  keywords: scientific notation, standard form, significant figures, power of ten

families:
  - id: large-number-notation
    given:
      n: integer 100..999999999999
    let:
      e: count(k, 1, 12, n >= 10^k)
      a: n / 10^e
    check:
      - a * 10^e == n
      - a >= 1
      - a < 10
    bank:
      digits: 102..987 by 3
      zeros: 2..6
      n: digits * 10^zeros
    zh:
      stem: 用科学记数法表示<n>。
      steps: |
        把小数点移到左起第一个数字的后面，得到不小于1且小于10的数<a>。
        小数点向左移动了<e>位，所以要乘 $10^{<e>}$。
      answer: $<a>\times10^{<e>}$
    en:
      stem: Write <n> in scientific notation.
      steps: |
        Move the decimal point to just after the first digit, which gives <a>.
        The point moved <e> places to the left, so multiply by $10^{<e>}$.
      answer: $<a>\times10^{<e>}$
