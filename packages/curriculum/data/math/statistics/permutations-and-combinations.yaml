gradeBand: S2-S3
zh:
  name: 排列与组合
  idea: 选出的元素要排顺序是排列，不计顺序是组合。组合数等于排列数除以所选元素的全排列数。
  example: 从5人中选正、副组长有 $5\times4=20$（种）；只选2名代表有 $20\div2=10$（种）。
  slip: 先判断交换两个元素后是否算不同的结果，再决定用排列还是组合。
  keywords: 排列与组合，排列组合，排列数，组合数，计数原理，捆绑法，插空法，不同的安排，排法，分配方案，排成一行，插空，捆绑
en:
  name: Permutations and combinations
  idea: A permutation counts ordered selections, and a combination unordered ones. Divide the permutations by the orderings of the chosen items to get the combinations.
  example: From 5 people, a captain and a deputy can be chosen in $5\times4=20$ ways, but two delegates in $20\div2=10$.
  slip: Ask whether swapping two chosen items gives a different result.
  keywords: permutations and combinations, permutation, combination, arrangements, arranged, committee, choose

families:
  - id: choose-boys-and-girls
    given:
      boys: integer 3..60
      girls: integer 3..60
    let:
      b: boys * (boys - 1) / 2
      g: girls * (girls - 1) / 2
      ways: b * g
    check:
      - ways == sum(k, 1, boys - 1, k) * sum(k, 1, girls - 1, k)
    bank:
      boys: 3..11
      girls: 3..10
    zh:
      stem: 从<boys>名男生和<girls>名女生中选出2名男生和2名女生参加比赛，有多少种不同的选法？
      steps: |
        选出的人不分顺序，是组合问题。选男生有 $<boys>\times<boys-1>\div2=<b>$（种）。
        选女生有 $<girls>\times<girls-1>\div2=<g>$（种）。
        两步都完成才算选好，用乘法：$<b>\times<g>=<ways>$（种）。
      answer: <ways>种
    en:
      stem: In how many ways can a team of 2 boys and 2 girls be chosen from <boys> boys and <girls> girls?
      steps: |
        Order does not matter, so the boys can be chosen in $<boys>\times<boys-1>\div2=<b>$ ways.
        The girls can be chosen in $<girls>\times<girls-1>\div2=<g>$ ways.
        Any pair of boys goes with any pair of girls: $<b>\times<g>=<ways>$.
      answer: <ways> ways
