gradeBand: S2
zh:
  name: 原电池与电解池
  idea: 原电池把化学能变成电能，负极失电子被氧化；电解池用电能推动反应，阳极发生氧化反应。
  example: 锌、铜和稀硫酸组成的原电池中，锌是负极，电子经导线流向铜。
  slip: 电子只在导线中移动，溶液中靠离子导电。
  keywords: 原电池，电解池，电极反应，正极，负极，阳极，阴极，电池，电化学，放电，充电
en:
  name: Cells and electrolysis
  idea: A cell turns chemical energy into electricity, and electrolysis does the reverse. In both, oxidation happens at the anode.
  example: With zinc and copper in dilute acid, zinc is oxidized and electrons flow through the wire to the copper.
  slip: Electrons move only in the wires; ions carry the current in the solution.
  keywords: electrochemical cell, electrolysis, anode, cathode, electrode, battery

questions:
  - id: zinc-copper-cell
    correct: C
    zh:
      stem: 把锌片和铜片用导线连接后插入稀硫酸中。下列说法正确的是哪一个？
      options:
        - 铜片逐渐溶解
        - 电子由铜片经导线流向锌片
        - 铜片上有氢气生成
        - 锌片上发生还原反应
      steps: |
        锌比铜活泼，失去电子而溶解，电子经导线流向铜片。
        溶液中的氢离子在铜片上得到电子，生成氢气。
    en:
      stem: Strips of zinc and copper are joined by a wire and dipped in dilute sulfuric acid. Which statement is true?
      options:
        - The copper dissolves
        - Electrons flow through the wire from copper to zinc
        - Hydrogen forms on the copper
        - The zinc is reduced
      steps: |
        Zinc is more reactive, so it dissolves and its electrons flow through the wire to the copper.
        Hydrogen ions collect those electrons at the copper and form hydrogen gas.
