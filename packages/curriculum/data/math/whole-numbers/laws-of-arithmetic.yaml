gradeBand: P4-P6
zh:
  name: 运算律与简便计算
  idea: 交换律、结合律可以改变运算顺序来凑整；分配律 $a\times c+b\times c=(a+b)\times c$ 可以提出相同的因数。
  example: $37\times64+37\times36=37\times100=3700$。
  slip: 用分配律去括号时，括号里的每一个数都要乘：$25\times(40+4)$ 不等于 $25\times40+4$。
  keywords: 简便计算，简便方法，巧算，速算，乘法分配律，结合律，交换律，凑整，提取公因数，运算律
en:
  name: Laws of arithmetic and shortcuts
  idea: 'Reorder and regroup to make round numbers. A shared factor can be taken out: $a\times c+b\times c=(a+b)\times c$.'
  example: $37\times64+37\times36=37\times100=3700$.
  slip: 'A factor outside a bracket multiplies everything inside: $25\times(40+4)$ is not $25\times40+4$.'
  keywords: distributive, commutative, associative, fast calculation, grouping, extracting common factors, shortcut, operations through formulas

families:
  - id: common-factor-shortcut
    given:
      a: decimal 0.1..10000
      b: decimal 0.1..10000
      c: decimal 0.1..10000
    let:
      result: a * (b + c)
    require:
      - (b + c) % 10 == 0
    check:
      - result == a * b + a * c
    bank:
      a: 13..98
      b: 12..88
      c: 100 - b
    bankFilter:
      - b % 10 != 0
      - a % 10 != 0
    zh:
      stem: 用简便方法计算：$<a>\times<b>+<a>\times<c>$。
      steps: |
        两个积里都有因数<a>，根据乘法分配律，原式等于 $<a>\times(<b>+<c>)$。
        括号里正好凑整：$<b>+<c>=<b+c>$。
        所以结果是 $<a>\times<b+c>=<result>$。
      answer: <result>
    en:
      stem: Use the distributive law to work out $<a>\times<b>+<a>\times<c>$.
      steps: |
        Both products have the factor <a>, so take it out: $<a>\times(<b>+<c>)$.
        The bracket makes a round number: $<b>+<c>=<b+c>$.
        So the result is $<a>\times<b+c>=<result>$.
      answer: <result>
