gradeBand: P6
zh:
  name: 百分数
  idea: 百分数表示一个数是另一个数的百分之几。求增减百分之几，用相差的量除以原来的量。
  example: 产量从40吨增加到50吨，增加了 $(50-40)\div40=25\%$。
  slip: 先涨10%再降10%不会回到原价，因为两次的单位“1”不同。
  keywords: 百分数，百分之几，百分率，合格率，出勤率，发芽率，成活率，增产，百分比
en:
  name: Percentages
  idea: A percentage is a number of hundredths. A percentage change is the change divided by the original amount.
  example: A rise from 40 tons to 50 tons is $(50-40)\div40=25\%$.
  slip: A 10% rise and then a 10% fall do not cancel, because they are taken of different amounts.
  keywords: percent, percentage, percentage calculation, increased by, decreased by, % of, % more, % less, what percent, percent of

families:
  - id: seeds-sprouting
    given:
      seeds: integer 2..1000000
      rate: decimal 1..100
    let:
      sprouted: seeds * rate / 100
    require:
      - isCount(sprouted)
    check:
      - sprouted / seeds * 100 == rate
    bank:
      seeds: [50, 80, 120, 150, 200, 250, 300, 400, 500, 600]
      rate: 72..98
    zh:
      stem: 用<seeds>粒种子做发芽试验，发芽率是<rate>%。有多少粒种子发了芽？
      steps: |
        发芽率是发芽的种子数占试验种子总数的百分比，$<rate>\%=<rate/100>$。
        求一个数的百分之几，用乘法：$<seeds>\times<rate/100>=<sprouted>$（粒）。
      answer: <sprouted>粒
    en:
      stem: A gardener plants <seeds> seeds, and <rate>% of them sprout. How many seeds sprout?
      steps: |
        Percent means hundredths, so $<rate>\%=<rate/100>$.
        Multiply to find that share of the seeds: $<seeds>\times<rate/100>=<sprouted>$.
      answer: <sprouted> seed[s]

  - id: percentage-increase
    given:
      before: decimal 1..1000000
      after: decimal 1..1000000
    let:
      rate: (after - before) / before * 100
    require:
      - after > before
    check:
      - before * (1 + rate / 100) == after
    bank:
      before: 40..400 by 20
      rate: [5, 8, 10, 12, 15, 20, 25, 30, 35, 40]
      after: before * (1 + rate / 100)
    bankFilter:
      - isInteger(after)
    zh:
      stem: 某农场去年收小麦<before>吨，今年收小麦<after>吨。今年比去年增产百分之几？
      steps: |
        先求增产了多少：$<after>-<before>=<after-before>$（吨）。
        是和去年比，所以去年的产量是单位“1”：$<after-before>\div<before>=<rate>\%$。
      answer: <rate>%
    en:
      stem: A farm harvested <before> ton[s] of wheat last year and <after> tons this year. By what percentage did the harvest increase?
      steps: |
        First find the increase: $<after>-<before>=<after-before>$.
        Compare it with the original amount, last year's: $<after-before>\div<before>=<rate>\%$.
      answer: <rate>%
