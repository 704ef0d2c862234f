gradeBand: P2-P4
zh:
  name: 时间与日期的计算
  idea: 经过时间＝结束时刻－开始时刻。1时＝60分，1分＝60秒；平年有365天，闰年有366天。
  example: 从8时40分到9时15分：到9时经过20分，再过15分，共35分。
  slip: 时间不是十进制，分不够减时借1时要当作60分。
  keywords: 时间问题，时间计算，经过时间，24时计时法，时分秒，年月日，闰年，平年，几时几分
en:
  name: Time and the calendar
  idea: Elapsed time runs from the start time to the end time. An hour has 60 minutes and a minute has 60 seconds.
  example: From 8:40 to 9:15 is 20 minutes to 9:00 and 15 minutes more, so 35 minutes.
  slip: Time is not in tens. Borrowing one hour gives 60 minutes, not 100.
  keywords: time problem, time calculation, what time, o'clock, a.m., p.m., elapsed, leap year, minutes later, how many minutes, how long, arrive, clock

families:
  - id: elapsed-minutes
    gradeBand: P3
    given:
      h1: integer 5..11
      h2: integer 5..11
      m1: integer 10..59
      m2: integer 10..59
    let:
      first: 60 - m1
      hours: h2 - h1 - 1
      total: first + 60 * hours + m2
    require:
      - h2 > h1
    check:
      - h1 * 60 + m1 + total == h2 * 60 + m2
    bank:
      h1: 6..9
      gap: 1..2
      h2: h1 + gap
      m1: 10..55 by 5
      m2: 10..50 by 5
    zh:
      stem: 一列火车上午<h1>时<m1>分出发，当天上午<h2>时<m2>分到达。路上用了多少分钟？
      steps: |
        先算到下一个整点：从<h1>时<m1>分到<h1+1>时，经过 $60-<m1>=<first>$（分）。
        从<h1+1>时到<h2>时<m2>分，又经过<60*hours+m2>分。
        把两段时间合起来：$<first>+<60*hours+m2>=<total>$（分）。
      answer: <total>分钟
    en:
      stem: A train leaves at <h1>:<m1> a.m. and arrives at <h2>:<m2> a.m. on the same day. How many minutes does the trip take?
      steps: |
        Count up to the next hour: from <h1>:<m1> to <h1+1>:00 is $60-<m1>=<first>$ minute[s].
        From <h1+1>:00 to <h2>:<m2> is another <60*hours+m2> minutes.
        Add the two parts: $<first>+<60*hours+m2>=<total>$.
      answer: <total> minutes
