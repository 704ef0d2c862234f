gradeBand: P1-P3
zh:
  name: 加减法应用题
  idea: 把几部分合起来用加法；从总数里去掉一部分，求剩下的，用减法。
  example: 车上有35人，下去12人，又上来8人，现在有 $35-12+8=31$（人）。
  slip: 不要见到“还剩”就用减法：知道用去的和剩下的，求原来有多少，要用加法。
  keywords: 加减法应用，一共，还剩，原来有，借出，运来，卖出，上车，下车，用去，剩下
en:
  name: Addition and subtraction problems
  idea: Add to put parts together. Subtract to find what is left when a part is taken from the whole.
  example: A bus has 35 passengers; 12 get off and 8 get on. Now it has $35-12+8=31$.
  slip: The word "left" does not always mean subtract. To find the starting amount, add what was used to what is left.
  keywords: applying addition and subtraction, altogether, are left, have left, gave away, in all, remain, got off, start with, lost

families:
  - id: bus-passengers
    gradeBand: P2
    given:
      start: integer 2..150
      off: integer 2..100
      on: integer 2..100
    let:
      stay: start - off
      now: stay + on
    require:
      - stay > 0
    check:
      - now - on + off == start
    bank:
      start: 21..48
      off: 5..19
      on: 4..18
    zh:
      stem: 公交车上原来有<start>人，到站后下去<off>人，又上来<on>人。现在车上有多少人？
      steps: |
        有人下车，人数变少，用减法：$<start>-<off>=<stay>$（人）。
        有人上车，人数变多，用加法：$<stay>+<on>=<now>$（人）。
      answer: <now>人
    en:
      stem: There are <start> people on a bus. At a stop, <off> people get off and <on> people get on. How many people are on the bus now?
      steps: |
        People getting off make the number smaller, so subtract: $<start>-<off>=<stay>$.
        People getting on make it larger, so add: $<stay>+<on>=<now>$.
      answer: <now> people

  - id: books-at-first
    gradeBand: P1-P2
    given:
      lent: integer 2..10000
      left: integer 2..10000
    let:
      total: lent + left
    check:
      - total - lent == left
    bank:
      lent: 12..49
      left: 11..48
    zh:
      stem: 图书角借出<lent>本书后，还剩<left>本。图书角原来有多少本书？
      steps: |
        原来的书分成了两部分：借出的<lent>本和剩下的<left>本。
        求原来的总数，把两部分合起来：$<lent>+<left>=<total>$（本）。
      answer: <total>本
    en:
      stem: After lending out <lent> books, a class library has <left> books left. How many books did it have at first?
      steps: |
        The books it had at first are now in two parts: <lent> lent out and <left> still there.
        Put the parts together to get the whole: $<lent>+<left>=<total>$.
      answer: <total> books
