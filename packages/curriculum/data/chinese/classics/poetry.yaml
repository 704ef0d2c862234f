gradeBand: P5-S3
zh:
  name: 古诗词鉴赏
  idea: 先看题目和注释，再抓住景物和表示情感的词，想象画面，最后说明用了什么手法、表达了什么感情。
  example: “孤帆远影碧空尽”写诗人久久目送友人的船，借景抒发惜别之情。
  slip: 赏析不能只翻译诗句，也不能只写手法的名称，要结合诗句说明效果。
  keywords: 这首诗，这首词，诗人，诗歌，赏析，意象，颔联，颈联，尾联，借景抒情，唐诗，宋词，本诗
en:
  name: Appreciating classical poetry
  idea: Read the title first, picture the images, and then explain which technique conveys which feeling.
  example: In 孤帆远影碧空尽, watching a lone sail vanish conveys the sorrow of parting.
  slip: Do not only translate the line or name a technique; say what it achieves.
  keywords: poem, poet, imagery, Tang poetry, couplet, mood

questions:
  - id: willow-image
    correct: C
    zh:
      stem: 古诗中“折柳”这一意象，通常表达什么感情？
      options:
        - 丰收的喜悦
        - 报国的壮志
        - 惜别之情
        - 隐居的闲适
      steps: |
        “柳”与“留”谐音，古人送行时折柳相赠，表示挽留。
        所以诗中写到折柳，多与离别、思念有关。
    en:
      stem: In classical Chinese poetry, what does breaking off a willow twig usually express?
      options:
        - Joy at a harvest
        - The wish to serve one's country
        - Sorrow at parting
        - The ease of a hermit's life
      steps: |
        柳 (willow) sounds like 留 (stay), so travelers were given a twig when they left.
        The image therefore signals farewell and longing.

  - id: word-green-in-poem
    zh:
      stem: “春风又绿江南岸”中的“绿”字好在哪里？
      steps: |
        “绿”本是形容词，这里用作动词，意思是“吹绿”。
        与“到”“过”相比，它把看不见的春风变成了看得见的色彩。
      answer: “绿”字既有色彩又有动感，形象地写出了春回江南、生机勃勃的景象
    en:
      stem: Why is 绿 (green) so admired in Wang Anshi's line 春风又绿江南岸?
      steps: |
        The adjective is used as a verb: the spring wind "greens" the riverbank.
        Unlike "reaches" or "passes", it turns an invisible wind into a visible change.
      answer: It acts as a verb and lets the reader see spring bringing the land to life
