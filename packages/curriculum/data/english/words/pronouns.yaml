gradeBand: P3-J2
zh:
  name: 代词
  idea: 作主语用主格，作宾语用宾格。形容词性物主代词后面要接名词，名词性物主代词单独使用。
  example: She gave me her pen because mine was broken.
  slip: its表示“它的”，it's是it is或it has的缩写。
  keywords: 代词，人称代词，物主代词，反身代词，不定代词，宾格，考查代词
en:
  name: Pronouns
  idea: Use subject forms before the verb and object forms after it. "My" needs a noun after it, while "mine" stands alone.
  example: She gave me her pen because mine was broken.
  slip: '"Its" shows possession; "it''s" means "it is" or "it has".'
  keywords: pronoun, possessive pronoun, reflexive, object pronoun

questions:
  - id: possessive-standing-alone
    correct: D
    zh:
      stem: 选择填空：This isn't my bag. ____ is on the desk.
      options:
        - My
        - Me
        - Myself
        - Mine
      steps: |
        空格作主语，后面没有名词，意思是“我的包”。
        应当用名词性物主代词mine，相当于my bag。
    en:
      stem: "Choose the correct word: This isn't my bag. ____ is on the desk."
      options:
        - My
        - Me
        - Myself
        - Mine
      steps: |
        The blank means "my bag", and no noun follows it.
        The possessive that stands alone is "mine".

  - id: pronoun-after-verb
    zh:
      stem: 用括号中代词的正确形式填空：Miss Li teaches ____ (we) English.
      steps: |
        空格在动词teaches之后，表示“教我们”，是宾语。
        teach somebody something中的somebody用宾格，不用our。
      answer: us
    en:
      stem: "Use the correct form of the pronoun: Miss Li teaches ____ (we) English."
      steps: |
        The blank names the people who are taught, so it is an object.
        The object form of "we" is "us".
      answer: us
