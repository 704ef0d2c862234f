gradeBand: S1-S2
zh:
  name: 元素周期律与周期表
  idea: 主族元素的周期数等于电子层数，族序数等于最外层电子数。同周期从左到右原子半径减小、非金属性增强；同主族从上到下相反。
  example: 硫原子的电子排布是2、8、6，位于第三周期第ⅥA族。
  slip: 电子层结构相同的离子，核电荷数越大，半径反而越小。
  keywords: 元素周期，短周期，主族元素，原子半径，非金属性，原子序数依次增大，最外层电子数，最高价氧化物
en:
  name: The periodic table
  idea: A main-group element's period is its number of shells, and its group follows its outer electrons. Atoms shrink across a period and grow down a group.
  example: Sulfur's electrons are arranged 2, 8, 6, so it is in period 3 with six outer electrons.
  slip: "More electrons do not always make a larger atom: across a period, the stronger nucleus pulls them in."
  keywords: periodic table, periodic trend, atomic radius, group, period, outer electrons

questions:
  - id: largest-atom-in-period
    correct: B
    zh:
      stem: 下列元素中，原子半径最大的是哪一种？
      options:
        - 镁
        - 钠
        - 硫
        - 氯
      steps: |
        四种元素都在第三周期，电子层数相同。
        核电荷数越小，对电子的吸引越弱，半径越大；钠的核电荷数最小。
    en:
      stem: Which of these elements has the largest atomic radius?
      options:
        - Magnesium
        - Sodium
        - Sulfur
        - Chlorine
      steps: |
        All four are in period 3, so they have the same number of shells.
        Sodium has the fewest protons and so holds its electrons least tightly.
