gradeBand: J3-S2
zh:
  name: 冷战与当代世界
  idea: 二战后，美苏形成两极对峙的冷战格局。欧洲走向联合，亚非拉国家纷纷独立；1991年苏联解体后，多极化和经济全球化继续发展。
  example: 北约和华约先后成立，标志着两极格局形成。
  slip: 冷战指美苏之间没有直接开战，不是说这一时期没有战争。
  keywords: 冷战，杜鲁门主义，马歇尔计划，北约，两极格局，多极化，欧共体，欧盟，布雷顿森林，全球化，二战后，苏联解体，苏共，赫鲁晓夫
en:
  name: The Cold War and after
  idea: After 1945 the United States and the Soviet Union led rival blocs, while Europe integrated and colonies won independence. The rivalry ended in 1991.
  example: NATO and the Warsaw Pact divided Europe into two armed camps.
  slip: The superpowers never fought directly, but the period had many wars.
  keywords: Cold War, Truman Doctrine, Marshall Plan, NATO, Berlin Wall, European Union, globalization, decolonization

questions:
  - id: marshall-plan
    correct: C
    zh:
      stem: 冷战初期，美国向西欧提供大规模经济援助的计划叫什么？
      options:
        - 罗斯福新政
        - 道威斯计划
        - 马歇尔计划
        - 新经济政策
      steps: |
        1947年美国提出马歇尔计划，帮助西欧恢复经济，同时借此遏制苏联的影响。
        其余三项都在第二次世界大战之前。
    en:
      stem: What was the American program of economic aid to Western Europe early in the Cold War?
      options:
        - The New Deal
        - The Dawes Plan
        - The Marshall Plan
        - The New Economic Policy
      steps: |
        Proposed in 1947, it helped to rebuild Western Europe and to limit Soviet influence.
        The other three came before the Second World War.

  - id: end-of-bipolar-order
    zh:
      stem: 美苏两极格局最终结束的标志是什么？发生在哪一年？
      steps: |
        两极格局以美国和苏联两个超级大国的对峙为基础。
        东欧剧变后华约解散，随后苏联分裂为15个国家，其中一极不复存在。
      answer: 苏联解体，1991年
    en:
      stem: Which event finally ended the world order of two superpowers, and in what year?
      steps: |
        That order rested on the rivalry of the United States and the Soviet Union.
        After the changes in Eastern Europe, the Soviet Union itself split into 15 states.
      answer: The breakup of the Soviet Union, in 1991
