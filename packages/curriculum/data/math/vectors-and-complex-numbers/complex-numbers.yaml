gradeBand: S1-S2
zh:
  name: 复数
  idea: 复数 $a+bi$ 按多项式的法则运算，再把 $i^2$ 换成 $-1$；做除法时，分子、分母同乘分母的共轭复数。
  example: $(1+2i)(3-i)=3+5i-2i^2=5+5i$。
  slip: $a+bi$ 的虚部是实数 $b$，不是 $bi$。
  keywords: 复数，虚数单位，共轭复数，纯虚数，实部，虚部，复平面，复数的，虚数
en:
  name: Complex numbers
  idea: Calculate with $a+bi$ as with polynomials, replacing $i^2$ by $-1$. To divide, multiply top and bottom by the denominator's conjugate.
  example: $(1+2i)(3-i)=3+5i-2i^2=5+5i$.
  slip: The imaginary part of $a+bi$ is the real number $b$, not $bi$.
  keywords: complex number, imaginary, conjugate, real part, modulus, complex plane, i z, z i

families:
  - id: multiply-complex-numbers
    given:
      a: integer -100..100
      b: integer -100..100
      c: integer -100..100
      d: integer -100..100
    let:
      re: a * c - b * d
      im: a * d + b * c
    require:
      - isNonZero(a, b, c, d, re)
    check:
      - (re * c + im * d) / (c^2 + d^2) == a
      - (im * c - re * d) / (c^2 + d^2) == b
    bank:
      a: 1..5
      b: "-4..4"
      c: 1..4
      d: "-5..5"
    zh:
      stem: 已知 $i$ 是虚数单位，计算 $(<a><b|term i>)(<c><d|term i>)$。
      steps: |
        像多项式一样展开：$<a*c><a*d|term i><b*c|term i><b*d|term i^2>$。
        因为 $i^2=-1$，实部是 $<a*c><-b*d|term>=<re>$，虚部是 $<a*d><b*c|term>=<im>$。
      answer: $<re><im|term i>$
    en:
      stem: Multiply the complex numbers $(<a><b|term i>)(<c><d|term i>)$.
      steps: |
        Expand as with polynomials: $<a*c><a*d|term i><b*c|term i><b*d|term i^2>$.
        Since $i^2=-1$, the real part is $<a*c><-b*d|term>=<re>$ and the imaginary part is $<a*d><b*c|term>=<im>$.
      answer: $<re><im|term i>$
