gradeBand: S2
zh:
  name: 电磁感应与交变电流
  idea: 穿过回路的磁通量变化时产生感应电动势，感应电流总是阻碍这个变化。理想变压器的电压与匝数成正比。
  example: 原、副线圈的匝数比是 $10:1$，输入220 V交流电，输出22 V。
  slip: 感应电动势取决于磁通量变化的快慢，而不是磁通量的大小；变压器不能改变恒定电压。
  keywords: 电磁感应，感应电流，感应电动势，磁通量，楞次定律，变压器，交变电流，线圈，导轨，金属棒
en:
  name: Induction and alternating current
  idea: A changing magnetic flux induces an emf whose current opposes the change. An ideal transformer's voltages are in the ratio of its turns.
  example: A turns ratio of $10:1$ steps 220 V down to 22 V.
  slip: The emf depends on how fast the flux changes, so a transformer does not work on steady direct current.
  keywords: electromagnetic induction, induced current, magnetic flux, Lenz's law, transformer, alternating current

families:
  - id: transformer-voltage
    given:
      primary: integer 2..100000
      secondary: integer 2..100000
      u: decimal 1..1000000
    let:
      result: u * secondary / primary
    check:
      - result / secondary == u / primary
    bank:
      primary: [440, 550, 880, 1100, 2200]
      secondary: 20..300 by 10
      u: [110, 220]
    bankFilter:
      - isInteger(result)
    zh:
      stem: 理想变压器的原线圈有<primary>匝，副线圈有<secondary>匝。原线圈接<u> V的交流电，副线圈两端的电压是多少？
      steps: |
        两个线圈每一匝的感应电动势相同，所以 $\frac{U_2}{U_1}=\frac{n_2}{n_1}$。
        代入得 $U_2=<u>\times\frac{<secondary>}{<primary>}=<result>$ V。
      answer: <result> V
    en:
      stem: An ideal transformer has <primary> turns on its primary coil and <secondary> on its secondary. The primary is connected to an alternating supply of <u> V. What is the secondary voltage?
      steps: |
        Every turn of either coil has the same induced emf, so $\frac{V_2}{V_1}=\frac{n_2}{n_1}$.
        This gives $V_2=<u>\times\frac{<secondary>}{<primary>}=<result>$ V.
      answer: <result> V
