gradeBand: J2-S3
zh:
  name: 被动语态
  idea: 主语是动作的承受者时用被动语态：be加过去分词，时态由be体现。
  example: People grow tea here. 变成被动语态是 Tea is grown here.
  slip: happen、appear等不及物动词没有被动语态。
  keywords: 被动语态，语态，被动关系，主动语态
en:
  name: The passive voice
  idea: When the subject receives the action, use "be" with the past participle. The form of "be" shows the tense.
  example: '"People grow tea here" becomes "Tea is grown here".'
  slip: Verbs with no object, such as "happen", have no passive.
  keywords: passive voice, active voice, past participle

questions:
  - id: bridge-was-built
    correct: C
    zh:
      stem: 选择填空：This bridge ____ in 1998.
      options:
        - built
        - is built
        - was built
        - has built
      steps: |
        桥是被建造的，要用被动语态。
        in 1998是过去的时间，所以用was加过去分词。
    en:
      stem: "Choose the correct form: This bridge ____ in 1998."
      options:
        - built
        - is built
        - was built
        - has built
      steps: |
        The bridge receives the action, so the verb is passive.
        "In 1998" is in the past, so use "was" with the past participle.

  - id: rewrite-with-modal-passive
    zh:
      stem: 改为被动语态：We must keep the classroom clean.
      steps: |
        把宾语the classroom变成主语。
        含情态动词的被动语态是“情态动词＋be＋过去分词”，keep的过去分词是kept。
      answer: The classroom must be kept clean.
    en:
      stem: "Rewrite in the passive voice: We must keep the classroom clean."
      steps: |
        Make the object, "the classroom", the subject.
        After a modal verb, the passive is "be" with the past participle, here "kept".
      answer: The classroom must be kept clean.
