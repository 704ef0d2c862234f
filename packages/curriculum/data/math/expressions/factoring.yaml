gradeBand: J2
zh:
  name: 因式分解
  idea: 把多项式写成几个整式的积：先提公因式，再看能否用公式或十字相乘。
  example: $2x^2-18=2(x^2-9)=2(x+3)(x-3)$。
  slip: 要分解到每个因式都不能再分为止，结果必须是乘积的形式。
  keywords: 因式分解，分解因式，提公因式，十字相乘，公因式，分组分解
en:
  name: Factoring
  idea: Write a polynomial as a product. Take out any common factor first, then look for a special product or a pair of numbers that fits.
  example: $2x^2-18=2(x^2-9)=2(x+3)(x-3)$.
  slip: Keep going until no factor can be factored further.
  keywords: factorize, factorise, factoring, factor completely, trinomial

families:
  - id: factor-monic-trinomial
    given:
      b: integer -10000..10000
      c: integer -10000..10000
    let:
      p: (b - sqrt(b^2 - 4 * c)) / 2
      q: b - p
    require:
      - isNonZero(b, c)
      - isInteger(p)
      - p != q
    check:
      - all(x, 0, 2, (x + p) * (x + q) == x^2 + b * x + c)
    bank:
      p: "-9..8"
      q: "-8..9"
      b: p + q
      c: p * q
    zh:
      stem: 分解因式：$x^2<b|term x><c|term>$。
      steps: |
        因为 $(x+p)(x+q)=x^2+(p+q)x+pq$，所以要找积为 $<c>$、和为 $<b>$ 的两个数。
        $<p|paren>\times<q|paren>=<c>$，$<p>+<q|paren>=<b>$，这两个数是 $<p>$ 和 $<q>$。
      answer: $(x<p|term>)(x<q|term>)$
    en:
      stem: Factor $x^2<b|term x><c|term>$.
      steps: |
        Since $(x+p)(x+q)=x^2+(p+q)x+pq$, look for two numbers with product $<c>$ and sum $<b>$.
        They are $<p>$ and $<q>$, because $<p|paren>\times<q|paren>=<c>$ and $<p>+<q|paren>=<b>$.
      answer: $(x<p|term>)(x<q|term>)$

  - id: factor-difference-of-squares
    given:
      a: integer 2..100
      c: integer 2..100000
    let:
      n: sqrt(c / a)
    require:
      - isCount(n)
    check:
      - all(x, 0, 2, a * (x + n) * (x - n) == a * x^2 - c)
      - n > 0
    bank:
      a: [2, 3, 5, 6, 7, 8]
      n: 1..10
      c: a * n^2
    zh:
      stem: 分解因式：$<a>x^2-<c>$。
      steps: |
        先提公因式<a>：$<a>(x^2-<n^2>)$。
        括号里是 $x$ 与<n>的平方差，还能继续分解：$x^2-<n^2>=(x+<n>)(x-<n>)$。
      answer: $<a>(x+<n>)(x-<n>)$
    en:
      stem: Factor $<a>x^2-<c>$ completely.
      steps: |
        Take out the common factor <a> first: $<a>(x^2-<n^2>)$.
        The bracket is a difference of squares: $x^2-<n^2>=(x+<n>)(x-<n>)$.
      answer: $<a>(x+<n>)(x-<n>)$
