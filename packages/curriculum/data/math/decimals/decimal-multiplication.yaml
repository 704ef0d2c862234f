gradeBand: P5
zh:
  name: 小数乘除法
  idea: 小数乘法先按整数算，因数共有几位小数，积就点几位；除数是小数时，被除数和除数同时扩大，使除数变成整数。
  example: $1.2\times0.3=0.36$；$7.2\div0.6=72\div6=12$。
  slip: 积的末尾有0时，要先点小数点，再去掉末尾的0。
  keywords: 小数乘法，小数除法，小数乘除，小数点移动，小数点向，循环小数，小数四则，小数巧算
en:
  name: Multiplying and dividing decimals
  idea: Multiply as whole numbers, then give the product as many decimal places as the factors have together. To divide, scale both numbers until the divisor is whole.
  example: $1.2\times0.3=0.36$, and $7.2\div0.6=72\div6=12$.
  slip: Place the decimal point before you drop any zero at the end of the product.
  keywords: multiplication and division of decimals, decimal places, recurring decimal, repeating decimal, move the decimal point

families:
  - id: price-by-weight
    given:
      price: decimal 0.1..200
      weight: decimal 0.1..100
    let:
      places: decimals(price) + decimals(weight)
      a: price * 10^decimals(price)
      b: weight * 10^decimals(weight)
      cost: a * b / 10^places
    require:
      - places > 0
      - decimals(cost) <= 2
    check:
      - cost / weight == price
    bank:
      price: 2.4..9.8 by 0.2
      weight: 1.5..4.5 by 0.5
    zh:
      stem: 苹果每千克<price>元，妈妈买了<weight>千克，应付多少元？
      steps: |
        单价×数量＝总价，列式为 $<price>\times<weight>$。
        先不看小数点，按整数乘：$<a>\times<b>=<a*b>$。
        两个因数共有<places>位小数，从积的右边起数出<places>位点上小数点，得<cost>。
      answer: <cost>元
    en:
      stem: Apples cost \$<price|money> per kilogram. How much do <weight> kg of apples cost?
      steps: |
        The cost is the unit price times the weight: $<price>\times<weight>$.
        Multiply without the decimal points: $<a>\times<b>=<a*b>$.
        The factors have <places> decimal place[s] in all, so move the point that far to the left to get <cost>.
      answer: \$<cost|money>

  - id: bottles-of-oil
    given:
      total: decimal 0.1..10000
      each: decimal 0.05..20
    let:
      scale: 10^decimals(each)
      bottles: total / each
    require:
      - scale > 1
      - isCount(bottles)
    check:
      - bottles * each == total
    bank:
      each: [0.4, 0.6, 0.75, 0.8, 1.2, 1.5, 2.5]
      bottles: 6..36
      total: each * bottles
    zh:
      stem: 把<total>升油分装到瓶子里，每瓶装<each>升，可以装多少瓶？
      steps: |
        求<total>里面有几个<each>，用除法：$<total>\div<each>$。
        被除数和除数同时乘<scale>，商不变，除数就成了整数：$<total*scale>\div<each*scale>=<bottles>$（瓶）。
      answer: <bottles>瓶
    en:
      stem: A cook pours <total> L of oil into bottles that hold <each> L each. How many bottles can be filled?
      steps: |
        We need the number of times <each> fits into <total>, so divide: $<total>\div<each>$.
        Multiplying both numbers by <scale> keeps the quotient and makes the divisor whole: $<total*scale>\div<each*scale>=<bottles>$.
      answer: <bottles> bottle[s]
