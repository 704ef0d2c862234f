gradeBand: S2-S3
zh:
  name: 气体与热力学定律
  idea: 一定质量的理想气体，$\frac{pV}{T}$ 保持不变。内能的变化等于吸收的热量与外界对它做的功之和。
  example: 温度不变时，把气体的体积压缩到一半，压强变为2倍。
  slip: 公式中的温度必须用热力学温度：27℃约是300 K。
  keywords: 理想气体，玻意耳，热力学第一定律，分子动理论，气缸，汽缸，活塞，内能，等温，布朗运动
en:
  name: Gases and thermodynamics
  idea: For a fixed amount of ideal gas, $\frac{pV}{T}$ is constant. Its internal energy changes by the heat added plus the work done on it.
  example: Halving the volume at constant temperature doubles the pressure.
  slip: "Use kelvins: 27°C is about 300 K."
  keywords: ideal gas, Boyle's law, first law of thermodynamics, internal energy, piston, kelvin

families:
  - id: isothermal-compression
    given:
      p: decimal 1..100000
      before: decimal 0.01..10000
      after: decimal 0.01..10000
    let:
      result: p * before / after
    require:
      - before != after
    check:
      - result / p == before / after
    bank:
      p: [100, 120, 150, 200]
      before: 3..12
      after: 1.5..8 by 0.5
    bankFilter:
      - after < before
      - isInteger(result)
    zh:
      stem: 一定质量的理想气体，压强为<p> kPa，体积为<before> L。保持温度不变，使体积变为<after> L，此时的压强是多少？
      steps: |
        质量和温度都不变，由玻意耳定律得 $p_1V_1=p_2V_2$。
        所以 $p_2=\frac{<p>\times<before>}{<after>}=<result>$ kPa。
      answer: <result> kPa
    en:
      stem: A fixed mass of ideal gas occupies <before> L at <p> kPa. Its volume is changed to <after> L at constant temperature. What is its new pressure?
      steps: |
        With the mass and temperature fixed, Boyle's law gives $p_1V_1=p_2V_2$.
        So $p_2=\frac{<p>\times<before>}{<after>}=<result>$ kPa.
      answer: <result> kPa
