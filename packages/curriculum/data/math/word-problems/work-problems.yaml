gradeBand: P6-J1
zh:
  name: 工程问题
  idea: 把全部工作看作“1”，几天完成，每天就做几分之一。合作时间＝1÷效率之和。
  example: 甲单独做要10天，乙要15天，合作要 $1\div(\frac{1}{10}+\frac{1}{15})=6$（天）。
  slip: 可以相加的是工作效率，不是天数。
  keywords: 工程问题，工作效率，单独做，合做，一项工程，注满，水管，牛吃草，合作完成，两队合作，单独完成
en:
  name: Work problems
  idea: Call the whole job 1. Someone who needs $n$ days does $\frac{1}{n}$ of it a day, and rates add when people work together.
  example: Workers who need 10 and 15 days alone take $1\div(\frac{1}{10}+\frac{1}{15})=6$ days together.
  slip: Add the rates, not the times.
  keywords: work word problems, working together, work together, alone, finish the job, fill the tank, pipes, work rate

families:
  - id: two-teams-together
    given:
      a: integer 2..365
      b: integer 2..365
    let:
      rate: 1 / a + 1 / b
      days: 1 / rate
    check:
      - days / a + days / b == 1
    bank:
      a: 3..40
      b: 4..60
    bankFilter:
      - a != b
      - isInteger(days * 5) || isInteger(days * 2)
      - b <= 4 * a
      - a <= 3 * b
    zh:
      stem: 一项工程，甲队单独做<a>天完成，乙队单独做<b>天完成。两队合作，几天可以完成？
      steps: |
        把这项工程看作“1”，甲队每天做 $\frac{1}{<a>}$，乙队每天做 $\frac{1}{<b>}$。
        合作时每天做 $\frac{1}{<a>}+\frac{1}{<b>}=<rate|frac>$。
        工作时间＝工作总量÷工作效率：$1\div<rate|frac>=<days|frac>$（天）。
      answer: $<days|frac>$ 天
    en:
      stem: Team A can finish a job alone in <a> days, and Team B can finish it alone in <b> days. How many days do they need if they work together?
      steps: |
        In one day, Team A does $\frac{1}{<a>}$ of the job and Team B does $\frac{1}{<b>}$.
        Together they do $\frac{1}{<a>}+\frac{1}{<b>}=<rate|frac>$ of it each day.
        Divide the whole job by that rate: $1\div<rate|frac>=<days|frac>$.
      answer: $<days|frac>$ day[s]
