gradeBand: J1-S3
zh:
  name: 论述类与实用类文本阅读
  idea: 先找出中心观点或说明对象，再看作者用什么材料和方法展开。判断选项时，回到原文逐句比对。
  example: “这座桥长50.82米”用列数字的方法，准确地说明了桥的长度。
  slip: 留意范围和程度：把“可能”说成“一定”、把“部分”说成“全部”的选项都不对。
  keywords: 论述类，实用类，论点，论据，论证，说明方法，原文内容，原文意思，材料一，筛选并整合，传记，新闻
en:
  name: Reading arguments and information
  idea: Find the main claim or subject, then see what evidence and methods support it. Check each option against the text's own words.
  example: '"The bridge is 50.82 m long" uses a figure to be exact.'
  slip: Beware of options that turn "may" into "must" or "some" into "all".
  keywords: argument, thesis, evidence, expository, according to the passage, main claim

questions:
  - id: faithful-to-the-text
    correct: C
    zh:
      stem: 原文：“研究表明，适量运动可能有助于改善部分青少年的睡眠。”下列理解符合原文意思的是哪一项？
      options:
        - 运动越多，青少年的睡眠越好
        - 适量运动一定能改善所有青少年的睡眠
        - 适量运动或许能让一些青少年睡得更好
        - 青少年睡不好都是因为缺少运动
      steps: |
        原文有三处限制：“适量”“可能”“部分”。
        正确的理解必须保留这些限制，其余各项或夸大了范围和程度，或添加了原文没有的原因。
    en:
      stem: A text says, "Studies suggest that moderate exercise may help some teenagers sleep better." Which statement is faithful to it?
      options:
        - The more teenagers exercise, the better they sleep
        - Moderate exercise is sure to help every teenager sleep
        - Moderate exercise might improve sleep for some teenagers
        - Teenagers sleep badly only because they lack exercise
      steps: |
        The text has three limits: "moderate", "may" and "some".
        A faithful statement keeps all three; the others drop them or invent a cause.

  - id: method-of-argument
    correct: B
    zh:
      stem: “勤奋才能成才。王羲之长年苦练书法，洗笔把池水都染黑了，终成一代书圣。”这段话主要用了什么论证方法？
      options:
        - 比喻论证
        - 举例论证
        - 对比论证
        - 引用论证
      steps: |
        第一句是论点，后面用王羲之的具体事例来证明它。
        文中没有打比方，没有反面的例子，也没有引用名言。
    en:
      stem: '"Only hard work brings mastery. Wang Xizhi practiced calligraphy until his brushes blackened a pond, and he became its greatest master." How is the claim supported?'
      options:
        - By an analogy
        - By an example
        - By a contrast
        - By a quotation
      steps: |
        The first sentence is the claim, and the second gives one person's story as evidence.
        Nothing is compared, contrasted or quoted.
