gradeBand: J2-S1
zh:
  name: 新中国的建设与改革开放
  idea: 新中国成立后，通过土地改革和第一个五年计划恢复经济、起步工业化。1978年起实行改革开放，逐步建立社会主义市场经济体制。
  example: 改革从农村的家庭联产承包责任制开始，开放从深圳等经济特区起步。
  slip: 家庭联产承包给农民的是土地的经营权，土地仍归集体所有。
  keywords: 新中国，一五计划，土地改革，三大改造，人民公社，改革开放，十一届三中全会，经济特区，家庭联产承包，和平共处，一国两制
en:
  name: The People's Republic and reform
  idea: After 1949 China built a planned economy around heavy industry. From 1978 it opened to the world and gave markets a growing role.
  example: Reform began with household farming, and opening began with special economic zones such as Shenzhen.
  slip: Households gained the right to use the land; it stayed in collective ownership.
  keywords: People's Republic, Five-Year Plan, reform and opening, Deng Xiaoping, special economic zone, household responsibility

questions:
  - id: first-five-year-plan
    correct: B
    zh:
      stem: 我国第一个五年计划（1953—1957年）集中力量优先发展的是什么？
      options:
        - 轻工业
        - 重工业
        - 对外贸易
        - 服务业
      steps: |
        当时工业基础十分薄弱，连汽车、飞机都不能制造，国防也需要工业支撑。
        鞍钢的扩建和长春第一汽车制造厂的建成都是这一时期的成果。
    en:
      stem: What did China's First Five-Year Plan (1953–1957) put first?
      options:
        - Light industry
        - Heavy industry
        - Foreign trade
        - Services
      steps: |
        China had very little capacity to make steel, machines or vehicles.
        The enlarged Anshan steelworks and the Changchun truck plant date from this plan.

  - id: household-responsibility
    zh:
      stem: 家庭联产承包责任制为什么能使粮食产量迅速提高？
      steps: |
        过去集体统一劳动、平均分配，干多干少差别不大。
        承包后，农户完成上交任务，剩下的都归自己，收入与产量直接挂钩。
      answer: 它给了农民经营自主权，调动了生产积极性
    en:
      stem: Why did the household responsibility system quickly raise China's grain output?
      steps: |
        Under the communes, working harder made little difference to a family's income.
        Now a household kept whatever it grew beyond its quota.
      answer: It let farmers make their own decisions and gain from their effort
