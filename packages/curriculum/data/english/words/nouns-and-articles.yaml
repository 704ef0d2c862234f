gradeBand: P3-J1
zh:
  name: 名词与冠词
  idea: 可数名词有单复数。泛指一个用a或an，特指用the；an用在元音音素之前。
  example: I have an apple and two oranges. The apple is red.
  slip: 选a还是an看读音，不看字母：an hour，a university。
  keywords: 冠词，名词复数，可数名词，不可数名词，定冠词，不定冠词，所有格，考查名词
en:
  name: Nouns and articles
  idea: Countable nouns have plurals. Use "a" or "an" for any one thing and "the" for a particular one; "an" goes before a vowel sound.
  example: I have an apple and two oranges. The apple is red.
  slip: "Go by the sound, not the letter: an hour, but a university."
  keywords: article, plural, countable, uncountable, possessive

questions:
  - id: article-before-honest
    zh:
      stem: 用a或an填空：Tom is ____ honest boy, and he has ____ useful dictionary.
      steps: |
        honest的h不发音，以元音音素开头，用an。
        useful以辅音音素/j/开头，用a。
      answer: an；a
    en:
      stem: 'Fill in "a" or "an": Tom is ____ honest boy, and he has ____ useful dictionary.'
      steps: |
        The h in "honest" is silent, so the word begins with a vowel sound.
        "Useful" begins with the consonant sound of "you".
      answer: an; a

  - id: plural-of-knife-and-child
    zh:
      stem: 写出括号中名词的复数：The ____ (child) put the ____ (knife) on the table.
      steps: |
        child的复数是不规则变化，要单独记：children。
        knife以-fe结尾，变复数时把fe改成ves。
      answer: children；knives
    en:
      stem: "Write the plurals: The ____ (child) put the ____ (knife) on the table."
      steps: |
        "Child" has an irregular plural, which has to be learned.
        In "knife", the ending -fe changes to -ves.
      answer: children; knives
