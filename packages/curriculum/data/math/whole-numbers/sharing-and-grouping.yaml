gradeBand: P2-P4
zh:
  name: 除法与平均分
  idea: 把总数平均分，求每份是多少，或求能分成几份，都用除法。
  example: 12块糖平均分给3人，每人 $12\div3=4$（块）；每人分3块，可以分给4人。
  slip: 只有每份同样多才是平均分；商的单位要看求的是每份数还是份数。
  keywords: 平均分，除法应用，平均每，每人分，可以分给，被除数，除数，试商，商不变
en:
  name: Division as sharing and grouping
  idea: Divide to find the size of each equal share, or to find how many equal groups can be made.
  example: 12 sweets shared among 3 children give $12\div3=4$ each. In groups of 3, they make 4 groups.
  slip: "Check what the quotient counts: the things in one group, or the groups."
  keywords: shared equally, divided equally, split evenly, equally among, each get, quotient, divisor, dividend, divided by

families:
  - id: share-equally
    gradeBand: P2-P3
    given:
      total: integer 4..10000
      classes: integer 2..60
    let:
      each: total / classes
    require:
      - isCount(each)
    check:
      - each * classes == total
    bank:
      classes: 2..9
      each: 6..48
      total: classes * each
    zh:
      stem: 把<total>本练习本平均分给<classes>个小组，每个小组分到多少本？
      steps: |
        平均分成<classes>份，求每份是多少，用除法：$<total>\div<classes>=<each>$（本）。
        用乘法验算：$<each>\times<classes>=<total>$，正好分完。
      answer: <each>本
    en:
      stem: A teacher shares <total> notebooks equally among <classes> groups. How many notebooks does each group get?
      steps: |
        Sharing equally means dividing: $<total>\div<classes>=<each>$.
        Check by multiplying: $<each>\times<classes>=<total>$, so none is left over.
      answer: <each> notebook[s]

  - id: count-the-groups
    gradeBand: P3-P4
    given:
      total: integer 4..100000
      each: integer 2..100
    let:
      boxes: total / each
    require:
      - isCount(boxes)
    check:
      - boxes * each == total
    bank:
      each: [6, 8, 12, 15, 18, 20, 24, 30]
      boxes: 7..45
      total: each * boxes
    zh:
      stem: 养鸡场收了<total>个鸡蛋，每<each>个装一盒，可以装多少盒？
      steps: |
        求可以装多少盒，就是求<total>里面有几个<each>，用除法：$<total>\div<each>=<boxes>$（盒）。
        用乘法验算：$<each>\times<boxes>=<total>$，正好装完。
      answer: <boxes>盒
    en:
      stem: A farm collects <total> eggs and packs <each> eggs in each carton. How many cartons does it fill?
      steps: |
        We need the number of groups of <each> in <total>, so divide: $<total>\div<each>=<boxes>$.
        Check by multiplying: $<each>\times<boxes>=<total>$.
      answer: <boxes> carton[s]
