gradeBand: S2
zh:
  name: 历史唯物主义与价值观
  idea: 社会存在决定社会意识，生产关系要适应生产力的发展，人民群众是历史的创造者。价值观引导人们的判断和选择。
  example: 网络购物普及后，有关电子商务的法律随之出台，体现了社会存在决定社会意识。
  slip: 社会意识有相对独立性，可能落后于社会存在，也可能走在它的前面。
  keywords: 社会存在，社会意识，生产力，生产关系，上层建筑，经济基础，人民群众，价值观，价值判断，人生价值，群众路线
en:
  name: Society, history and values
  idea: Historical materialism holds that the way people produce and live shapes their ideas and institutions. Values then guide their choices.
  example: Laws on e-commerce appeared after online shopping became common.
  slip: Ideas do not follow conditions in lockstep; they can lag behind or run ahead.
  keywords: historical materialism, productive forces, social consciousness, value judgment, superstructure

questions:
  - id: new-words-from-new-life
    correct: A
    zh:
      stem: 随着互联网的普及，“网购”“扫码”等新词进入了日常语言。这体现了什么道理？
      options:
        - 社会存在决定社会意识
        - 社会意识决定社会存在
        - 语言决定生产力的发展
        - 社会意识总是落后于社会存在
      steps: |
        先有生产和生活方式的变化，才有反映这些变化的新词和新观念。
        社会意识也可能预见未来，说它“总是落后”是错误的。
    en:
      stem: As the internet spread, terms such as "online shopping" entered everyday speech. Which idea of historical materialism does this illustrate?
      options:
        - Social conditions shape people's ideas
        - Ideas alone create social conditions
        - Language determines technology
        - Ideas always lag behind conditions
      steps: |
        The way of life changed first, and the new words reflect it.
        Ideas can also anticipate change, so "always lag" goes too far.

  - id: marker-of-productive-forces
    zh:
      stem: 人们常用“石器时代”“青铜时代”“蒸汽时代”划分历史。这说明生产力发展水平的主要标志是什么？
      steps: |
        这些名称都来自当时人们劳动所使用的器具或机器。
        工具越先进，人们改造自然的能力就越强。
      answer: 生产工具
    en:
      stem: History is often divided into the Stone Age, the Bronze Age and the Age of Steam. What does this take as the main marker of a society's productive power?
      steps: |
        Each name comes from the implements or machines with which people worked.
        Better ones let the same labor produce more.
      answer: Its tools of production
