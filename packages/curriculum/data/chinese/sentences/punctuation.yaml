gradeBand: P2-J3
zh:
  name: 标点符号
  idea: 标点表示停顿和语气。并列的词语之间用顿号，直接引用的话用引号，书名和篇名用书名号。
  example: 妈妈问：“你读过《西游记》吗？”
  slip: 句中有疑问词不一定用问号，“我不知道他去哪儿了”是陈述句。
  keywords: 标点，标点符号，顿号，引号，书名号，问号，省略号，破折号
en:
  name: Chinese punctuation
  idea: Chinese uses 、 between listed words, quotation marks for exact speech, and 《》 around titles.
  example: 妈妈问：“你读过《西游记》吗？” shows speech and a book title.
  slip: "A question word does not always make a question: 我不知道他去哪儿了 ends with a full stop."
  keywords: punctuation, enumeration comma, title marks, quotation marks, question mark

questions:
  - id: sentence-needing-question-mark
    correct: C
    zh:
      stem: 下列句子的末尾，应该用问号的是哪一句？
      options:
        - 我不知道他为什么迟到
        - 请告诉我你的名字
        - 你明天几点到学校
        - 谁都喜欢这本书
      steps: |
        只有真正向别人发问的句子才用问号，“你明天几点到学校”需要对方回答。
        其余的句子是陈述或请求，即使含有“为什么”“谁”也用句号。
    en:
      stem: Which of these Chinese sentences should end with a question mark?
      options:
        - 我不知道他为什么迟到
        - 请告诉我你的名字
        - 你明天几点到学校
        - 谁都喜欢这本书
      steps: |
        Only "What time will you get to school tomorrow?" asks a question.
        The others are statements or a request, even though two contain question words.

  - id: punctuate-a-list
    zh:
      stem: 给句子加上标点：果园里有苹果　梨和桃子
      steps: |
        “苹果”“梨”“桃子”是并列的词语，中间的停顿用顿号。
        已经用“和”连接的地方不再加顿号，句末用句号。
      answer: 果园里有苹果、梨和桃子。
    en:
      stem: "Punctuate this Chinese sentence: 果园里有苹果　梨和桃子"
      steps: |
        The three fruits form a list, whose items are separated by 、.
        No mark is needed where 和 joins the last two, and the statement ends with 。
      answer: 果园里有苹果、梨和桃子。
