gradeBand: P6-J1
zh:
  name: 折扣与利润
  idea: 现价＝原价×折扣；利润＝售价－进价；利润率＝利润÷进价。
  example: 进价80元的商品卖100元，利润率是 $(100-80)\div80=25\%$。
  slip: 打八折是按原价的80%出售，便宜的只是20%；利润率要除以进价而不是售价。
  keywords: 经济问题，折扣，打折，八折，原价，现价，利润，进价，售价，成本，标价，定价，盈利，亏损
en:
  name: Discount and profit
  idea: A discount is a percentage of the original price. Profit is the selling price minus the cost, and its rate is measured against the cost.
  example: An item bought for \$80 and sold for \$100 makes a profit of $(100-80)\div80=25\%$.
  slip: The discount is what you save, not what you pay. At 20% off you pay 80%.
  keywords: discount, on sale, % off, profit, original price, selling price, cost price, coupon, economics, markup

families:
  - id: sale-price
    given:
      price: decimal 1..100000
      off: decimal 1..99
    let:
      sale: price * (100 - off) / 100
    require:
      - decimals(sale) <= 2
    check:
      - (price - sale) / price == off / 100
    bank:
      price: 60..480 by 20
      off: 10..45 by 5
    zh:
      stem: 一件外套原价<price>元，现在降价<off>%出售。现价是多少元？
      steps: |
        把原价看作单位“1”，现价是原价的 $100\%-<off>\%=<100-off>\%$。
        所以现价是 $<price>\times<100-off>\%=<sale>$（元）。
      answer: <sale>元
    en:
      stem: A coat normally costs \$<price|money>. It is on sale at <off>% off. What is the sale price?
      steps: |
        After the discount you pay $100\%-<off>\%=<100-off>\%$ of the normal price.
        So the sale price is $<price>\times<100-off>\%=<sale>$.
      answer: \$<sale|money>

  - id: original-price
    given:
      sale: decimal 1..100000
      tenths: integer 1..9
    let:
      price: sale / (tenths / 10)
    require:
      - decimals(price) <= 2
    check:
      - price - price * (10 - tenths) / 10 == sale
    bank:
      price: 40..360 by 10
      tenths: 6..9
      sale: price * tenths / 10
    zh:
      stem: 一个书包打<tenths>折后售价是<sale>元。这个书包的原价是多少元？
      steps: |
        打<tenths>折表示现价是原价的<tenths*10>%。
        原价是单位“1”，未知，用除法：$<sale>\div<tenths*10>\%=<price>$（元）。
      answer: <price>元
    en:
      stem: In a sale, a backpack sells for \$<sale|money>, which is <tenths>0% of its original price. What was the original price?
      steps: |
        The sale price is the original price times <tenths/10>.
        Undo the multiplication by dividing: $<sale>\div<tenths/10>=<price>$.
      answer: \$<price|money>
