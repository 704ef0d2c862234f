gradeBand: J2-S3
zh:
  name: 名词性从句、状语从句与特殊句式
  idea: 名词性从句用陈述语序。状语从句由连词表明时间、条件、原因或让步；时间和条件从句中用一般现在时表示将来。
  example: I don't know where he lives. I will call you when he arrives.
  slip: although不与but连用，because不与so连用。
  keywords: 宾语从句，状语从句，主语从句，表语从句，同位语从句，名词性从句，连词，倒装，强调句，反意疑问句
en:
  name: Noun clauses and adverb clauses
  idea: A question inside a sentence takes statement order. After "if" or "when", the present tense stands for the future.
  example: I don't know where he lives. I will call you when he arrives.
  slip: Use "although" or "but", never both in one sentence.
  keywords: noun clause, reported question, adverb clause, conjunction, word order, inversion

questions:
  - id: embedded-question-order
    correct: C
    zh:
      stem: 选择填空：Could you tell me ____?
      options:
        - where is the library
        - where does the library be
        - where the library is
        - the library is where
      steps: |
        tell me后面是宾语从句，疑问词放在从句的最前面。
        从句要用陈述语序，主语the library在动词is之前。
    en:
      stem: "Choose the correct ending: Could you tell me ____?"
      options:
        - where is the library
        - where does the library be
        - where the library is
        - the library is where
      steps: |
        The question is inside another sentence, and its question word comes first.
        The rest takes statement order, with the subject before the verb.

  - id: first-conditional
    zh:
      stem: 用括号中动词的正确形式填空：If it ____ (rain) tomorrow, we will stay at home.
      steps: |
        if引导条件状语从句，主句用将来时，从句用一般现在时表示将来。
        主语it是第三人称单数，动词加-s。
      answer: rains
    en:
      stem: "Use the correct form of the verb: If it ____ (rain) tomorrow, we will stay at home."
      steps: |
        In an if-clause about the future, use the simple present.
        The subject "it" needs the ending -s.
      answer: rains
