gradeBand: J3-S3
zh:
  name: 定语从句
  idea: 定语从句修饰前面的名词。从句缺主语或宾语时用who、which或that，缺定语用whose，缺状语用where、when或why。
  example: The girl who won the race is my sister.
  slip: 先行词是地点不一定用where，要看从句缺什么；逗号后不能用that引导。
  keywords: 定语从句，先行词，关系代词，关系副词，非限制性
en:
  name: Relative clauses
  idea: A relative clause describes a noun. Use "who", "which" or "that" for its subject or object, "whose" for possession, and "where" or "when" for place or time.
  example: The girl who won the race is my sister.
  slip: 'A place does not always take "where": it is "the town that I visited".'
  keywords: relative clause, relative pronoun, antecedent, non-defining

questions:
  - id: whose-father
    correct: B
    zh:
      stem: 选择填空：I have a friend ____ father is a pilot.
      options:
        - who
        - whose
        - which
        - whom
      steps: |
        从句的意思是“这位朋友的父亲是飞行员”。
        空格修饰father，表示所属关系，用whose。
    en:
      stem: "Choose the correct word: I have a friend ____ father is a pilot."
      options:
        - who
        - whose
        - which
        - whom
      steps: |
        The clause means "the friend's father is a pilot".
        The relative word for possession is "whose".

  - id: museum-that-we-visited
    correct: A
    zh:
      stem: 选择填空：This is the museum ____ we visited last year.
      options:
        - that
        - where
        - what
        - when
      steps: |
        visit是及物动词，从句缺少宾语，要用关系代词。
        where只能作状语，what不能引导定语从句。
    en:
      stem: "Choose the correct word: This is the museum ____ we visited last year."
      options:
        - that
        - where
        - what
        - when
      steps: |
        We visited the museum, so the missing word is the object of "visited".
        "Where" means "in which" and cannot be an object.
