gradeBand: S2
zh:
  name: 机械振动与波
  idea: 波传播的是振动的形式和能量。每经过一个周期，波前进一个波长：$v=\lambda f$。
  example: 波长2 m、频率5 Hz的波，波速是10 m/s。
  slip: 介质中的质点只在平衡位置附近振动，不随波迁移。
  keywords: 简谐，波长，横波，波速，振幅，单摆，干涉，衍射，波源
en:
  name: Oscillations and waves
  idea: 'A wave carries energy and advances one wavelength in each period: $v=\lambda f$.'
  example: A wave of wavelength 2 m and frequency 5 Hz travels at 10 m/s.
  slip: The particles vibrate in place; they do not travel with the wave.
  keywords: wavelength, frequency, transverse wave, simple harmonic, pendulum, interference, diffraction

families:
  - id: wave-speed
    given:
      length: decimal 0.01..1000
      period: decimal 0.001..100
    let:
      f: 1 / period
      v: length * f
    check:
      - v * period == length
      - f * period == 1
    bank:
      length: [0.4, 0.6, 0.8, 1.2, 1.5, 2, 3, 4, 6, 8]
      period: [0.1, 0.2, 0.25, 0.4, 0.5, 0.8, 2, 4]
    zh:
      stem: 一列简谐波的波长为<length> m，周期为<period> s。求它的频率和波速。
      steps: |
        频率是周期的倒数：$f=\frac{1}{<period>}=<f>$ Hz。
        波每个周期前进一个波长：$v=\lambda f=<length>\times<f>=<v>$ m/s。
      answer: 频率为<f> Hz，波速为<v> m/s
    en:
      stem: A wave has a wavelength of <length> m and a period of <period> s. Find its frequency and its speed.
      steps: |
        Frequency is the reciprocal of the period: $f=\frac{1}{<period>}=<f>$ Hz.
        The wave advances one wavelength per cycle: $v=\lambda f=<length>\times<f>=<v>$ m/s.
      answer: <f> Hz; <v> m/s
