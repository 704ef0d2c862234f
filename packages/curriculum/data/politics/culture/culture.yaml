gradeBand: J3-S2
zh:
  name: 文化的传承与创新
  idea: 文化在实践中产生，又影响人和社会。对传统文化要取其精华、去其糟粕，在继承中创新，在交流中互鉴。
  example: 博物馆用数字技术展示文物，让传统文化以新的形式走进生活。
  slip: 继承不是原样照搬，借鉴外来文化也不是全盘接受。
  keywords: 传统文化，文化创新，文化交流，文化多样性，中华文化，民族精神，文化自信，核心价值观，文化遗产，文化生活
en:
  name: Cultural heritage and change
  idea: Culture grows out of how people live and shapes them in turn. It stays alive by keeping what is valuable, adapting it and learning from others.
  example: Museums use digital displays to bring old objects to new audiences.
  slip: Respecting a tradition does not mean keeping every part of it unchanged.
  keywords: cultural heritage, tradition, cultural diversity, cultural exchange, values

questions:
  - id: attitude-to-tradition
    correct: D
    zh:
      stem: 对待传统文化的正确态度是什么？
      options:
        - 原封不动，全部保留
        - 一律抛弃，重新创造
        - 只保留能赚钱的部分
        - 取其精华，去其糟粕
      steps: |
        传统文化中既有至今仍有价值的内容，也有落后的成分。
        所以要加以分辨，批判地继承，并结合时代需要创新。
    en:
      stem: What is the soundest attitude toward a cultural tradition?
      options:
        - Keep all of it unchanged
        - Discard all of it and start again
        - Keep only what makes money
        - Keep what is valuable and drop what is harmful
      steps: |
        A tradition holds both lasting achievements and outdated practices.
        It should be judged part by part and adapted to present needs.

  - id: intangible-heritage
    correct: D
    zh:
      stem: 下列哪一项属于非物质文化遗产？
      options:
        - 长城
        - 秦始皇陵兵马俑
        - 故宫建筑群
        - 剪纸技艺
      steps: |
        非物质文化遗产是世代相传的技艺、表演、习俗等，要靠人来传承。
        其余三项是有形的建筑或文物，属于物质文化遗产。
    en:
      stem: Which of these is intangible cultural heritage?
      options:
        - The Great Wall
        - The Terracotta Army
        - The Forbidden City
        - The craft of paper cutting
      steps: |
        Intangible heritage consists of skills, performances and customs that people hand down.
        The other three are physical sites and objects.
