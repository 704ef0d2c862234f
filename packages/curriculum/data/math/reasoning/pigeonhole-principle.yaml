gradeBand: P5-P6
zh:
  name: 抽屉原理
  idea: 要“保证”某事发生，就先想最不利的情况，再多取一个。
  example: 有3种颜色的球，最不利时每种各取1个，所以取4个才能保证有2个同色。
  slip: “保证”不是“可能”，不能按运气最好的情况算。
  keywords: 抽屉原理，鸽巢，最不利，才能保证，至少取出，至少摸出，保证有
en:
  name: The pigeonhole principle
  idea: To guarantee something, imagine the unluckiest case and then take one more.
  example: With 3 colors, you might first draw one of each, so it takes 4 balls to be sure of a matching pair.
  slip: '"Guarantee" is about the worst luck, not the best.'
  keywords: pigeonhole, worst case, to guarantee, to be sure, to ensure, without looking

families:
  - id: balls-to-guarantee
    given:
      colors: integer 2..20
      each: integer 2..1000
      same: integer 2..100
    let:
      worst: colors * (same - 1)
      needed: worst + 1
    require:
      - each >= same
    check:
      - ceil(needed / colors) == same
      - ceil((needed - 1) / colors) < same
    bank:
      colors: 3..6
      each: [8, 10, 12, 15, 20]
      same: 2..6
    zh:
      stem: 袋子里有<colors>种颜色的球各<each>个。闭着眼睛至少摸出多少个球，才能保证有<same>个球颜色相同？
      steps: |
        最不利的情况是每种颜色都摸出了<same-1>个：$<colors>\times<same-1>=<worst>$（个）。
        再摸1个，无论是什么颜色，都会有<same>个同色：$<worst>+1=<needed>$（个）。
      answer: <needed>个
    en:
      stem: A bag holds balls in <colors> colors, with <each> of each color. How many balls must you take without looking to be sure of having <same> of the same color?
      steps: |
        In the worst case you take <same-1> of every color first: $<colors>\times<same-1>=<worst>$.
        The next ball, whatever its color, completes a set: $<worst>+1=<needed>$.
      answer: <needed> balls
