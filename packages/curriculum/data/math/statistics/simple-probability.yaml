gradeBand: P5-S1
zh:
  name: 可能性与古典概型
  idea: 所有结果的可能性相同时，事件的概率＝它包含的结果数÷全部结果数。
  example: 掷一枚骰子，点数是偶数的概率是 $\frac{3}{6}=\frac{1}{2}$。
  slip: 列出的结果必须等可能：掷两枚硬币，“一正一反”包含两种结果。
  keywords: 概率，可能性，古典概型，随机摸出，掷骰子，骰子，树状图，等可能，必然事件，基本事件，几何概型
en:
  name: Simple probability
  idea: When all outcomes are equally likely, a probability is the number of favorable outcomes over the number of all outcomes.
  example: The probability of rolling an even number on a die is $\frac{3}{6}=\frac{1}{2}$.
  slip: "The outcomes must be equally likely: with two coins, one head and one tail can happen in two ways."
  keywords: probability, at random, randomly, likely, dice, fair coin, spinner, chance

families:
  - id: draw-a-red-ball
    gradeBand: J3
    given:
      red: integer 1..1000
      white: integer 1..1000
      black: integer 1..1000
    let:
      total: red + white + black
      chance: red / total
    check:
      - chance + white / total + black / total == 1
    bank:
      red: 2..9
      white: 2..8
      black: 2..7
    zh:
      stem: 袋中有<red>个红球、<white>个白球和<black>个黑球，它们除颜色外完全相同。随机摸出一个球，摸到红球的概率是多少？
      steps: |
        每个球被摸到的可能性相同，共有 $<red>+<white>+<black>=<total>$（种）结果。
        其中摸到红球的结果有<red>种，概率是 $<red>\div<total>=<chance|frac>$。
      answer: $<chance|frac>$
    en:
      stem: A bag holds <red> red, <white> white and <black> black balls that differ only in color. One ball is drawn at random. What is the probability that it is red?
      steps: |
        Each ball is equally likely, so there are $<red>+<white>+<black>=<total>$ outcomes.
        Of these, <red> [is|are] red, so the probability is $<red>\div<total>=<chance|frac>$.
      answer: $<chance|frac>$

  - id: two-red-without-replacement
    gradeBand: J3-S1
    given:
      red: integer 2..100
      white: integer 1..100
    let:
      total: red + white
      chance: red / total * (red - 1) / (total - 1)
    check:
      - chance * sum(k, 1, total - 1, k) == sum(k, 1, red - 1, k)
    bank:
      red: 2..10
      white: 2..9
    zh:
      stem: 袋中有<red>个红球和<white>个白球，不放回地随机摸出两个球。两个都是红球的概率是多少？
      steps: |
        第一次摸到红球的概率是 $\frac{<red>}{<total>}$。
        不放回，袋中还剩<total-1>个球，其中红球<red-1>个。
        两次都摸到红球的概率是 $\frac{<red>}{<total>}\times\frac{<red-1>}{<total-1>}=<chance|frac>$。
      answer: $<chance|frac>$
    en:
      stem: A bag holds <red> red and <white> white balls. Two are drawn at random without replacement. What is the probability that both are red?
      steps: |
        The first ball is red with probability $\frac{<red>}{<total>}$.
        It is not put back, so <total-1> balls remain, of which <red-1> [is|are] red.
        Multiply the two chances: $\frac{<red>}{<total>}\times\frac{<red-1>}{<total-1>}=<chance|frac>$.
      answer: $<chance|frac>$
