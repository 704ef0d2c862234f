gradeBand: J1
zh:
  name: 有理数及其运算
  idea: 减去一个数等于加上它的相反数；两数相乘除，同号得正，异号得负。先定符号，再算绝对值。
  example: $-3-(-8)=-3+8=5$；$(-4)\times(-2)=8$。
  slip: “负负得正”只用于乘除：$-3+(-5)=-8$。
  keywords: 有理数，负数，正负数，有理数的加减，有理数的乘除，有理数混合运算，零下，倒数
en:
  name: Calculating with signed numbers
  idea: Subtracting a number adds its opposite. In a product or quotient, like signs give a positive result and unlike signs a negative one.
  example: $-3-(-8)=-3+8=5$, and $(-4)\times(-2)=8$.
  slip: "Two negatives make a positive when multiplied, not when added: $-3+(-5)=-8$."
  keywords: negative numbers, negative number, rational numbers, signed numbers, below zero, integers

families:
  - id: signed-mixed-operations
    given:
      a: decimal -1000..1000
      b: decimal -1000..1000
      c: decimal -1000..1000
    let:
      product: b * c
      result: a - product
    require:
      - isNonZero(a, b, c)
      - min(a, min(b, c)) < 0
    check:
      - (a - result) / c == b
    bank:
      a: "-20..20"
      b: "-9..9"
      c: "-9..-2"
    bankFilter:
      - abs(b) > 1
    zh:
      stem: 计算：$<a>-<b|paren>\times<c|paren>$。
      steps: |
        [if product > 0] 先算乘法，同号得正：$<b|paren>\times<c|paren>=<product>$。
        [if product < 0] 先算乘法，异号得负：$<b|paren>\times<c|paren>=<product>$。
        减去一个数，等于加上它的相反数：$<a>-<product|paren>=<a>+<-product|paren>=<result>$。
      answer: $<result>$
    en:
      stem: Work out $<a>-<b|paren>\times<c|paren>$.
      steps: |
        [if product > 0] Multiply first. Like signs give a positive product: $<b|paren>\times<c|paren>=<product>$.
        [if product < 0] Multiply first. Unlike signs give a negative product: $<b|paren>\times<c|paren>=<product>$.
        Subtracting a number adds its opposite: $<a>-<product|paren>=<a>+<-product|paren>=<result>$.
      answer: $<result>$

  - id: temperature-range
    given:
      high: decimal -50..40
      low: decimal -60..-0.1
    let:
      range: high - low
    require:
      - high > low
    check:
      - low + range == high
    bank:
      high: "-4..9"
      low: "-16..-2"
    bankFilter:
      - range >= 5
      - range <= 19
    zh:
      stem: 某地一天的最高气温是 $<high>$℃，最低气温是 $<low>$℃。这一天的温差是多少？
      steps: |
        温差＝最高气温－最低气温，列式为 $<high>-<low|paren>$。
        减去一个负数，等于加上它的相反数：$<high>+<-low>=<range>$。
      answer: <range>℃
    en:
      stem: One day the highest temperature is $<high>$°C and the lowest is $<low>$°C. What is the difference between them?
      steps: |
        The difference is the highest minus the lowest: $<high>-<low|paren>$.
        Subtracting a negative number adds its opposite: $<high>+<-low>=<range>$.
      answer: <range>°C
