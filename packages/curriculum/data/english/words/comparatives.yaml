gradeBand: P5-J2
zh:
  name: 形容词、副词及其比较等级
  idea: 形容词修饰名词，副词修饰动词。两者比较用比较级，三者及以上用最高级；短词加-er、-est，长词前加more、most。
  example: Tom is taller than Ben, but Sam is the tallest of the three.
  slip: 不能说more taller；as … as中间用原级。
  keywords: 比较级，最高级，形容词，副词，原级，考查形容词，考查副词
en:
  name: Adjectives, adverbs and comparison
  idea: Use the comparative for two things and the superlative for three or more. Short words add -er and -est; long ones take "more" and "most".
  example: Tom is taller than Ben, but Sam is the tallest of the three.
  slip: Never say "more taller", and keep the plain form in "as tall as".
  keywords: comparative, superlative, adjective, adverb

questions:
  - id: comparative-of-heavy
    zh:
      stem: 用括号中单词的正确形式填空：This box is much ____ (heavy) than that one.
      steps: |
        句中有than，是两者比较，用比较级；much用来加强比较的程度。
        heavy以辅音字母加y结尾，把y改成i再加-er。
      answer: heavier
    en:
      stem: "Use the correct form of the word: This box is much ____ (heavy) than that one."
      steps: |
        "Than" shows that two things are compared, so use the comparative.
        After a consonant, y changes to i before -er.
      answer: heavier

  - id: as-adverb-as
    correct: C
    zh:
      stem: 选择填空：Lucy writes as ____ as her sister.
      options:
        - careful
        - more carefully
        - carefully
        - most carefully
      steps: |
        空格修饰动词writes，要用副词。
        as … as表示“和……一样”，中间用原级。
    en:
      stem: "Choose the correct form: Lucy writes as ____ as her sister."
      options:
        - careful
        - more carefully
        - carefully
        - most carefully
      steps: |
        The word describes the verb "writes", so it must be an adverb.
        "As … as" takes the plain form.
