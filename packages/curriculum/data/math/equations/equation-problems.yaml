gradeBand: P5-J1
zh:
  name: 列方程解应用题
  idea: 设未知数，用它表示其他的量，再找一个能用两种方式表示的量，列出方程。
  example: 出租车起步价8元，之后每千米2元，共付20元。由 $8+2x=20$ 得起步后又行了6千米。
  slip: 设未知数和作答都要写单位，还要检验结果是否符合实际。
  keywords: 列方程解应用题，列方程，等量关系，设未知数，依题意，根据题意得，可列方程，配套
en:
  name: Word problems with equations
  idea: Name the unknown, express the other amounts with it, and write one quantity in two ways.
  example: A taxi charges \$8 plus \$2 a kilometer. For a \$20 fare, $8+2x=20$ gives 6 km.
  slip: Say what the letter stands for, and check that the answer makes sense in the story.
  keywords: equation word problems, let x be, let x represent, write an equation, set up an equation, solving for x, combining like terms

families:
  - id: transfer-between-teams
    gradeBand: J1
    given:
      a: integer 2..5000
      b: integer 2..5000
      times: integer 2..10
    let:
      x: (times * b - a) / (times + 1)
    require:
      - isCount(x)
      - x < b
    check:
      - a + x == times * (b - x)
    bank:
      rest: 8..30
      times: 2..3
      x: 3..12
      b: rest + x
      a: times * rest - x
    zh:
      stem: 甲队有<a>人，乙队有<b>人。从乙队调多少人到甲队，才能使甲队的人数是乙队的<times>倍？
      steps: |
        设调 $x$ 人。调动后甲队有 $(<a>+x)$ 人，乙队有 $(<b>-x)$ 人。
        根据倍数关系列方程：$<a>+x=<times>(<b>-x)$。
        去括号、移项得 $<times+1>x=<times*b-a>$，所以 $x=<x>$。
      answer: <x>人
    en:
      stem: Team A has <a> workers and Team B has <b>. How many workers must move from Team B to Team A so that Team A has <times> times as many as Team B?
      steps: |
        Let $x$ workers move. Then Team A has $<a>+x$ and Team B has $<b>-x$.
        The condition gives $<a>+x=<times>(<b>-x)$.
        Expanding and collecting terms gives $<times+1>x=<times*b-a>$, so $x=<x>$.
      answer: <x> worker[s]
