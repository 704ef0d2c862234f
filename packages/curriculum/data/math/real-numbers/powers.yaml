gradeBand: J1-J2
zh:
  name: 乘方与幂的运算
  idea: 同底数幂相乘，指数相加；相除，指数相减；幂的乘方，指数相乘。
  example: $(a^2)^3\cdot a^4=a^6\cdot a^4=a^{10}$。
  slip: $-3^2$ 等于 $-9$，而 $(-3)^2$ 等于9，要看负号在不在底数里。
  keywords: 乘方，幂的运算，同底数幂，幂的乘方，积的乘方，零指数，负整数指数，底数
en:
  name: Powers and exponent laws
  idea: With the same base, add exponents to multiply and subtract them to divide. For a power of a power, multiply them.
  example: $(a^2)^3\cdot a^4=a^6\cdot a^4=a^{10}$.
  slip: "$-3^2$ is $-9$ but $(-3)^2$ is 9: check whether the sign is part of the base."
  keywords: power, powers, exponent, exponents, index laws, squared, cubed

families:
  - id: power-of-power-times-power
    gradeBand: J2
    given:
      m: integer 2..20
      n: integer 2..20
      k: integer 2..20
    let:
      e: m * n + k
    require:
      - e <= 64
    check:
      - (2^m)^n * 2^k == 2^e
    bank:
      m: 2..6
      n: 2..5
      k: 2..7
    zh:
      stem: 计算：$(a^{<m>})^{<n>}\cdot a^{<k>}$。
      steps: |
        幂的乘方，底数不变，指数相乘：$(a^{<m>})^{<n>}=a^{<m*n>}$。
        同底数幂相乘，底数不变，指数相加：$a^{<m*n>}\cdot a^{<k>}=a^{<e>}$。
      answer: $a^{<e>}$
    en:
      stem: Simplify $(a^{<m>})^{<n>}\cdot a^{<k>}$.
      steps: |
        For a power of a power, multiply the exponents: $(a^{<m>})^{<n>}=a^{<m*n>}$.
        To multiply powers of one base, add the exponents: $a^{<m*n>}\cdot a^{<k>}=a^{<e>}$.
      answer: $a^{<e>}$
