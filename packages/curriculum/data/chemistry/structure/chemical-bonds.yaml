gradeBand: S1-S2
zh:
  name: 化学键与物质结构
  idea: 阴、阳离子之间形成离子键，原子之间通过共用电子对形成共价键。微粒间的作用力决定物质的熔点、硬度等性质。
  example: 氯化钠由离子构成，熔点高；氯化氢由分子构成，常温下是气体。
  slip: 水沸腾时克服的是分子间的作用力和氢键，共价键并没有断裂。
  keywords: 离子键，共价键，化学键，杂化，晶胞，晶体，电负性，电子排布式，氢键，电离能
en:
  name: Bonding and structure
  idea: Ionic bonds join oppositely charged ions, and covalent bonds share electron pairs. The forces between particles set a substance's melting point.
  example: Sodium chloride is a lattice of ions and melts at a high temperature; hydrogen chloride is made of molecules and is a gas.
  slip: Boiling water separates its molecules but breaks no covalent bonds.
  keywords: ionic bond, covalent bond, hybridization, crystal lattice, electronegativity, hydrogen bond

questions:
  - id: ionic-and-covalent-together
    correct: D
    zh:
      stem: 下列物质中，既含离子键又含共价键的是哪一种？
      options:
        - $\mathrm{NaCl}$
        - $\mathrm{H_2O}$
        - $\mathrm{CO_2}$
        - $\mathrm{NaOH}$
      steps: |
        氢氧化钠中，钠离子与氢氧根离子之间是离子键，氢氧根内部的氧、氢之间是共价键。
        氯化钠只含离子键，水和二氧化碳只含共价键。
    en:
      stem: Which substance has both ionic and covalent bonds?
      options:
        - $\mathrm{NaCl}$
        - $\mathrm{H_2O}$
        - $\mathrm{CO_2}$
        - $\mathrm{NaOH}$
      steps: |
        Sodium and hydroxide ions attract ionically, and within the hydroxide ion the bond is covalent.
        Sodium chloride is only ionic; water and carbon dioxide are only covalent.
