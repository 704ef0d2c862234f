gradeBand: S1
zh:
  name: 离子反应
  idea: 溶液中的离子若能结合成沉淀、气体或水等难电离的物质，或能发生氧化还原反应，就不能大量共存。
  example: 氯化钡溶液与硫酸钠溶液反应的实质是 $\mathrm{Ba^{2+}+SO_4^{2-}=BaSO_4\downarrow}$。
  slip: 沉淀、气体和弱电解质不能拆成离子；方程式两边的电荷也要相等。
  keywords: 离子方程式，离子反应，大量共存，电解质，离子检验
en:
  name: Ionic reactions
  idea: Ions in solution react when they can form a precipitate, a gas or water. An ionic equation leaves out the ions that do not change.
  example: Barium chloride and sodium sulfate react as $\mathrm{Ba^{2+}+SO_4^{2-}\rightarrow BaSO_4}$.
  slip: Do not split solids, gases or weak acids into ions, and balance the charges as well as the atoms.
  keywords: ionic equation, spectator ions, precipitate, electrolyte, test for ions

questions:
  - id: ion-that-cannot-stay-in-acid
    correct: B
    zh:
      stem: 下列离子中，不能在强酸性溶液中大量存在的是哪一种？
      options:
        - $\mathrm{Na^+}$
        - $\mathrm{CO_3^{2-}}$
        - $\mathrm{Cl^-}$
        - $\mathrm{Mg^{2+}}$
      steps: |
        强酸性溶液中含有大量氢离子。
        碳酸根离子与氢离子反应生成二氧化碳和水，其余三种离子与氢离子不反应。
    en:
      stem: Which ion cannot remain in a strongly acidic solution?
      options:
        - $\mathrm{Na^+}$
        - $\mathrm{CO_3^{2-}}$
        - $\mathrm{Cl^-}$
        - $\mathrm{Mg^{2+}}$
      steps: |
        A strongly acidic solution is rich in hydrogen ions.
        Carbonate reacts with them to give carbon dioxide and water; the other ions do not react.
