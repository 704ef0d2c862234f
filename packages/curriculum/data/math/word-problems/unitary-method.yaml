gradeBand: P3-P5
zh:
  name: 归一与归总问题
  idea: 归一问题先求一份是多少，再求几份；归总问题先求不变的总量，再重新分配。
  example: 3本笔记本18元，买8本要 $18\div3\times8=48$（元）。
  slip: 先判断不变的是“每份数”还是“总量”，再决定先除还是先乘。
  keywords: 归一，归总，照这样计算，照这样的速度，单一量，同样的
en:
  name: The unitary method
  idea: Find the value of one unit and scale it up. If it is the total that stays fixed, find the total first and share it out again.
  example: If 3 notebooks cost \$18, then 8 cost $18\div3\times8=48$ dollars.
  slip: Decide whether the rate or the total stays the same before you choose to divide or multiply first.
  keywords: unitary method, at this rate, at the same rate, unit rate, per minute, for every, per hour

families:
  - id: same-rate-more-hours
    given:
      hours: integer 2..100
      later: integer 2..100
      parts: integer 2..100000
    let:
      rate: parts / hours
      total: rate * later
    require:
      - isCount(rate)
      - hours != later
    check:
      - total * hours == parts * later
    bank:
      hours: 2..6
      rate: 12..48
      later: 5..12
      parts: rate * hours
    zh:
      stem: 一台机器<hours>小时加工<parts>个零件。照这样计算，<later>小时可以加工多少个零件？
      steps: |
        “照这样计算”是说每小时加工的个数不变，先求出它：$<parts>\div<hours>=<rate>$（个）。
        再求<later>小时加工的个数：$<rate>\times<later>=<total>$（个）。
      answer: <total>个
    en:
      stem: A machine makes <parts> parts in <hours> hours. At this rate, how many parts does it make in <later> hours?
      steps: |
        The rate stays the same, so find one hour's output: $<parts>\div<hours>=<rate>$.
        Scale up to <later> hours: $<rate>\times<later>=<total>$.
      answer: <total> parts

  - id: same-total-new-rate
    given:
      daily: integer 2..300
      faster: integer 2..300
      days: integer 2..100
    let:
      pages: daily * days
      needed: pages / faster
    require:
      - isCount(needed)
      - daily != faster
    check:
      - needed / days == daily / faster
    bank:
      daily: 6..30
      days: 4..18
      faster: 8..40
    bankFilter:
      - faster > daily
      - faster <= 2 * daily
    zh:
      stem: 小红看一本书，每天看<daily>页，<days>天可以看完。如果每天看<faster>页，几天可以看完？
      steps: |
        书的总页数不变，先求出它：$<daily>\times<days>=<pages>$（页）。
        再看总页数里有几个<faster>页：$<pages>\div<faster>=<needed>$（天）。
      answer: <needed>天
    en:
      stem: Reading <daily> pages a day, Ann finishes a book in <days> days. How many days would it take if she read <faster> pages a day?
      steps: |
        The length of the book does not change, so find it first: $<daily>\times<days>=<pages>$ pages.
        Divide by the new daily amount: $<pages>\div<faster>=<needed>$.
      answer: <needed> day[s]
