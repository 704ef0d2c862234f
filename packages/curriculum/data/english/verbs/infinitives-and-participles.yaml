gradeBand: J2-S3
zh:
  name: 非谓语动词
  idea: 句中已有谓语时，其他动词要用to do、doing或done。不定式常表示目的或将来，doing表示主动，done表示被动。
  example: Seeing the teacher, he stood up. Seen from the hill, the town looks small.
  slip: stop doing是停止正在做的事，stop to do是停下来去做另一件事。
  keywords: 非谓语，不定式，动名词，现在分词，过去分词作，逻辑主语，考查非谓语
en:
  name: Infinitives, gerunds and participles
  idea: A second verb takes the form "to do", "doing" or "done". The infinitive often shows purpose, -ing is active, and the past participle is passive.
  example: Seeing the teacher, he stood up. Seen from the hill, the town looks small.
  slip: '"Stop doing" ends an activity; "stop to do" pauses in order to start one.'
  keywords: infinitive, gerund, participle, non-finite verb

questions:
  - id: look-forward-to
    zh:
      stem: 用括号中动词的正确形式填空：I am looking forward to ____ (hear) from you.
      steps: |
        look forward to中的to是介词，不是不定式符号。
        介词后面的动词要用-ing形式。
      answer: hearing
    en:
      stem: "Use the correct form of the verb: I am looking forward to ____ (hear) from you."
      steps: |
        In "look forward to", the word "to" is a preposition.
        A verb after a preposition takes -ing.
      answer: hearing

  - id: passive-participle-opening
    correct: D
    zh:
      stem: 选择填空：____ in simple English, the book is easy to read.
      options:
        - Writing
        - To write
        - Wrote
        - Written
      steps: |
        句子已有谓语is，空格处要用非谓语形式。
        主语the book与write是被动关系，所以用过去分词。
    en:
      stem: "Choose the correct form: ____ in simple English, the book is easy to read."
      options:
        - Writing
        - To write
        - Wrote
        - Written
      steps: |
        The sentence already has a main verb, "is", so the blank needs a participle.
        The book does not write but is written, so use the past participle.
