gradeBand: J2-S2
zh:
  name: 工业与交通
  idea: 工厂倾向于建在总成本最低的地方，要权衡原料、能源、劳动力、技术和市场。运输方式按货物的数量、距离和时效来选。
  example: 甘蔗制糖要消耗大量不便久运的原料，所以糖厂建在产地附近。
  slip: 最快的运输方式不一定最合适，大宗货物通常走水路或铁路。
  keywords: 工业区位，产业转移，工业，交通运输，铁路，港口，劳动力，生产成本，产业，企业
en:
  name: Industry and transport
  idea: Factories go where their total costs are lowest, weighing materials, energy, labor, skills and markets. The best transport depends on bulk, distance and urgency.
  example: Sugar mills stand near the fields because cane is bulky and spoils quickly.
  slip: The fastest transport is not always the best; bulk goods go by water or rail.
  keywords: industrial location, manufacturing, transport, railway, port, labor cost, raw materials

questions:
  - id: shipping-iron-ore
    correct: B
    zh:
      stem: 把20万吨铁矿石从澳大利亚运到上海，最合适的运输方式是什么？
      options:
        - 航空运输
        - 海运
        - 公路运输
        - 铁路运输
      steps: |
        两地隔着海洋，公路和铁路都不能直达。
        铁矿石量大、单价低、不急用，海运运量大而且运费低。
    en:
      stem: What is the best way to carry 200,000 tons of iron ore from Australia to Shanghai?
      options:
        - By air
        - By sea
        - By road
        - By rail
      steps: |
        An ocean lies between them, which rules out road and rail.
        Ore is heavy, cheap and not urgent, and ships carry bulk at the lowest cost.

  - id: aluminum-smelter-location
    zh:
      stem: 电解铝厂为什么常建在大型水电站或火电站附近？
      steps: |
        电解铝要消耗大量电能，电费在成本中占很大的比重。
        靠近电站能得到充足而廉价的电力。
      answer: 它是动力导向型工业，靠近廉价电力可以降低成本
    en:
      stem: Why are aluminum smelters often built near large power stations?
      steps: |
        Smelting aluminum uses so much electricity that power is one of its largest costs.
        Near a station, the supply is plentiful and cheap.
      answer: To cut the cost of the electricity that they need
