gradeBand: P3-P4
zh:
  name: 倍的认识
  idea: 一个数里有几个另一个数，就是它的几倍。求一个数的几倍用乘法，求倍数或一倍的量用除法。
  example: 白兔6只，灰兔是白兔的4倍，灰兔有 $6\times4=24$（只）。
  slip: “倍”表示两个量的关系，不是单位，得数后面不写“倍”作单位。
  keywords: 几倍，倍数关系，倍还多，倍少，倍多，2倍，3倍，一倍数
en:
  name: Times as many
  idea: '"Times as many" compares by equal groups. Multiply to find the larger amount, and divide to find the smaller one.'
  example: There are 6 white rabbits and 4 times as many gray ones, so $6\times4=24$ are gray.
  slip: '"4 times as many" means multiply by 4; "4 more" means add 4.'
  keywords: times as many, twice as many, times as much, twice as much, half as many, three times, thrice, twice, double, triple

families:
  - id: times-and-more
    given:
      pear: integer 2..5000
      times: integer 2..20
      more: integer 1..1000
    let:
      apple: pear * times + more
    check:
      - (apple - more) / times == pear
    bank:
      pear: 14..68
      times: 2..6
      more: 3..13
    zh:
      stem: 果园里有梨树<pear>棵，苹果树的棵数比梨树的<times>倍还多<more>棵。苹果树有多少棵？
      steps: |
        把梨树的棵数看作1份，先求它的<times>倍：$<pear>\times<times>=<pear*times>$（棵）。
        苹果树比这个数还多<more>棵：$<pear*times>+<more>=<apple>$（棵）。
      answer: <apple>棵
    en:
      stem: An orchard has <pear> pear trees. The number of apple trees is <more> more than <times> times the number of pear trees. How many apple trees are there?
      steps: |
        First find <times> times the number of pear trees: $<pear>\times<times>=<pear*times>$.
        The apple trees number <more> more than that: $<pear*times>+<more>=<apple>$.
      answer: <apple> apple trees
