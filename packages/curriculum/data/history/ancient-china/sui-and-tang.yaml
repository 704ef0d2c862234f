gradeBand: J1-S1
zh:
  name: 魏晋至隋唐：民族交融与制度创新
  idea: 魏晋南北朝时民族交融、江南得到开发。隋唐重归统一，创立科举制和三省六部制，经济文化繁荣。
  example: 科举按考试成绩选官，打破了世家大族对官位的垄断。
  slip: 科举制创立于隋朝，唐朝是加以完善；贞观之治属唐太宗，开元盛世属唐玄宗。
  keywords: 魏晋，南北朝，北魏，孝文帝，隋朝，唐代，唐朝，科举，三省六部，大运河，唐太宗，安史之乱，藩镇
en:
  name: From division to the Sui and Tang
  idea: After centuries of division and mixing of peoples, the Sui and Tang reunited China and chose officials by examination.
  example: Examinations opened offices that great families had kept for themselves.
  slip: The examinations and the Grand Canal began under the Sui, not the Tang.
  keywords: Sui dynasty, Tang dynasty, imperial examination, Grand Canal, An Lushan, Northern Wei

questions:
  - id: basis-of-examination-system
    correct: A
    zh:
      stem: 与魏晋时期的九品中正制相比，科举制选拔官员的主要依据是什么？
      options:
        - 考试成绩
        - 家世门第
        - 军功大小
        - 财产多少
      steps: |
        九品中正制后来主要看门第，形成“上品无寒门”的局面。
        科举制通过分科考试选官，扩大了官员的来源。
    en:
      stem: On what basis did the system begun under the Sui dynasty choose officials?
      options:
        - Examination results
        - Family rank
        - Success in battle
        - Wealth
      steps: |
        The earlier nine-rank system had come to favor great families.
        The imperial examinations tested learning, which widened the pool of officials.

  - id: tang-turning-point
    correct: B
    zh:
      stem: 唐朝由盛转衰的转折点是哪一事件？
      options:
        - 玄武门之变
        - 安史之乱
        - 黄巢起义
        - 陈桥兵变
      steps: |
        755年爆发的安史之乱持续八年，北方经济遭到严重破坏，此后形成藩镇割据。
        黄巢起义发生在唐末，陈桥兵变则是北宋建立的开端。
    en:
      stem: Which event turned the Tang dynasty from prosperity to decline?
      options:
        - The Xuanwu Gate Incident
        - The An Lushan Rebellion
        - The Huang Chao Rebellion
        - The Chenqiao Mutiny
      steps: |
        The rebellion of 755 to 763 ruined the north and left military governors largely independent.
        Huang Chao rose when the Tang was already weak, and the Chenqiao Mutiny founded the Song.
