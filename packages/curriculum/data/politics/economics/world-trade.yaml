gradeBand: S1-S2
zh:
  name: 经济全球化与对外开放
  idea: 商品、资本和技术在全球流动，使各国能发挥各自的优势，也使风险更容易跨国传递。
  example: 一部手机可能在一国设计，用多国的零件，在另一国组装。
  slip: 本币升值有利于进口和出境旅游，却不利于出口。
  keywords: 经济全球化，对外开放，国际贸易，出口，进口，跨国公司，世界贸易组织，一带一路，关税，外资，自贸
en:
  name: Globalization and trade
  idea: Goods, capital and technology cross borders, so countries can specialize, but trouble also spreads more easily.
  example: A phone may be designed in one country and assembled in another from parts made in many.
  slip: A stronger currency helps importers and travelers but hurts exporters.
  keywords: globalization, international trade, export, import, tariff, multinational, World Trade Organization

questions:
  - id: stronger-currency-winner
    correct: D
    zh:
      stem: 其他条件不变，人民币对美元升值，对下列哪一方最有利？
      options:
        - 向美国出口服装的中国企业
        - 来中国旅游的美国游客
        - 持有美元存款的中国居民
        - 从美国进口设备的中国企业
      steps: |
        人民币升值后，同样多的人民币能换到更多美元，进口商品变得便宜。
        出口商品的美元价格会上升，而美元能换到的人民币变少，其余三方都不利。
    en:
      stem: Other things being equal, who gains most when the yuan rises against the dollar?
      options:
        - A Chinese firm exporting clothes to America
        - An American tourist in China
        - A Chinese saver who holds dollars
        - A Chinese firm importing American equipment
      steps: |
        Each yuan now buys more dollars, so American goods cost less in yuan.
        The other three earn or hold dollars, which now buy fewer yuan.

  - id: trade-rule-organization
    correct: B
    zh:
      stem: 负责制定多边贸易规则、处理成员之间贸易争端的国际组织是哪一个？
      options:
        - 世界卫生组织
        - 世界贸易组织
        - 世界银行
        - 联合国教科文组织
      steps: |
        世界贸易组织成立于1995年，是成员谈判贸易规则、解决贸易争端的场所，中国于2001年加入。
        世界银行主要提供发展贷款，另外两个组织分别负责卫生和教育、科学、文化事务。
    en:
      stem: Which organization sets rules for trade between countries and hears their trade disputes?
      options:
        - The World Health Organization
        - The World Trade Organization
        - The World Bank
        - UNESCO
      steps: |
        Founded in 1995, it is where members negotiate trade rules and settle disputes.
        The World Bank lends for development, and the others deal with health and with education and culture.
