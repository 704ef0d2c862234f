gradeBand: P6
zh:
  name: 比和按比分配
  idea: 比表示两个量的份数关系。按比分配时，先求总份数和每份是多少，再求各部分。
  example: 把40本书按 $3:5$ 分，每份 $40\div8=5$（本），两部分是15本和25本。
  slip: 甲、乙之比是 $3:5$，甲占总数的 $\frac{3}{8}$，不是 $\frac{3}{5}$。
  keywords: 按比分配，按比例分配，化简比，比值，之比，最简整数比，连比，比例应用题，人数比
en:
  name: Ratios
  idea: A ratio compares amounts in equal parts. To share in a ratio, add the parts, find one part, then find each share.
  example: Sharing 40 books in the ratio $3:5$ makes each part $40\div8=5$, so the shares are 15 and 25.
  slip: In the ratio $3:5$, the first share is $\frac{3}{8}$ of the total, not $\frac{3}{5}$.
  keywords: ratio, ratios, in the ratio, simplest ratio, parts, ratios and proportions

families:
  - id: share-in-ratio
    given:
      total: integer 3..100000
      a: integer 1..100
      b: integer 1..100
    let:
      unit: total / (a + b)
      first: unit * a
      second: unit * b
    require:
      - isCount(unit)
    check:
      - first + second == total
      - first * b == second * a
    bank:
      a: 2..7
      b: 2..9
      unit: 8..40 by 2
      total: (a + b) * unit
    bankFilter:
      - gcd(a, b) == 1
    zh:
      stem: 学校把<total>棵树苗按 $<a>:<b>$ 分给五年级和六年级。两个年级各分到多少棵？
      steps: |
        总份数是 $<a>+<b>=<a+b>$，每份是 $<total>\div<a+b>=<unit>$（棵）。
        五年级占<a>份：$<unit>\times<a>=<first>$（棵）。
        六年级占<b>份：$<unit>\times<b>=<second>$（棵）。
      answer: 五年级<first>棵，六年级<second>棵
    en:
      stem: A school shares <total> seedlings between the fifth and sixth grades in the ratio $<a>:<b>$. How many does each grade get?
      steps: |
        There are $<a>+<b>=<a+b>$ equal parts, so one part is $<total>\div<a+b>=<unit>$.
        The fifth grade gets <a> part[s]: $<unit>\times<a>=<first>$.
        The sixth grade gets <b> part[s]: $<unit>\times<b>=<second>$.
      answer: "Fifth grade: <first>; sixth grade: <second>"
