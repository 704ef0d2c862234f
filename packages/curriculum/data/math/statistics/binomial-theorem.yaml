gradeBand: S2-S3
zh:
  name: 二项式定理
  idea: $(a+b)^n$ 展开式的通项是 $C_n^k a^{n-k}b^k$。求某一项时，先由指数确定 $k$。
  example: $(1+2x)^4$ 中 $x^2$ 的系数是 $6\times2^2=24$。
  slip: 项的系数包含字母前的数和符号，与二项式系数不是一回事。
  keywords: 二项式，二项式定理，展开式，展开式中，二项式系数，的系数为
en:
  name: The binomial theorem
  idea: The general term of $(a+b)^n$ is $\binom{n}{k}a^{n-k}b^k$. Use the required power to find $k$.
  example: The coefficient of $x^2$ in $(1+2x)^4$ is $6\times2^2=24$.
  slip: Raise the whole term, with its number and sign, to the power.
  keywords: binomial theorem, binomial expansion, expansion of, binomial coefficient, Pascal's triangle

families:
  - id: coefficient-of-cube
    given:
      a: integer -10..10
      n: integer 4..30
    let:
      ways: n * (n - 1) * (n - 2) / 6
      coefficient: ways * a^3
    require:
      - a != 0
    check:
      - coefficient == sum(k, 2, n - 1, a * a * a * k * (k - 1) / 2)
    bank:
      a: "-5..5"
      n: 4..10
    zh:
      stem: 求 $(1<a|term x>)^{<n>}$ 的展开式中 $x^3$ 的系数。
      steps: |
        要得到 $x^3$，需从<n>个因式中选3个取 $<a|lead x>$，其余取1，选法有 $C_{<n>}^3=<ways>$（种）。
        所以系数是 $<ways>\times<a|paren>^3=<coefficient>$。
      answer: $<coefficient>$
    en:
      stem: Find the coefficient of $x^3$ in the expansion of $(1<a|term x>)^{<n>}$.
      steps: |
        An $x^3$ term takes $<a|lead x>$ from 3 of the <n> factors, which can be chosen in $\binom{<n>}{3}=<ways>$ ways.
        So the coefficient is $<ways>\times<a|paren>^3=<coefficient>$.
      answer: $<coefficient>$
