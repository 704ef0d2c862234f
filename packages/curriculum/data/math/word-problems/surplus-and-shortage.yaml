gradeBand: P4-P6
zh:
  name: 盈亏问题
  idea: 比较两种分法：总数上的差÷每人分得的差＝人数。一次多、一次少时，总差是两者之和。
  example: 每人分3个多8个，每人分5个少4个，人数是 $(8+4)\div(5-3)=6$。
  slip: 两次都有剩余或都不够时，总差要用减法。
  keywords: 盈亏问题，盈亏，则多，则少，还差，一盈一亏，如果每人分
en:
  name: Surplus and shortage
  idea: Compare the two ways of sharing. The change in the total needed, divided by the change per person, is the number of people.
  example: Giving 3 each leaves 8 over and giving 5 each is 4 short, so there are $(8+4)\div(5-3)=6$ people.
  slip: Add a surplus to a shortage, but subtract two surpluses or two shortages.
  keywords: distribution problems, surplus, shortage, short of, if each child gets, if each student

families:
  - id: sweets-over-and-short
    given:
      a: integer 2..100
      b: integer 2..100
      over: integer 1..1000
      short: integer 1..1000
    let:
      children: (over + short) / (b - a)
      sweets: a * children + over
    require:
      - b > a
      - isCount(children - 1)
    check:
      - sweets - a * children == over
      - b * children - sweets == short
    bank:
      children: 6..24
      a: 3..7
      step: 2..3
      b: a + step
      over: 3..15
      short: step * children - over
    bankFilter:
      - short <= 20
    zh:
      stem: 老师给小朋友分糖。如果每人分<a>颗，就多<over>颗；如果每人分<b>颗，就少<short>颗。有多少个小朋友？一共有多少颗糖？
      steps: |
        改成每人<b>颗，要用完多出的<over>颗，还缺<short>颗，一共多需要 $<over>+<short>=<over+short>$（颗）。
        每人多分 $<b>-<a>=<b-a>$（颗），所以有 $<over+short>\div<b-a>=<children>$（人）。
        糖有 $<a>\times<children>+<over>=<sweets>$（颗）。
      answer: <children>个小朋友，<sweets>颗糖
    en:
      stem: A teacher hands out sweets. If each child gets <a>, she has <over> left over. If each child gets <b>, she is <short> short. How many children and how many sweets are there?
      steps: |
        The second way uses up the spare sweets and still falls short, so it needs $<over>+<short>=<over+short>$ more.
        Each child gets $<b>-<a>=<b-a>$ more, so there are $<over+short>\div<b-a>=<children>$ children.
        The sweets number $<a>\times<children>+<over>=<sweets>$.
      answer: <children> children and <sweets> sweets
