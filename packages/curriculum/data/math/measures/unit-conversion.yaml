gradeBand: P2-P5
zh:
  name: 单位换算
  idea: 大单位化成小单位，乘进率；小单位化成大单位，除以进率。
  example: 1千米＝1000米，所以3.5千米是 $3.5\times1000=3500$（米）。
  slip: 进率不都是10或1000：1时＝60分，1平方米＝100平方分米。
  keywords: 单位换算，进率，长度单位，质量单位，面积单位，毫米，分米，公顷，毫升，名数
en:
  name: Converting units
  idea: To change to a smaller unit, multiply by the conversion factor. To change to a larger unit, divide by it.
  example: 1 km is 1000 m, so 3.5 km is $3.5\times1000=3500$ m.
  slip: "Not every factor is 10 or 1000: an hour has 60 minutes, and a square meter has 10,000 square centimeters."
  keywords: unit conversion, convert, centimeters, millimeters, kilograms, milliliters, inches, ounces, yards, gallons

families:
  - id: to-smaller-unit
    variants:
      kilometers:
        large: { zh: 千米, en: kilometer }
        small: { zh: 米, en: meter }
        factor: 1000
      meters:
        large: { zh: 米, en: meter }
        small: { zh: 厘米, en: centimeter }
        factor: 100
      kilograms:
        large: { zh: 千克, en: kilogram }
        small: { zh: 克, en: gram }
        factor: 1000
      hours:
        large: { zh: 小时, en: hour }
        small: { zh: 分钟, en: minute }
        factor: 60
    given:
      amount: decimal 0.001..100000
    let:
      result: amount * factor
    check:
      - result / factor == amount
    bank:
      amount: 0.2..9.8 by 0.1
    zh:
      stem: <amount><large>等于多少<small>？
      steps: |
        先想进率：1<large>＝<factor><small>。
        大单位化成小单位，数会变大，要乘进率：$<amount>\times<factor>=<result>$。
      answer: <result><small>
    en:
      stem: Convert <amount> <large>[s] to <small>s.
      steps: |
        Recall that 1 <large> is <factor> <small>s.
        A smaller unit fits in more times, so multiply: $<amount>\times<factor>=<result>$.
      answer: <result> <small>[s]

  - id: to-larger-unit
    gradeBand: P4-P5
    variants:
      grams:
        large: { zh: 千克, en: kilogram }
        small: { zh: 克, en: gram }
        factor: 1000
      centimeters:
        large: { zh: 米, en: meter }
        small: { zh: 厘米, en: centimeter }
        factor: 100
      milliliters:
        large: { zh: 升, en: liter }
        small: { zh: 毫升, en: milliliter }
        factor: 1000
      meters:
        large: { zh: 千米, en: kilometer }
        small: { zh: 米, en: meter }
        factor: 1000
    given:
      amount: decimal 0.1..10000000
    let:
      result: amount / factor
    check:
      - result * factor == amount
    bank:
      share: 0.15..8.5 by 0.05
      amount: share * factor
    zh:
      stem: <amount><small>等于多少<large>？
      steps: |
        先想进率：1<large>＝<factor><small>。
        小单位化成大单位，数会变小，要除以进率：$<amount>\div<factor>=<result>$。
      answer: <result><large>
    en:
      stem: Convert <amount> <small>[s] to <large>s.
      steps: |
        Recall that 1 <large> is <factor> <small>s.
        A larger unit fits in fewer times, so divide: $<amount>\div<factor>=<result>$.
      answer: <result> <large>[s]
