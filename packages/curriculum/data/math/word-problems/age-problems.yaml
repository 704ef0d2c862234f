gradeBand: P3-P6
zh:
  name: 年龄问题
  idea: 两人的年龄同时增加，年龄差始终不变，倍数关系却年年在变。
  example: 爸爸35岁，儿子7岁，相差28岁。爸爸的年龄是儿子的3倍时，儿子 $28\div2=14$（岁）。
  slip: 过了几年，每个人都要长几岁，不能只给一个人加。
  keywords: 年龄问题，年龄，年龄差，岁，几年后，几年前
en:
  name: Age problems
  idea: Everyone ages at the same rate, so the difference between two ages never changes, although their ratio does.
  example: A father is 35 and his son 7, a gap of 28. When the father is 3 times as old, the son is $28\div2=14$.
  slip: When years pass, add them to every person's age.
  keywords: age problems, years old, how old, older than, younger than, years ago, age, ages

families:
  - id: years-until-multiple
    given:
      father: integer 21..70
      son: integer 1..40
      times: integer 2..10
    let:
      gap: father - son
      then: gap / (times - 1)
      years: then - son
    require:
      - gap >= 20
      - isCount(years)
    check:
      - father + years == times * (son + years)
    bank:
      son: 2..14
      gap: 22..36
      father: son + gap
      times: 2..5
    bankFilter:
      - years <= 20
    zh:
      stem: 今年爸爸<father>岁，儿子<son>岁。几年后爸爸的年龄正好是儿子的<times>倍？
      steps: |
        两人的年龄差不变，始终是 $<father>-<son>=<gap>$（岁）。
        那时儿子的年龄是1份，爸爸是<times>份，儿子的年龄是 $<gap>\div(<times>-1)=<then>$（岁）。
        还要过 $<then>-<son>=<years>$（年）。
      answer: <years>年后
    en:
      stem: A father is <father> years old and his son is <son>. In how many years will the father be exactly <times> times as old as his son?
      steps: |
        The gap between their ages is always $<father>-<son>=<gap>$ years.
        At that time the son's age is 1 part and the father's is <times> parts, so the son is $<gap>\div(<times>-1)=<then>$.
        That is $<then>-<son>=<years>$ year[s] from now.
      answer: In <years> year[s]
