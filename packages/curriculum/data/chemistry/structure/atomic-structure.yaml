gradeBand: J3-S1
zh:
  name: 原子结构
  idea: 原子中，质子数＝核电荷数＝核外电子数；质量数＝质子数＋中子数。质子数决定元素的种类。
  example: 钠原子有11个质子，质量数是23，所以有12个中子、11个电子。
  slip: 原子变成离子时，改变的是电子数，质子数不变。
  keywords: 质子数，中子数，核外电子，质量数，同位素，原子结构，核电荷数
en:
  name: Atomic structure
  idea: The number of protons fixes the element, and a neutral atom has as many electrons. The mass number counts protons plus neutrons.
  example: Sodium-23 has 11 protons, so it has 12 neutrons and 11 electrons.
  slip: Forming an ion changes the electrons, never the protons.
  keywords: protons, neutrons, electrons, mass number, isotope, atomic number

questions:
  - id: particles-in-aluminum-ion
    zh:
      stem: 铝的原子序数是13。质量数为27的铝离子 $\mathrm{Al^{3+}}$ 中，质子、中子和电子各有多少个？
      steps: |
        质子数等于原子序数，是13；中子数是 $27-13=14$。
        带3个单位正电荷，说明失去了3个电子，电子数是 $13-3=10$。
      answer: 13个质子，14个中子，10个电子
    en:
      stem: Aluminum has atomic number 13. How many protons, neutrons and electrons are in an $\mathrm{Al^{3+}}$ ion of mass number 27?
      steps: |
        The atomic number gives 13 protons, and the neutrons number $27-13=14$.
        A charge of 3+ means that 3 electrons have been lost, leaving $13-3=10$.
      answer: 13 protons, 14 neutrons and 10 electrons
