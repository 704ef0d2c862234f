gradeBand: P3-S3
zh:
  name: 词语与成语的运用
  idea: 选用词语要看三点：意思是否准确，适用对象是否合适，感情色彩是否与语境一致。
  example: “果断”是褒义词，“武断”是贬义词，称赞人要用“果断”。
  slip: 不要望文生义：“首当其冲”指最先受到冲击，不是冲在最前面。
  keywords: 成语，词语，近义词，反义词，熟语，望文生义，褒贬，使用恰当，使用正确，感情色彩
en:
  name: Words and idioms
  idea: A word must fit in meaning, in what it can describe, and in whether it praises or blames.
  example: 果断 (decisive) is praise, while 武断 (arbitrary) is blame.
  slip: 'Do not guess an idiom from its characters: 首当其冲 means "first to be hit", not "first to charge".'
  keywords: idiom, chengyu, synonym, antonym, connotation, word choice

questions:
  - id: idiom-for-lifelike
    correct: C
    zh:
      stem: “画上的小虾（　），好像马上就要游出来。”括号里填哪个成语最恰当？
      options:
        - 津津有味
        - 滔滔不绝
        - 栩栩如生
        - 井井有条
      steps: |
        “好像马上就要游出来”说明画得像活的一样，“栩栩如生”正是这个意思。
        其余三个分别形容兴味浓厚、话多不断和有条理。
    en:
      stem: Which idiom best describes painted shrimp that look ready to swim off the page?
      options:
        - 津津有味
        - 滔滔不绝
        - 栩栩如生
        - 井井有条
      steps: |
        栩栩如生 means "as vivid as if alive".
        The others mean "with relish", "talking on and on" and "in good order".

  - id: misused-idiom
    zh:
      stem: “老师对我们的关怀真是无所不为。”这句话中的成语用得对吗？如果不对，应怎样改？
      steps: |
        “无所不为”指什么坏事都干，是贬义词，不能用来赞美老师。
        形容关怀细致周到，应该用“无微不至”。
      answer: 不对，应改为“无微不至”
    en:
      stem: Is the idiom in 老师对我们的关怀真是无所不为 used correctly? If not, what should replace it?
      steps: |
        无所不为 means "to stop at no wrongdoing", so it cannot praise a teacher's care.
        Care that attends to every detail is 无微不至.
      answer: No; it should be 无微不至
