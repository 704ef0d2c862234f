gradeBand: S1
zh:
  name: 价格、供求与消费
  idea: 供不应求时价格上涨，供过于求时价格下跌；价格又反过来调节生产和消费。收入是消费的基础。
  example: 咖啡涨价后，一些人改喝茶，作为替代品的茶需求增加。
  slip: 一种商品涨价，它的替代品需求增加，互补品需求减少，不要记反。
  keywords: 价格，供求，需求量，需求曲线，替代品，互补品，价值量，消费，货币，汇率，通货膨胀，劳动生产率
en:
  name: Prices, supply and demand
  idea: Prices rise when demand exceeds supply and fall when supply exceeds demand. In turn they guide what people make and buy.
  example: When coffee gets dearer, some people switch to tea, so the demand for tea rises.
  slip: A higher price raises the demand for substitutes but lowers it for complements.
  keywords: supply and demand, price, substitute, complement, inflation, exchange rate, consumption

questions:
  - id: fuel-price-and-cars
    correct: C
    zh:
      stem: 其他条件不变，汽油价格持续大幅上涨，最可能出现什么情况？
      options:
        - 燃油汽车的需求增加
        - 汽油的需求量增加
        - 电动汽车的需求增加
        - 乘坐公共交通的人减少
      steps: |
        汽油和燃油汽车是互补品，油价上涨使燃油汽车的使用成本提高，需求减少。
        电动汽车是燃油汽车的替代品，需求会增加。
    en:
      stem: Other things being equal, what is the likeliest result of a large and lasting rise in gasoline prices?
      options:
        - More demand for gasoline cars
        - More gasoline being bought
        - More demand for electric cars
        - Fewer people using public transport
      steps: |
        Gasoline and gasoline cars are complements, so those cars become less attractive.
        Electric cars are a substitute, so the demand for them rises.

  - id: bumper-harvest-price
    zh:
      stem: 某地白菜大丰收，菜农的收入却下降了。请用供求关系解释。
      steps: |
        丰收使供给大量增加，白菜供过于求，价格下跌。
        白菜是生活必需品，降价后销量增加得不多，弥补不了降价的损失。
      answer: 供过于求使价格大跌，而销量增加有限，所以总收入下降
    en:
      stem: After a bumper cabbage harvest, growers earn less than before. Explain this with supply and demand.
      steps: |
        The much larger supply pushes the price down.
        People do not eat much more cabbage when it is cheap, so the extra sales do not make up for the lower price.
      answer: The price falls by a larger proportion than sales rise
