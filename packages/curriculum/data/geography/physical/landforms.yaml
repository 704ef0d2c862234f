gradeBand: J1-S1
zh:
  name: 板块运动与地貌
  idea: 板块运动等内力作用使地表变得高低不平；流水、风和冰川等外力通过侵蚀、搬运、堆积不断改造地表。
  example: 河流上游下切形成V形谷，入海口泥沙堆积形成三角洲。
  slip: 背斜不一定成山，它的顶部容易被侵蚀，反而可能成为谷地。
  keywords: 板块，地貌，侵蚀，沉积，堆积，褶皱，断层，岩石，三角洲，喀斯特，地震，沙丘
en:
  name: Plates and landforms
  idea: Moving plates raise and break the crust, while water, wind and ice wear it down and deposit the pieces.
  example: A river cuts a V-shaped valley near its source and builds a delta at its mouth.
  slip: Weathering breaks rock where it lies; erosion carries it away.
  keywords: plate tectonics, erosion, deposition, fold, fault, delta, earthquake, volcano

questions:
  - id: himalaya-formation
    correct: B
    zh:
      stem: 喜马拉雅山脉是怎样形成的？
      options:
        - 两个板块彼此分离
        - 两个板块碰撞挤压，地壳隆起
        - 河流泥沙长期堆积
        - 火山多次喷发
      steps: |
        印度洋板块向北移动，与亚欧板块碰撞，使原来的海底抬升成山。
        山上发现的海洋生物化石就是证据。
    en:
      stem: How were the Himalayas formed?
      options:
        - Two plates moved apart
        - Two plates collided and pushed up the crust
        - Rivers piled up sediment
        - Volcanoes erupted repeatedly
      steps: |
        The plate carrying India moved north into the Eurasian Plate and lifted the seabed between them.
        Fossils of sea creatures high in the mountains are evidence of this.

  - id: how-deltas-form
    zh:
      stem: 河流入海口的三角洲是怎样形成的？
      steps: |
        河流到达入海口时，地势平坦，又受海水顶托，流速减慢。
        水流搬运不动的泥沙沉积下来，逐渐露出水面。
      answer: 河流流速减慢，所带的泥沙在河口堆积而成
    en:
      stem: How does a delta form at a river's mouth?
      steps: |
        The river slows as it meets the sea.
        Slow water cannot carry its sediment, which settles and builds up into new land.
      answer: The slowing river deposits its sediment
