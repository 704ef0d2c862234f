gradeBand: P1-S3
zh:
  name: 名篇名句默写
  idea: 在理解意思的基础上背诵。根据情境填句时，先抓住提示语中的关键词，再回想对应的原句。
  example: 提示“站得高才能看得远”，对应“欲穷千里目，更上一层楼”。
  slip: 会背还要会写，同音字和形近字最容易写错。
  keywords: 默写，名句，名篇，补写出下列句子，空缺部分，背诵
en:
  name: Famous lines from memory
  idea: Learn lines together with their meaning. When a question describes a situation, use its key words to recall the matching line.
  example: '"Climb higher to see farther" points to 欲穷千里目，更上一层楼.'
  slip: Knowing the sound is not enough; characters that sound alike are easily confused.
  keywords: recite, famous lines, quotation, complete the line, from memory

questions:
  - id: next-line-quiet-night
    zh:
      stem: 李白《静夜思》中，“举头望明月”的下一句是什么？
      steps: |
        诗人抬头望月，由明月想到远方的家乡。
        下一句用“低头”对“举头”，用“思故乡”对“望明月”。
      answer: 低头思故乡
    en:
      stem: In Li Bai's poem 静夜思, which line follows 举头望明月?
      steps: |
        The poet raises his head to the moon and is reminded of home.
        The next line mirrors this one: he lowers his head and thinks of his hometown.
      answer: 低头思故乡

  - id: analects-learning-and-thinking
    zh:
      stem: 《论语》中，阐述学习与思考必须结合的两句话是什么？
      steps: |
        抓住关键词“学”和“思”：只学习不思考会迷惑，只思考不学习会疑惑而无所得。
        注意“罔”不要写成“惘”，“殆”不要写成“怠”。
      answer: 学而不思则罔，思而不学则殆。
    en:
      stem: Which saying in the Analects teaches that study and thought must go together?
      steps: |
        The key words are 学 (study) and 思 (think): either one without the other leads nowhere.
        Take care with the characters 罔 and 殆, which are often miswritten.
      answer: 学而不思则罔，思而不学则殆。
