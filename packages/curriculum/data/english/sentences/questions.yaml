gradeBand: P3-J1
zh:
  name: 一般疑问句与特殊疑问句
  idea: 一般疑问句把be动词或助动词放在主语前。特殊疑问句再在最前面加上what、where、when等疑问词。
  example: She likes tea. → Does she like tea? → What does she like?
  slip: 问可数名词的数量用how many，问不可数名词的数量或价钱用how much。
  keywords: 一般疑问句，特殊疑问句，疑问词，对划线部分提问，句型转换
en:
  name: Asking questions
  idea: For a yes-or-no question, put "be" or a helping verb before the subject. To ask for information, add a question word in front.
  example: She likes tea. → Does she like tea? → What does she like?
  slip: Use "how many" for things that you can count, and "how much" for amounts and prices.
  keywords: question word, yes-no question, wh-question, auxiliary verb

questions:
  - id: how-often
    correct: B
    zh:
      stem: 选择填空：“____ do you go swimming?” “Twice a week.”
      options:
        - How long
        - How often
        - How many
        - How far
      steps: |
        答语“每周两次”说的是频率，问频率用how often。
        how long问时间长短，how many问数量，how far问距离。
    en:
      stem: 'Choose the question words: "____ do you go swimming?" "Twice a week."'
      options:
        - How long
        - How often
        - How many
        - How far
      steps: |
        "Twice a week" gives a frequency.
        The other choices ask about duration, number and distance.

  - id: make-a-past-question
    zh:
      stem: 改为一般疑问句：Tom played football yesterday.
      steps: |
        句中是实义动词的过去式，要在句首加助动词Did。
        Did已经表示过去，played要恢复原形play。
      answer: Did Tom play football yesterday?
    en:
      stem: "Rewrite as a yes-or-no question: Tom played football yesterday."
      steps: |
        The verb is in the simple past, so begin with "Did".
        "Did" now carries the tense, so "played" goes back to "play".
      answer: Did Tom play football yesterday?
