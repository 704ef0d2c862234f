gradeBand: P3-P5
zh:
  name: 四则混合运算
  idea: 有括号先算括号里的；没有括号先乘除、后加减；同级运算从左往右依次计算。
  example: $60-24\div4\times2=60-6\times2=60-12=48$。
  slip: 乘和除是同一级，不是“先乘后除”；加和减也一样。
  keywords: 四则混合运算，运算顺序，脱式计算，综合算式，先算乘除，小括号，整数加减，四则运算，算式
en:
  name: Order of operations
  idea: Work out brackets first, then multiplication and division, then addition and subtraction. Within a level, go from left to right.
  example: $60-24\div4\times2=60-6\times2=60-12=48$.
  slip: Multiplication does not outrank division. Whichever comes first from the left is done first.
  keywords: order of operations, mixed operations, brackets, parentheses, evaluate, whole numbers addition and subtraction, value of the expression

families:
  - id: brackets-then-product
    given:
      a: integer 1..10000
      b: integer 1..10000
      c: integer 1..10000
      d: integer 1..10000
    let:
      result: a + (b - c) * d
    require:
      - b > c
    check:
      - result == a + b * d - c * d
    bank:
      a: 25..180 by 5
      b: 31..86
      c: 12..29
      d: 3..9
    zh:
      stem: 脱式计算：$<a>+(<b>-<c>)\times<d>$。
      steps: |
        有括号，先算括号里的：$<b>-<c>=<b-c>$。
        再算乘法：$<b-c>\times<d>=<(b-c)*d>$。
        最后算加法：$<a>+<(b-c)*d>=<result>$。
      answer: <result>
    en:
      stem: Work out $<a>+(<b>-<c>)\times<d>$.
      steps: |
        Brackets come first: $<b>-<c>=<b-c>$.
        Multiply before adding: $<b-c>\times<d>=<(b-c)*d>$.
        Add last: $<a>+<(b-c)*d>=<result>$.
      answer: <result>
