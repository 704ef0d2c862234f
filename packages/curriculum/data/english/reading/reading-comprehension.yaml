gradeBand: P5-S3
zh:
  name: 阅读理解
  idea: 先读题干，再回原文定位。细节题找同义表达，推断题只推一步，主旨题看全文反复谈论的内容。
  example: 原文说The shop is closed on Sundays，选项You can't shop there every day就是它的同义转述。
  slip: 含有原文单词的选项不一定对；不能用自己的常识代替原文。
  keywords: 阅读理解，细节理解，推理判断，主旨大意，词义猜测，最佳标题，细节题，推断题
en:
  name: Reading comprehension
  idea: Read the question, then find the place in the text. The right option usually says the same thing in other words.
  example: '"The shop is closed on Sundays" supports "You can''t shop there every day".'
  slip: An option is not right just because it repeats words from the text.
  keywords: according to the passage, main idea, best title, infer, the author, underlined word, what can we learn

questions:
  - id: infer-missed-bus
    correct: D
    zh:
      stem: 阅读并回答：Ben ran to the stop, but the bus was already turning the corner. He sighed and began to walk. What happened to Ben?
      options:
        - He got on the wrong bus.
        - He lost his ticket.
        - He arrived early.
        - He missed the bus.
      steps: |
        他跑到车站时，车已经转弯开走了，他只好叹气步行。
        由此可以推断他没赶上车；其余选项在文中都没有依据。
    en:
      stem: "Read and answer: Ben ran to the stop, but the bus was already turning the corner. He sighed and began to walk. What happened to Ben?"
      options:
        - He got on the wrong bus.
        - He lost his ticket.
        - He arrived early.
        - He missed the bus.
      steps: |
        The bus was leaving as he arrived, and he had to walk.
        Nothing in the text supports the other choices.

  - id: guess-word-arid
    correct: B
    zh:
      stem: 阅读并猜测词义：The land is so arid that few plants can grow; it has not rained for two years. What does "arid" mean?
      options:
        - Crowded
        - Dry
        - Cold
        - Rich
      steps: |
        分号后面的句子是对arid的解释：两年没有下雨。
        再结合“植物很难生长”，可知它的意思是“干旱的”。
    en:
      stem: 'Read and work out the meaning: The land is so arid that few plants can grow; it has not rained for two years. What does "arid" mean?'
      options:
        - Crowded
        - Dry
        - Cold
        - Rich
      steps: |
        The part after the semicolon explains the word: there has been no rain.
        That also explains why few plants grow.
