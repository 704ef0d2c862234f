gradeBand: J2-S1
zh:
  name: 抗日战争
  idea: 1931年九一八事变后中国开始局部抗战，1937年七七事变后进入全民族抗战，1945年取得胜利。
  example: 正面战场的台儿庄战役和敌后战场的百团大战，都沉重打击了日军。
  slip: 九一八事变是局部抗战的起点，七七事变才是全民族抗战的开始。
  keywords: 抗日，抗战，九一八，七七事变，卢沟桥，西安事变，统一战线，百团大战，日军，敌后，边区
en:
  name: China's war against Japan
  idea: Japan seized northeast China in 1931 and began a full invasion in 1937. Nationalists and Communists both resisted until victory in 1945.
  example: The battle of Taierzhuang and the Hundred Regiments Offensive were both heavy blows to the invaders.
  slip: The Mukden Incident of 1931 began a regional war; full-scale war began in 1937.
  keywords: War of Resistance, Mukden Incident, Marco Polo Bridge, Xi'an Incident, united front, Nanjing Massacre

questions:
  - id: start-of-full-war
    correct: D
    zh:
      stem: 标志着中国全民族抗战开始的是哪一事件？
      options:
        - 九一八事变
        - 西安事变
        - 一二·九运动
        - 七七事变
      steps: |
        1937年7月7日，日军在卢沟桥发动进攻，开始全面侵华，中国军民奋起抵抗。
        1931年的九一八事变是局部抗战的开始。
    en:
      stem: Which event began the full-scale war between China and Japan?
      options:
        - The Mukden Incident
        - The Xi'an Incident
        - The December Ninth Movement
        - The Marco Polo Bridge Incident
      steps: |
        Fighting at the bridge near Beijing on July 7, 1937 grew into a full invasion.
        The Mukden Incident of 1931 had led to the occupation of the northeast only.

  - id: xian-incident-result
    zh:
      stem: 1936年西安事变的和平解决有什么重要意义？
      steps: |
        张学良、杨虎城扣押蒋介石，要求停止内战、一致抗日。
        经各方谈判，蒋介石接受了停止内战、联共抗日的主张。
      answer: 十年内战基本结束，抗日民族统一战线初步形成
    en:
      stem: Why did the peaceful end of the Xi'an Incident in 1936 matter?
      steps: |
        Two generals detained Chiang Kai-shek and demanded that he fight Japan rather than the Communists.
        After negotiations, he agreed to halt the civil war.
      answer: It opened the way to a united front against Japan
