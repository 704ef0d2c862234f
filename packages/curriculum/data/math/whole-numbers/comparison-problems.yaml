gradeBand: P1-P3
zh:
  name: 比多少问题
  idea: 大数＝小数＋相差数。先弄清谁多谁少，再决定用加法还是减法。
  example: 小红有18朵花，比小丽多5朵。小丽少，她有 $18-5=13$（朵）。
  slip: 不要见“多”就加、见“少”就减，要看所求的是较大的数还是较小的数。
  keywords: 比多少，多多少，少多少，多几，少几，相差，同样多，移多补少
en:
  name: Comparison problems
  idea: The larger amount equals the smaller amount plus the difference. Decide who has more before you choose to add or subtract.
  example: Ann has 18 flowers, 5 more than Lily. Lily has fewer, so she has $18-5=13$.
  slip: '"More" does not always mean add. Check whether you are finding the larger amount or the smaller one.'
  keywords: how many more, how many fewer, more than, fewer than, less than, how much more, difference between

families:
  - id: how-many-more
    gradeBand: P1-P2
    given:
      larger: integer 2..10000
      smaller: integer 2..10000
    let:
      difference: larger - smaller
    require:
      - difference > 0
    check:
      - smaller + difference == larger
    bank:
      larger: 31..98
      smaller: 12..69
    zh:
      stem: 小华有<larger>枚邮票，小明有<smaller>枚邮票。小华比小明多多少枚？
      steps: |
        小华的邮票可以分成两部分：和小明同样多的<smaller>枚，以及多出来的部分。
        去掉同样多的部分，剩下的就是多出来的：$<larger>-<smaller>=<difference>$（枚）。
      answer: <difference>枚
    en:
      stem: Hannah has <larger> stamps and Max has <smaller> stamps. How many more stamps does Hannah have than Max?
      steps: |
        Match <smaller> of Hannah's stamps with Max's. The rest are her extra stamps.
        Take away the matched part: $<larger>-<smaller>=<difference>$.
      answer: <difference> more stamp[s]

  - id: fewer-then-total
    gradeBand: P2-P3
    given:
      boys: integer 2..2000
      fewer: integer 2..2000
    let:
      girls: boys - fewer
      total: boys + girls
    require:
      - girls > 1
    check:
      - total + fewer == 2 * boys
    bank:
      boys: 18..48
      fewer: 2..12
    zh:
      stem: 合唱队有男生<boys>人，女生比男生少<fewer>人。合唱队一共有多少人？
      steps: |
        要求总人数，先要知道女生人数。女生比男生少，用减法：$<boys>-<fewer>=<girls>$（人）。
        再把男生和女生合起来：$<boys>+<girls>=<total>$（人）。
      answer: <total>人
    en:
      stem: A choir has <boys> boys. It has <fewer> fewer girls than boys. How many children are in the choir altogether?
      steps: |
        Find the girls first. There are fewer of them, so subtract: $<boys>-<fewer>=<girls>$.
        Add the boys and the girls: $<boys>+<girls>=<total>$.
      answer: <total> children
