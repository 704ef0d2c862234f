gradeBand: J2-S3
zh:
  name: 语法填空与短文改错
  idea: 先分析句子成分，判断空格或可疑的词应当是什么词性，再检查时态、单复数、主谓一致和搭配。
  example: She smiled ____ (happy). 空格修饰动词，要用副词happily。
  slip: 确定词性后还要检查词形，名词可能要变复数，动词可能要变时态。
  keywords: 语法填空，短文改错，改错，括号内单词的正确形式，词性转换，语言错误，改为，修改
en:
  name: Word forms and error correction
  idea: Work out what job the word does in its sentence, and then check its tense, number and agreement.
  example: In "She smiled ____ (happy)", the word describes a verb, so it becomes "happily".
  slip: After choosing the part of speech, check whether it also needs a plural or a tense ending.
  keywords: error correction, word formation, correct form, proofreading, suffix

questions:
  - id: word-form-invention
    zh:
      stem: 用括号中单词的正确形式填空：Paper is one of the greatest ____ (invent) in history.
      steps: |
        形容词greatest后面需要名词，invent的名词是invention。
        one of后面的名词要用复数。
      answer: inventions
    en:
      stem: "Use the correct form of the word: Paper is one of the greatest ____ (invent) in history."
      steps: |
        The adjective "greatest" needs a noun, which is "invention".
        A noun after "one of the" is plural.
      answer: inventions

  - id: correct-advices
    zh:
      stem: 找出并改正句中的一处错误：My teacher gave me some useful advices yesterday.
      steps: |
        advice是不可数名词，没有复数形式。
        表示几条建议，可以说some advice或several pieces of advice。
      answer: 把advices改为advice
    en:
      stem: "Find and correct the one mistake: My teacher gave me some useful advices yesterday."
      steps: |
        "Advice" is uncountable, so it has no plural.
        To count it, say "pieces of advice".
      answer: Change "advices" to "advice"
