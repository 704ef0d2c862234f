gradeBand: J1-S2
zh:
  name: 生态系统
  idea: 生态系统由生产者、消费者、分解者和非生物环境组成。物质可以循环，能量沿食物链单向流动、逐级递减。
  example: 草→兔→鹰，每一级大约只有10%～20%的能量传给下一级。
  slip: 食物链从生产者写起，箭头指向捕食者，不写分解者。
  keywords: 生态系统，食物链，食物网，生产者，消费者，分解者，能量流动，营养级，碳循环，生物多样性
en:
  name: Ecosystems
  idea: Producers, consumers and decomposers recycle matter, but energy passes one way along a food chain and dwindles at each step.
  example: In grass → rabbit → hawk, only about a tenth of the energy reaches each next level.
  slip: The arrows show where the energy goes, so they point to the eater.
  keywords: ecosystem, food chain, food web, producer, consumer, decomposer, trophic level, carbon cycle

questions:
  - id: toxin-in-food-chain
    correct: D
    zh:
      stem: 某湖泊被难以分解的农药污染。在食物链“藻类→水蚤→小鱼→鱼鹰”中，体内农药浓度最高的是哪种生物？
      options:
        - 小鱼
        - 水蚤
        - 藻类
        - 鱼鹰
      steps: |
        这种农药难以分解和排出，会随食物进入捕食者体内并积累。
        营养级越高，积累的浓度越大，鱼鹰处在最高营养级。
    en:
      stem: A lake is polluted by a pesticide that does not break down. In the chain algae → water fleas → small fish → ospreys, which has the highest concentration?
      options:
        - Small fish
        - Water fleas
        - Algae
        - Ospreys
      steps: |
        Each animal keeps the pesticide from all the food that it eats.
        The concentration therefore rises at each level and is highest at the top.

  - id: why-food-chains-are-short
    zh:
      stem: 为什么一条食物链一般不超过五个营养级？
      steps: |
        每个营养级的能量大部分通过呼吸作用散失，或流向分解者，只有一小部分传给下一级。
        经过四五级后，剩下的能量已不足以养活更高一级的种群。
      answer: 因为能量沿食物链逐级递减
    en:
      stem: Why do food chains rarely have more than five levels?
      steps: |
        At each level, most energy is lost through respiration or passes to decomposers.
        After four or five levels, too little is left to support another population.
      answer: Because energy is lost at every level
