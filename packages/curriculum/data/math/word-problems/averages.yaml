gradeBand: P4-P6
zh:
  name: 平均数问题
  idea: 平均数＝总数量÷总份数；反过来，总数量＝平均数×总份数。
  example: 三次成绩是88、92、96分，平均 $(88+92+96)\div3=92$（分）。
  slip: 两组人数不同时，不能把两个平均数相加再除以2。
  keywords: 平均数问题，平均数，平均成绩，平均分是，平均身高，平均体重，总数量，平均分
en:
  name: Averages
  idea: The average is the total divided by the number of values. So the total is the average times that number.
  example: Scores of 88, 92 and 96 average $(88+92+96)\div3=92$.
  slip: Do not average two averages unless the groups are the same size.
  keywords: average, average problems, mean, average score, on average

families:
  - id: mean-of-four
    given:
      a: integer 2..300
      b: integer 2..300
      c: integer 2..300
      d: integer 2..300
    let:
      total: a + b + c + d
      mean: total / 4
    check:
      - (a - mean) + (b - mean) + (c - mean) + (d - mean) == 0
    bank:
      a: 82..130
      b: 90..141
      c: 75..128
      d: 95..137
    bankFilter:
      - isInteger(mean)
    zh:
      stem: 四名同学一分钟跳绳的成绩分别是<a>下、<b>下、<c>下和<d>下。他们平均每人跳多少下？
      steps: |
        先求总数：$<a>+<b>+<c>+<d>=<total>$（下）。
        平均数＝总数÷人数：$<total>\div4=<mean>$（下）。
      answer: <mean>下
    en:
      stem: In one minute, four students jump rope <a>, <b>, <c> and <d> times. What is their average number of jumps?
      steps: |
        First find the total: $<a>+<b>+<c>+<d>=<total>$.
        Share it equally among the four students: $<total>\div4=<mean>$.
      answer: <mean> jumps

  - id: score-needed
    given:
      tests: integer 2..20
      mean: decimal 1..100
      goal: decimal 1..100
    let:
      score: goal * (tests + 1) - mean * tests
    require:
      - score > 0
      - score <= 100
      - goal > mean
    check:
      - score - goal == tests * (goal - mean)
    bank:
      tests: 3..5
      mean: 76..93
      rise: 1..3
      goal: mean + rise
    zh:
      stem: 小明前<tests>次数学测验的平均成绩是<mean>分。下一次要考多少分，才能使平均成绩正好达到<goal>分？
      steps: |
        前<tests>次的总分是 $<mean>\times<tests>=<mean*tests>$（分）。
        要使<tests+1>次平均<goal>分，总分应是 $<goal>\times<tests+1>=<goal*(tests+1)>$（分）。
        两个总分的差就是下一次的成绩：$<goal*(tests+1)>-<mean*tests>=<score>$（分）。
      answer: <score>分
    en:
      stem: Max's average score on <tests> math tests is <mean>. What must he score on the next test to bring his average to exactly <goal>?
      steps: |
        His total so far is $<mean>\times<tests>=<mean*tests>$.
        To average <goal> on <tests+1> tests he needs a total of $<goal>\times<tests+1>=<goal*(tests+1)>$.
        The next score must make up the difference: $<goal*(tests+1)>-<mean*tests>=<score>$.
      answer: <score>
