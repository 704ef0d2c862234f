gradeBand: P5-S3
zh:
  name: 文言文阅读
  idea: 联系上下文推断词义，留意通假字、古今异义和词类活用。翻译以直译为主，补出省略的成分，调整特殊的语序。
  example: “学而时习之，不亦说乎”中，“说”同“悦”，意思是愉快。
  slip: 不要用今义理解古文：“走”在古代是跑，“妻子”指妻子和儿女。
  keywords: 文言文，文言，实词，虚词，断句，翻译成现代汉语，通假字，词类活用，古今异义，古代文化常识
en:
  name: Reading classical Chinese
  idea: Work out each word from its context, watching for borrowed characters and old meanings. Translate closely and supply what is left unsaid.
  example: In 不亦说乎, 说 stands for 悦, "pleased".
  slip: 'Old meanings differ from modern ones: 走 meant "run", not "walk".'
  keywords: classical Chinese, literary Chinese, loan character, translate into modern Chinese, function word

questions:
  - id: old-meaning-of-zou
    correct: A
    zh:
      stem: 《守株待兔》中“兔走触株，折颈而死”的“走”是什么意思？
      options:
        - 跑
        - 步行
        - 离开
        - 跳跃
      steps: |
        兔子撞到树桩竟折断了脖子，可见速度很快。
        “走”在古汉语中指跑，今天的“走”在古代叫“行”。
    en:
      stem: What does 走 mean in the classical sentence 兔走触株，折颈而死?
      options:
        - To run
        - To walk
        - To leave
        - To jump
      steps: |
        The hare hits a stump hard enough to break its neck, so it must be moving fast.
        In classical Chinese 走 means "run"; walking is 行.

  - id: translate-review-the-old
    zh:
      stem: 把“温故而知新，可以为师矣”翻译成现代汉语。
      steps: |
        “故”和“新”是形容词用作名词，指学过的知识和新的体会。
        “可以”是两个词，意思是“可以凭借”；“为”是“做、成为”。
      answer: 温习学过的知识，能有新的理解和体会，就可以凭借这一点做老师了。
    en:
      stem: "Translate this saying of Confucius: 温故而知新，可以为师矣。"
      steps: |
        故 (old) and 新 (new) act as nouns: what has been learned, and fresh understanding.
        可以 is two words here, "can, by this", and 为 means "become".
      answer: One who reviews the old and gains new understanding from it can be a teacher.
