gradeBand: P2-P5
zh:
  name: 购物：单价、数量和总价
  idea: 单价×数量＝总价；付出的钱－总价＝找回的钱。1元＝10角，1角＝10分。
  example: 每支笔6元，买4支，付50元，应找回 $50-6\times4=26$（元）。
  slip: 元和角不能直接相加减，要先化成相同的单位。
  keywords: 单价，总价，找回，应付，人民币，多少元，多少钱，付了，元角分
en:
  name: Money and shopping
  idea: Unit price times quantity gives the total cost. The change is the money handed over minus that cost.
  example: Four pens at \$6 each, paid for with \$50, leave $50-6\times4=26$ dollars in change.
  slip: Put dollars and cents in the same unit before you add or subtract.
  keywords: cost, costs, change, pay, paid, spend, spent, price, cents, coins, buys, bought, quarters, dimes

families:
  - id: change-from-purchase
    gradeBand: P2-P3
    given:
      price: decimal 0.1..500
      quantity: integer 2..100
      paid: integer 1..1000
    let:
      cost: price * quantity
      change: paid - cost
    require:
      - change > 0
    check:
      - (paid - change) / quantity == price
    bank:
      price: 3..16
      quantity: 2..9
      paid: [20, 50, 100]
    bankFilter:
      - cost * 5 > paid * 2
    zh:
      stem: 一支钢笔<price>元，王老师买了<quantity>支，付给售货员<paid>元。应找回多少元？
      steps: |
        先求一共要付多少钱，单价×数量＝总价：$<price>\times<quantity>=<cost>$（元）。
        付出的钱减去总价就是找回的钱：$<paid>-<cost>=<change>$（元）。
      answer: <change>元
    en:
      stem: A pen costs \$<price|money>. Mr. Lee buys <quantity> pens and pays with \$<paid|money>. How much change does he get?
      steps: |
        The cost is the price of one pen times the number of pens: $<price>\times<quantity>=<cost>$.
        The change is what he pays minus the cost: $<paid>-<cost>=<change>$.
      answer: \$<change|money>

  - id: two-item-total
    gradeBand: P3-P4
    given:
      m: integer 2..500
      n: integer 2..500
      p: decimal 1..1000
      q: decimal 1..1000
    let:
      total: m * p + n * q
    check:
      - (total - m * p) / n == q
    bank:
      m: 3..15
      n: 2..12
      p: 25..85 by 5
      q: 24..68 by 2
    zh:
      stem: 学校买了<m>个篮球和<n>个足球，每个篮球<p>元，每个足球<q>元。一共花了多少元？
      steps: |
        两种球单价不同，要分开算。买篮球用了 $<p>\times<m>=<m*p>$（元）。
        买足球用了 $<q>\times<n>=<n*q>$（元）。
        合起来是 $<m*p>+<n*q>=<total>$（元）。
      answer: <total>元
    en:
      stem: A school buys <m> basketballs at \$<p|money> each and <n> soccer balls at \$<q|money> each. How much does it spend in total?
      steps: |
        The prices differ, so cost each kind separately. The basketballs cost $<p>\times<m>=<m*p>$ dollars.
        The soccer balls cost $<q>\times<n>=<n*q>$ dollars.
        Add the two costs: $<m*p>+<n*q>=<total>$.
      answer: \$<total|money>
