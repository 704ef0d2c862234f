gradeBand: P5
zh:
  name: 分数加减法
  idea: 分数单位相同才能直接相加减。异分母分数先通分，再把分子相加减，结果化成最简分数。
  example: $\frac{1}{2}+\frac{1}{3}=\frac{3}{6}+\frac{2}{6}=\frac{5}{6}$。
  slip: 不能把分子和分母分别相加：$\frac{1}{2}+\frac{1}{3}$ 不等于 $\frac{2}{5}$。
  keywords: 分数加减，异分母，同分母，通分，公分母，分数裂项
en:
  name: Adding and subtracting fractions
  idea: Only parts of the same size can be combined. Rewrite the fractions with a common denominator, combine the numerators and simplify.
  example: $\frac{1}{2}+\frac{1}{3}=\frac{3}{6}+\frac{2}{6}=\frac{5}{6}$.
  slip: 'Never add the denominators: $\frac{1}{2}+\frac{1}{3}$ is not $\frac{2}{5}$.'
  keywords: adding fractions, subtracting fractions, common denominator, addition and subtraction of fractions, unlike denominators

families:
  - id: add-unlike-fractions
    given:
      a: integer 1..200
      c: integer 1..200
      b: integer 2..200
      d: integer 2..200
    let:
      m: lcm(b, d)
      p: a * m / b
      q: c * m / d
      result: (p + q) / m
    require:
      - b != d
    check:
      - result - c / d == a / b
    bank:
      a: 1..7
      b: 2..12
      c: 1..7
      d: 3..12
    bankFilter:
      - a < b
      - c < d
      - gcd(a, b) == 1
      - gcd(c, d) == 1
      - m <= 40
    zh:
      stem: 计算：$\frac{<a>}{<b>}+\frac{<c>}{<d>}$。
      steps: |
        分母不同，分数单位就不同，要先通分。<b>和<d>的最小公倍数是<m>。
        通分后分母不变，分子相加：$\frac{<p>}{<m>}+\frac{<q>}{<m>}=\frac{<p+q>}{<m>}$。
        [if gcd(p+q, m) > 1] 分子、分母同时除以<gcd(p+q, m)>，约分得 $<result|frac>$。
      answer: $<result|frac>$
    en:
      stem: Work out $\frac{<a>}{<b>}+\frac{<c>}{<d>}$.
      steps: |
        The parts are different sizes, so find a common denominator. The least common multiple of <b> and <d> is <m>.
        Rewrite the fractions and add the numerators: $\frac{<p>}{<m>}+\frac{<q>}{<m>}=\frac{<p+q>}{<m>}$.
        [if gcd(p+q, m) > 1] Divide the numerator and the denominator by <gcd(p+q, m)> to get $<result|frac>$.
      answer: $<result|frac>$

  - id: fraction-of-field-left
    given:
      a: integer 1..100
      c: integer 1..100
      b: integer 2..100
      d: integer 2..100
    let:
      m: lcm(b, d)
      p: a * m / b
      q: c * m / d
      result: (m - p - q) / m
    require:
      - b != d
      - result > 0
    check:
      - result + a / b + c / d == 1
    bank:
      a: 1..5
      b: 2..10
      c: 1..5
      d: 3..12
    bankFilter:
      - gcd(a, b) == 1
      - gcd(c, d) == 1
      - m <= 40
    zh:
      stem: 一块菜地的 $\frac{<a>}{<b>}$ 种黄瓜，$\frac{<c>}{<d>}$ 种西红柿，其余的种茄子。种茄子的面积占这块地的几分之几？
      steps: |
        把整块地看作单位“1”。先通分，求黄瓜和西红柿共占多少：$\frac{<p>}{<m>}+\frac{<q>}{<m>}=\frac{<p+q>}{<m>}$。
        从“1”里减去这部分，就是茄子所占的：$1-\frac{<p+q>}{<m>}=<result|frac>$。
      answer: $<result|frac>$
    en:
      stem: Cucumbers take up $\frac{<a>}{<b>}$ of a garden and tomatoes take up $\frac{<c>}{<d>}$ of it. The rest is planted with beans. What fraction of the garden is planted with beans?
      steps: |
        Use the common denominator <m> to add the two known parts: $\frac{<p>}{<m>}+\frac{<q>}{<m>}=\frac{<p+q>}{<m>}$.
        The whole garden is 1, so the beans take $1-\frac{<p+q>}{<m>}=<result|frac>$.
      answer: $<result|frac>$
