gradeBand: P3-P5
zh:
  name: 小数的意义与加减法
  idea: 小数表示十分之几、百分之几……加减时把小数点对齐，就是把相同数位对齐。
  example: $3.5+1.27=3.50+1.27=4.77$。
  slip: 不要像整数那样把末位对齐；位数多的小数不一定大，0.5比0.48大。
  keywords: 小数加减，小数的意义，小数点对齐，十分位，百分位，小数的性质，一位小数，两位小数
en:
  name: Adding and subtracting decimals
  idea: Decimal places count tenths, hundredths and so on. Line up the decimal points so that like places are combined.
  example: $3.5+1.27=3.50+1.27=4.77$.
  slip: "Do not line up the last digits. A longer decimal is not always larger: 0.5 is more than 0.48."
  keywords: addition and subtraction of decimals, decimal, decimals, tenths, hundredths, thousandths, decimal point

families:
  - id: ribbon-remaining
    gradeBand: P4
    given:
      length: decimal 0.01..1000
      a: decimal 0.01..1000
      b: decimal 0.01..1000
    let:
      left: length - (a + b)
    require:
      - left > 0
    check:
      - left + b + a == length
    bank:
      length: 8..20
      a: 1.2..4.8 by 0.3
      b: 1.15..3.95 by 0.1
    zh:
      stem: 一根彩带长<length>米，第一次用去<a>米，第二次用去<b>米。还剩多少米？
      steps: |
        先求两次一共用去多少，相同数位对齐再加：$<a>+<b>=<a+b>$（米）。
        再从全长里减去用掉的：$<length>-<a+b>=<left>$（米）。
      answer: <left>米
    en:
      stem: A ribbon is <length> m long. Mia cuts off <a> m and then another <b> m. How many meters of ribbon are left?
      steps: |
        Add the two pieces, lining up like places: $<a>+<b>=<a+b>$.
        Subtract that from the whole length: $<length>-<a+b>=<left>$.
      answer: <left> m
