gradeBand: P3-P6
zh:
  name: 收入、支出与存钱
  idea: 每段时间的钱数×段数＝总钱数；收入－支出＝结余。求还要存多久，先求还差多少钱。
  example: 想买90元的书包，已有30元，每周存12元，还要存 $(90-30)\div12=5$（周）。
  slip: 按周算的钱和按月算的钱不能直接相加，要先统一时间单位。
  keywords: 工资，收入，支出，存钱，零花钱，每月存，每周存，结余，攒钱
en:
  name: Earning and saving
  idea: A rate of pay or saving times the number of periods gives the total. To reach a goal, first find how much is still missing.
  example: To buy a \$90 bag with \$30 in hand, saving \$12 a week takes $(90-30)\div12=5$ weeks.
  slip: Weekly and monthly amounts cannot be added until they cover the same length of time.
  keywords: earn, earns, earned, salary, wage, allowance, save, saves, savings, budget, per month, overtime, hourly, rent

families:
  - id: weeks-to-save
    given:
      goal: decimal 1..10000
      saved: decimal 1..10000
      weekly: decimal 1..10000
    let:
      weeks: (goal - saved) / weekly
    require:
      - isCount(weeks)
    check:
      - saved + weekly * weeks == goal
    bank:
      saved: 20..90 by 5
      weekly: [5, 6, 8, 10, 12, 15]
      weeks: 4..12
      goal: saved + weekly * weeks
    zh:
      stem: 小丽想买一双<goal>元的轮滑鞋，她已经存了<saved>元。如果以后每周存<weekly>元，还要存几周？
      steps: |
        先求还差多少钱：$<goal>-<saved>=<goal-saved>$（元）。
        再看差的钱里有几个<weekly>元：$<goal-saved>\div<weekly>=<weeks>$（周）。
      answer: <weeks>周
    en:
      stem: Lily wants a pair of skates that costs \$<goal|money>. She has already saved \$<saved|money>. If she saves \$<weekly|money> each week, how many more weeks will it take?
      steps: |
        First find how much is still missing: $<goal>-<saved>=<goal-saved>$.
        Divide by what she saves in a week: $<goal-saved>\div<weekly>=<weeks>$.
      answer: <weeks> week[s]
