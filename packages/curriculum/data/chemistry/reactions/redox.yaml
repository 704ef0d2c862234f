gradeBand: S1
zh:
  name: 氧化还原反应
  idea: 失去电子、化合价升高的物质被氧化，是还原剂；得到电子、化合价降低的物质被还原，是氧化剂。得失电子的总数相等。
  example: 氢气还原氧化铜时，氢由0价升到＋1价，是还原剂。
  slip: 氧化剂自己发生的是还原反应，不要被名称误导。
  keywords: 氧化还原，氧化剂，还原剂，被氧化，被还原，转移电子，氧化产物
en:
  name: Redox reactions
  idea: Oxidation is the loss of electrons and reduction is their gain. The electrons lost and gained are equal in number.
  example: When hydrogen reduces copper oxide, hydrogen goes from 0 to +1, so it is the reducing agent.
  slip: The oxidizing agent is the substance that gets reduced.
  keywords: redox, oxidizing agent, reducing agent, oxidation state, oxidized, reduced

questions:
  - id: reducing-agent-in-furnace
    zh:
      stem: 在高温下的反应 $\mathrm{Fe_2O_3+3CO\rightarrow2Fe+3CO_2}$ 中，还原剂是什么？每生成2 mol铁，转移多少电子？
      steps: |
        碳由＋2价升到＋4价，失去电子，所以一氧化碳是还原剂。
        每个铁原子由＋3价降到0价，得到3个电子，共转移 $2\times3=6$ mol。
      answer: 还原剂是一氧化碳，转移6 mol电子
    en:
      stem: In $\mathrm{Fe_2O_3+3CO\rightarrow2Fe+3CO_2}$, what is the reducing agent, and how many moles of electrons are transferred for 2 mol of iron?
      steps: |
        Carbon goes from +2 to +4 and loses electrons, so carbon monoxide is the reducing agent.
        Each iron atom goes from +3 to 0, so $2\times3=6$ mol of electrons are transferred.
      answer: Carbon monoxide; 6 mol
