gradeBand: S1
zh:
  name: 收入分配、财政与宏观调控
  idea: 市场通过价格配置资源，但也会失灵。政府用财政政策和货币政策稳定经济，用税收和社会保障调节收入差距。
  example: 经济不景气时，政府可以减税、增加支出来扩大需求。
  slip: 税收和政府支出属于财政政策，利率和存款准备金率属于货币政策。
  keywords: 财政，税收，宏观调控，货币政策，收入分配，再分配，社会保障，市场调节，资源配置，市场经济，减税
en:
  name: Public finance and economic policy
  idea: Markets allocate resources through prices but sometimes fail. Governments steady the economy and narrow income gaps with taxes, spending and interest rates.
  example: In a slump, a government can cut taxes and spend more to raise demand.
  slip: Taxes and spending are fiscal policy; interest rates are monetary policy.
  keywords: fiscal policy, monetary policy, taxation, public goods, redistribution, market failure

questions:
  - id: expansionary-fiscal-policy
    correct: A
    zh:
      stem: 经济增长乏力时，下列哪项措施属于扩张性的财政政策？
      options:
        - 减税并增加公共工程支出
        - 降低贷款利率
        - 提高税率
        - 提高存款准备金率
      steps: |
        财政政策的工具是税收和政府支出，减税增支能扩大总需求。
        降低利率也能刺激经济，但属于货币政策。
    en:
      stem: When growth is weak, which measure is an expansionary fiscal policy?
      options:
        - Cutting taxes and spending more on public works
        - Lowering interest rates
        - Raising tax rates
        - Raising banks' reserve requirements
      steps: |
        Fiscal policy works through taxes and government spending, and this choice raises demand.
        Lower interest rates also stimulate the economy, but they are monetary policy.

  - id: why-government-provides-streetlights
    zh:
      stem: 路灯为什么通常由政府提供，而不是完全交给市场？
      steps: |
        路灯亮了，所有过路的人都能受益，很难把不付费的人排除在外。
        企业难以收回成本，不愿提供，所以要靠财政支出。
      answer: 路灯是公共物品，市场不能有效提供
    en:
      stem: Why are streetlights usually provided by the government rather than left to the market?
      steps: |
        Everyone who passes benefits, and those who do not pay cannot be kept out.
        A firm could not recover its costs, so taxes pay for them.
      answer: They are a public good, which markets undersupply
