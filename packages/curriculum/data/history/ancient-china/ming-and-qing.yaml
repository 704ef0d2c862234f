gradeBand: J1-S1
zh:
  name: 明清：君主专制的强化
  idea: 明清时统一多民族国家得到巩固，商品经济继续发展，君主专制达到顶峰，对外政策逐渐趋于保守。
  example: 明太祖废除丞相，清雍正帝设军机处，权力一步步集中到皇帝手中。
  slip: 内阁和军机处都只是辅助皇帝的机构，不能制约皇权。
  keywords: 明代，明朝，明清，清代，内阁，军机处，郑和，闭关，八股，康熙，乾隆，雍正，白银，商帮
en:
  name: The Ming and early Qing
  idea: Under the Ming and Qing, the empire and its commerce grew, the emperor's power reached its height, and foreign trade came under tight control.
  example: The first Ming emperor abolished the post of chancellor, and the Qing later ruled through a small Grand Council.
  slip: These councils served the emperor; they did not limit him as a modern cabinet might.
  keywords: Ming dynasty, Qing dynasty, Zheng He, Grand Council, Forbidden City, Kangxi

questions:
  - id: grand-council
    correct: A
    zh:
      stem: 清朝哪个机构的设立，标志着君主专制达到顶峰？
      options:
        - 军机处
        - 中书省
        - 锦衣卫
        - 总理衙门
      steps: |
        雍正帝设立军机处，军机大臣只是跪受笔录、传达旨意，军政大事全由皇帝裁决。
        锦衣卫属于明朝，总理衙门是晚清办理外交的机构。
    en:
      stem: Which Qing institution marked the height of the emperor's personal power?
      options:
        - The Grand Council
        - The Central Secretariat
        - The Embroidered Uniform Guard
        - The Zongli Yamen
      steps: |
        Set up by the Yongzheng Emperor, it recorded and passed on decisions that he made himself.
        The Guard was a Ming body, and the Zongli Yamen was a late Qing foreign office.

  - id: zheng-he-farthest
    zh:
      stem: 郑和下西洋发生在哪个朝代？船队最远到达了哪里？
      steps: |
        1405年至1433年，郑和奉明朝皇帝之命七次远航。
        船队经东南亚进入印度洋，到过亚非三十多个国家和地区。
      answer: 明朝；最远到达非洲东海岸和红海沿岸
    en:
      stem: Under which dynasty did Zheng He sail, and how far did his fleets go?
      steps: |
        He led seven voyages for the Ming emperors between 1405 and 1433.
        The fleets passed Southeast Asia and crossed the Indian Ocean.
      answer: The Ming; as far as East Africa and the Red Sea
