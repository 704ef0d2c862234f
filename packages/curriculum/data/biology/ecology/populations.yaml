gradeBand: S2
zh:
  name: 种群与群落
  idea: 同一区域内同种生物的全部个体是种群，所有种群构成群落。资源有限时，种群数量呈S形增长，最后在环境容纳量附近波动。
  example: 标记40只鼠，重捕的50只中有10只带标记，估计共有 $40\times50\div10=200$（只）。
  slip: 标记脱落会使估计值偏大，而不是偏小。
  keywords: 种群，群落，种群密度，环境容纳量，演替，标志重捕，样方，种间关系，丰富度
en:
  name: Populations and communities
  idea: A population is all the members of one species in an area, and a community is all its populations. Limited resources cap a population's size.
  example: If 40 mice are marked and 10 of a later 50 carry marks, there are about $40\times50\div10=200$.
  slip: Lost marks make the estimate too high, not too low.
  keywords: population, community, carrying capacity, succession, mark and recapture, quadrat, competition

questions:
  - id: estimate-fish-population
    zh:
      stem: 从池塘中捕获60条鲫鱼，标记后放回。几天后又捕获80条，其中12条带有标记。估计池塘中有多少条鲫鱼。
      steps: |
        重捕的鱼中带标记的比例，约等于全部鱼中带标记的比例。
        所以总数约是 $60\times80\div12=400$。
      answer: 约400条
    en:
      stem: Sixty carp are caught, marked and returned to a pond. Of 80 caught a few days later, 12 are marked. Estimate the number of carp in the pond.
      steps: |
        The marked share of the second catch should match the marked share of the whole pond.
        So the total is about $60\times80\div12=400$.
      answer: About 400

  - id: legumes-and-bacteria
    correct: D
    zh:
      stem: 根瘤菌为大豆提供含氮养料，大豆为根瘤菌提供有机物。两者的关系是什么？
      options:
        - 寄生
        - 竞争
        - 捕食
        - 互利共生
      steps: |
        两种生物共同生活，彼此都得到好处，是互利共生。
        寄生只对一方有利，对另一方有害。
    en:
      stem: Root bacteria supply a bean plant with nitrogen compounds, and the plant supplies them with sugar. What is this relationship?
      options:
        - Parasitism
        - Competition
        - Predation
        - Mutualism
      steps: |
        The two species live together and both benefit, which is mutualism.
        In parasitism, one benefits while the other is harmed.
