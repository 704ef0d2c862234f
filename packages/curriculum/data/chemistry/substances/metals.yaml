gradeBand: J3-S1
zh:
  name: 金属及其化合物
  idea: 在金属活动性顺序中，排在氢前面的金属能置换出稀盐酸、稀硫酸中的氢；较活泼的金属一般能把较不活泼的金属从其盐溶液中置换出来。
  example: 铁钉放入硫酸铜溶液，表面析出红色的铜，说明铁比铜活泼。
  slip: 铁与稀酸或硫酸铜溶液反应，生成的是亚铁盐，铁显＋2价。
  keywords: 金属活动性，置换反应，合金，生锈，铝热反应，过氧化钠，氢氧化铝，金属的冶炼，铁粉
en:
  name: Metals and reactivity
  idea: Metals above hydrogen in the reactivity series release it from dilute acids. A more reactive metal displaces a less reactive one from its salt solution.
  example: An iron nail in copper sulfate solution gains a coat of copper, so iron is the more reactive.
  slip: In these reactions iron forms iron(II) salts, not iron(III).
  keywords: reactivity series, displacement reaction, alloy, rusting, extraction of metals

questions:
  - id: order-three-metals
    zh:
      stem: 把金属X、Y、Z分别放入稀硫酸中，只有Y产生气泡；把X放入Z的硝酸盐溶液中，X表面有Z析出。三种金属的活动性由强到弱怎样排列？
      steps: |
        只有Y能与稀硫酸反应，说明Y排在氢前，最活泼。
        X能把Z从盐溶液中置换出来，说明X比Z活泼。
      answer: Y、X、Z
    en:
      stem: Of metals X, Y and Z, only Y fizzes in dilute sulfuric acid. X displaces Z from a solution of its nitrate. List the metals from most to least reactive.
      steps: |
        Only Y releases hydrogen from the acid, so it is the most reactive.
        X pushes Z out of its salt, so X is more reactive than Z.
      answer: Y, X, Z
