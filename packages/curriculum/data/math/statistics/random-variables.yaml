gradeBand: S2-S3
zh:
  name: 随机变量及其分布
  idea: 分布列列出随机变量的每个取值及其概率，期望是取值与概率乘积之和。二项分布的期望是 $np$，方差是 $np(1-p)$。
  example: 投篮10次，每次命中率0.6且互不影响，命中次数的期望是 $10\times0.6=6$。
  slip: 不放回抽样的各次结果不独立，不能当作二项分布。
  keywords: 分布列，数学期望，随机变量，二项分布，正态分布，相互独立，条件概率，超几何分布
en:
  name: Random variables
  idea: The expected value adds each value times its probability. A binomial variable has mean $np$ and variance $np(1-p)$.
  example: In 10 independent shots that each score with probability 0.6, the expected number of hits is $10\times0.6=6$.
  slip: Draws without replacement are not independent, so they are not binomial.
  keywords: random variable, expected value, binomial distribution, normal distribution, independent events, conditional probability

families:
  - id: at-least-one-hit
    given:
      p: decimal 0.01..0.99
      q: decimal 0.01..0.99
    let:
      chance: 1 - (1 - p) * (1 - q)
    check:
      - chance == p * q + p * (1 - q) + (1 - p) * q
    bank:
      p: 0.4..0.9 by 0.05
      q: 0.3..0.9 by 0.1
    zh:
      stem: 甲、乙两人各射击一次，命中的概率分别是<p>和<q>，且互不影响。求至少有一人命中的概率。
      steps: |
        “至少一人命中”的对立事件是“两人都没命中”，先求后者更简单。
        两人相互独立，都没命中的概率是 $<1-p>\times<1-q>=<1-chance>$。
        所求概率是 $1-<1-chance>=<chance>$。
      answer: <chance>
    en:
      stem: Two archers each shoot once, independently. They hit the target with probabilities <p> and <q>. Find the probability that at least one hits it.
      steps: |
        It is easier to find the opposite event, that both miss.
        The shots are independent, so both miss with probability $<1-p>\times<1-q>=<1-chance>$.
        The required probability is $1-<1-chance>=<chance>$.
      answer: <chance>
