gradeBand: P4-P6
zh:
  name: 鸡兔同笼
  idea: 先假设全是其中一种，算出与实际的总差，再除以每换一只产生的差，就得到另一种的数量。
  example: 8个头、26只脚：全是鸡只有16只脚，少10只，兔有 $10\div2=5$（只），鸡有3只。
  slip: 假设全是鸡，先求出来的是兔的只数，不要答反。
  keywords: 鸡兔同笼，假设法，鸡和兔，只脚，条腿，假设全是，倒扣，答错，三轮车
en:
  name: Chicken and rabbit problems
  idea: Suppose that all are of one kind. Divide the gap to the real total by the change that one swap makes, to count the other kind.
  example: With 8 heads and 26 legs, 8 chickens would have 16 legs, 10 too few. So there are $10\div2=5$ rabbits and 3 chickens.
  slip: Supposing that all are chickens gives the number of rabbits first. Do not swap the two answers.
  keywords: chicken-rabbit, chickens and rabbits, heads, legs, assumption method, tricycles, wheels, wrong answer, deducted

families:
  - id: chickens-and-rabbits
    given:
      heads: integer 2..10000
      legs: integer 6..40000
    let:
      extra: legs - 2 * heads
      rabbits: extra / 2
      chickens: heads - rabbits
    require:
      - isCount(rabbits, chickens)
    check:
      - chickens + rabbits == heads
      - 2 * chickens + 4 * rabbits == legs
    bank:
      chickens: 3..30
      rabbits: 2..20
      heads: chickens + rabbits
      legs: 2 * chickens + 4 * rabbits
    zh:
      stem: 笼子里有若干只鸡和兔。从上面数，有<heads>个头；从下面数，有<legs>只脚。鸡和兔各有几只？
      steps: |
        假设全是鸡，应有脚 $<heads>\times2=<2*heads>$（只）。
        比实际少 $<legs>-<2*heads>=<extra>$（只），因为每只兔都少算了2只脚。
        所以兔有 $<extra>\div2=<rabbits>$（只）。
        鸡有 $<heads>-<rabbits>=<chickens>$（只）。
      answer: 鸡有<chickens>只，兔有<rabbits>只
    en:
      stem: A farmer keeps chickens and rabbits. Together they have <heads> heads and <legs> legs. How many chickens and how many rabbits are there?
      steps: |
        If all were chickens, there would be $<heads>\times2=<2*heads>$ legs.
        That is $<legs>-<2*heads>=<extra>$ legs too few, because each rabbit has 2 more legs than a chicken.
        So the number of rabbits is $<extra>\div2=<rabbits>$.
        The rest are chickens: $<heads>-<rabbits>=<chickens>$.
      answer: <chickens> chicken[s] and <rabbits> rabbit[s]
