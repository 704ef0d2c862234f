gradeBand: P6
zh:
  name: 利息与税率
  idea: 利息＝本金×年利率×年数；应纳税额＝应纳税的收入×税率。
  example: 2000元存2年，年利率2%，利息是 $2000\times2\%\times2=80$（元）。
  slip: 不要漏乘存期；问“一共取回多少”时还要加上本金。
  keywords: 利息，利率，本金，存入银行，定期，纳税，税率，本息
en:
  name: Interest and tax
  idea: Simple interest is the principal times the yearly rate times the number of years. A tax is the taxed amount times its rate.
  example: \$2000 at 2% a year for 2 years earns $2000\times2\%\times2=80$ dollars.
  slip: Remember the number of years, and add the principal when the question asks for the total.
  keywords: interest, interest rate, simple interest, principal, loan, tax, sales tax, deposit, invest, tip

families:
  - id: simple-interest
    given:
      principal: integer 100..10000000
      rate: decimal 0.1..20
      years: integer 1..30
    let:
      yearly: principal * rate / 100
      interest: yearly * years
    require:
      - decimals(interest) <= 2
    check:
      - interest / years / principal * 100 == rate
    bank:
      principal: 2000..20000 by 1000
      rate: [1.5, 1.75, 2, 2.25, 2.5, 2.75]
      years: [2, 3, 5]
    zh:
      stem: 李阿姨把<principal>元存入银行，定期<years>年，年利率是<rate>%。到期时可以得到利息多少元？
      steps: |
        一年的利息＝本金×年利率：$<principal>\times<rate>\%=<yearly>$（元）。
        存了<years>年，再乘存期：$<yearly>\times<years>=<interest>$（元）。
      answer: <interest>元
    en:
      stem: Mrs. Lee deposits \$<principal> for <years> year[s] at <rate>% simple interest per year. How much interest does she earn?
      steps: |
        One year's interest is the principal times the rate: $<principal>\times<rate>\%=<yearly>$.
        Simple interest is the same every year: $<yearly>\times<years>=<interest>$.
      answer: \$<interest|money>
