gradeBand: P6-S3
zh:
  name: 过去时、将来时与完成时
  idea: 过去某时发生的事用一般过去时；持续到现在或对现在有影响的事用现在完成时；将要发生的事用will或be going to。
  example: I moved here in 2020, so I have lived here for years.
  slip: 现在完成时不能与yesterday、two days ago等明确的过去时间连用。
  keywords: 时态，一般过去时，现在完成时，过去完成时，过去进行时，一般将来时，考查时态，动词时态
en:
  name: Past, future and perfect tenses
  idea: Use the simple past for a finished time, the present perfect for what reaches up to now, and "will" or "be going to" for the future.
  example: I moved here in 2020, so I have lived here for years.
  slip: Do not use the present perfect with "yesterday" or "two days ago".
  keywords: simple past, present perfect, past perfect, past continuous, future tense, tense

questions:
  - id: since-needs-perfect
    correct: A
    zh:
      stem: 选择填空：Mr. Green ____ in this school since 2015, and he still enjoys it.
      options:
        - has taught
        - teaches
        - taught
        - will teach
      steps: |
        since 2015表示从过去一直持续到现在，still也说明他还在教。
        这种情况用现在完成时：has加过去分词。
    en:
      stem: "Choose the correct form: Mr. Green ____ in this school since 2015, and he still enjoys it."
      options:
        - has taught
        - teaches
        - taught
        - will teach
      steps: |
        "Since 2015" and "still" show an action that began in the past and continues now.
        That calls for the present perfect.

  - id: past-of-buy
    zh:
      stem: 用括号中动词的正确形式填空：Yesterday Amy ____ (go) to the shop and ____ (buy) some milk.
      steps: |
        yesterday是明确的过去时间，and连接的两个动作都用一般过去时。
        go和buy都是不规则动词，不能加-ed。
      answer: went；bought
    en:
      stem: "Use the correct forms of the verbs: Yesterday Amy ____ (go) to the shop and ____ (buy) some milk."
      steps: |
        "Yesterday" is a finished time, so both verbs take the simple past.
        Both are irregular and do not add -ed.
      answer: went; bought
