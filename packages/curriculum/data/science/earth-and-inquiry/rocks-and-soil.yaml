gradeBand: P3-P5
zh:
  name: 岩石与土壤
  idea: 岩石由矿物组成，在冷热、水和生物的长期作用下逐渐碎裂。碎屑与腐殖质、水和空气一起组成土壤。
  example: 把干土块放进水里会冒气泡，说明土壤中有空气。
  slip: 土壤不只是碎石头，形成很慢，流失后很难恢复。
  keywords: 岩石，矿物，土壤，沙土，黏土，腐殖质，化石，风化
en:
  name: Rocks and soil
  idea: Rocks are made of minerals and slowly crumble under heat, cold, water and roots. The pieces mix with humus, water and air to make soil.
  example: A dry lump of soil bubbles in water, which shows that it holds air.
  slip: Soil is more than crushed rock, and it takes a very long time to replace.
  keywords: rock, mineral, soil, sand, clay, humus, fossil, weathering

questions:
  - id: soil-that-drains-fastest
    zh:
      stem: 往同样多的沙质土、壤土和黏质土中倒入同样多的水，哪一种渗水最快？为什么？
      steps: |
        水从土壤颗粒之间的空隙中流下去。
        沙质土的颗粒最大，空隙也最大；黏质土的颗粒最细，最能保水。
      answer: 沙质土，因为它颗粒之间的空隙最大
    en:
      stem: Equal amounts of water are poured on sandy soil, loam and clay. Which drains fastest, and why?
      steps: |
        Water runs down through the gaps between the grains.
        Sand has the largest grains and the largest gaps, while clay has the smallest.
      answer: Sandy soil, because the gaps between its grains are the largest

  - id: shells-on-a-mountain
    correct: D
    zh:
      stem: 人们在高山的岩层里发现了海洋贝类的化石。这说明了什么？
      options:
        - 贝类曾经爬上高山
        - 这些贝类生活在空气中
        - 岩石会自己长出贝壳
        - 这里很久以前曾是海洋
      steps: |
        化石是古代生物被泥沙掩埋后形成的，能反映当时的环境。
        这些岩层原来在海底，后来随地壳运动被抬升成山。
    en:
      stem: Fossils of sea shells are found in the rock of a high mountain. What does this show?
      options:
        - Shellfish once climbed the mountain
        - These shellfish lived in the air
        - Rocks can grow shells
        - The place was once under the sea
      steps: |
        Fossils form where living things are buried, so they record what a place was like.
        This rock formed on the seabed and was later pushed up.
