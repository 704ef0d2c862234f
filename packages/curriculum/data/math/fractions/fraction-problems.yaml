gradeBand: P5-P6
zh:
  name: 分数应用题
  idea: 先找准单位“1”。单位“1”已知，乘分率求部分；单位“1”未知，用已知量除以它对应的分率。
  example: 一条路修了 $\frac{2}{5}$，还剩60米，全长是 $60\div\frac{3}{5}=100$（米）。
  slip: 数量和分率必须对应：剩下的米数要除以剩下的分率。
  keywords: 分数应用题，分百应用题，单位“1”，单位1，量率对应，几分之几，分率，全长的，总数的
en:
  name: Fraction word problems
  idea: Decide what the whole is. Multiply the whole by a fraction to find a part; divide a part by its fraction to find the whole.
  example: With $\frac{2}{5}$ of a road built, 60 m remain. The road is $60\div\frac{3}{5}=100$ m long.
  slip: "Match each amount with its own fraction: what remains goes with the fraction that remains."
  keywords: fractions and percentages, half of, a third of, one-third, two-thirds, a quarter of, one-fourth, of the remaining, 1/3, 1/4, 2/3, 3/4, 2/5, 1/5

families:
  - id: fraction-of-amount
    given:
      total: integer 4..5000
      a: integer 1..50
      b: integer 2..50
    let:
      part: total / b * a
    require:
      - a < b
      - isCount(total / b)
    check:
      - part / total == a / b
    bank:
      a: 1..7
      b: 3..9
      unit: 12..45
      total: b * unit
    bankFilter:
      - gcd(a, b) == 1
    zh:
      stem: 六年级有学生<total>人，其中 $\frac{<a>}{<b>}$ 参加了兴趣小组。参加兴趣小组的有多少人？
      steps: |
        把全年级人数看作单位“1”，平均分成<b>份，每份是 $<total>\div<b>=<total/b>$（人）。
        参加的占其中<a>份：$<total/b>\times<a>=<part>$（人）。
      answer: <part>人
    en:
      stem: There are <total> students in sixth grade, and $\frac{<a>}{<b>}$ of them belong to a club. How many students belong to a club?
      steps: |
        Split the whole grade into <b> equal parts: $<total>\div<b>=<total/b>$ in each.
        The club members make up <a> of those parts: $<total/b>\times<a>=<part>$.
      answer: <part> student[s]

  - id: whole-from-remainder
    gradeBand: P6
    given:
      a: integer 1..50
      b: integer 2..50
      left: decimal 1..100000
    let:
      share: 1 - a / b
      whole: left / share
    require:
      - a < b
    check:
      - whole - whole * a / b == left
    bank:
      a: 1..7
      b: 3..10
      unit: 20..150 by 10
      left: (b - a) * unit
    bankFilter:
      - gcd(a, b) == 1
    zh:
      stem: 修一条路，已经修了全长的 $\frac{<a>}{<b>}$，还剩<left>米没有修。这条路全长多少米？
      steps: |
        把全长看作单位“1”，没修的占 $1-\frac{<a>}{<b>}=<share|frac>$。
        剩下的<left>米正好对应这个分率，求单位“1”用除法：$<left>\div<share|frac>=<whole>$（米）。
      answer: <whole>米
    en:
      stem: Workers have paved $\frac{<a>}{<b>}$ of a road, and <left> m are still unpaved. How long is the whole road?
      steps: |
        The unpaved part is $1-\frac{<a>}{<b>}=<share|frac>$ of the road.
        Divide that part's length by its fraction to get the whole: $<left>\div<share|frac>=<whole>$.
      answer: <whole> m
