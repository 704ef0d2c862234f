gradeBand: J3-S2
zh:
  name: 工业革命
  idea: 18世纪60年代起，英国率先用机器生产代替手工劳动，进入蒸汽时代；19世纪70年代前后，电力和内燃机带来第二次工业革命。
  example: 瓦特改良蒸汽机后，工厂不必再建在河边，工业城市迅速兴起。
  slip: 瓦特是改良而不是发明了蒸汽机；电灯和汽车属于第二次工业革命。
  keywords: 工业革命，蒸汽机，工厂制度，电气时代，世界市场，工人运动，共产党宣言，工业化，殖民
en:
  name: The Industrial Revolutions
  idea: From the 1760s, machines and steam replaced hand work, first in Britain. About a century later, electricity and the combustion engine brought a second revolution.
  example: With Watt's engine, factories no longer had to stand beside rivers.
  slip: Watt improved the steam engine; he did not invent it.
  keywords: Industrial Revolution, steam engine, factory system, James Watt, electricity, urbanization

questions:
  - id: first-mechanized-industry
    correct: D
    zh:
      stem: 英国工业革命最先从哪个行业开始？
      options:
        - 汽车制造业
        - 电力工业
        - 石油化工业
        - 棉纺织业
      steps: |
        棉布需求旺盛，飞梭和珍妮纺纱机等发明首先出现在纺织业。
        汽车、电力和石油化工都是第二次工业革命中兴起的。
    en:
      stem: In which industry did Britain's Industrial Revolution begin?
      options:
        - Car making
        - Electric power
        - Oil refining
        - Cotton textiles
      steps: |
        Demand for cloth prompted inventions such as the flying shuttle and the spinning jenny.
        The other three industries belong to the second Industrial Revolution.

  - id: steam-and-cities
    zh:
      stem: 改良蒸汽机的推广为什么加快了城市化？
      steps: |
        以水力为动力时，工厂只能分散建在河流旁。
        有了蒸汽机，工厂可以集中在交通方便的地方，吸引大批农村人口前来做工。
      answer: 它使工厂摆脱了地点限制而集中起来，人口随之向城市聚集
    en:
      stem: Why did the improved steam engine speed up the growth of cities?
      steps: |
        Water-powered mills had to be scattered along rivers.
        Steam let factories cluster near coal and transport, and workers moved there from the countryside.
      answer: It let factories, and so their workers, gather in towns
