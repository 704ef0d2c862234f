gradeBand: P3-J3
zh:
  name: 修辞手法
  idea: 比喻用相似的另一类事物打比方，拟人把物当作人来写，夸张故意放大或缩小，排比连用三个以上结构相似的句子。
  example: “弯弯的月亮像小船”是比喻，写出了月亮的形状。
  slip: 有“像”字的不一定是比喻，“他长得像爸爸”只是比较。
  keywords: 修辞，比喻，拟人，排比，夸张，反问，设问，对偶
en:
  name: Figures of speech
  idea: A simile compares unlike things, personification treats a thing as a person, hyperbole exaggerates, and parallelism repeats a structure.
  example: 弯弯的月亮像小船 compares the crescent moon to a boat.
  slip: "像 does not always mark a simile: 他长得像爸爸 only says that he looks like his father."
  keywords: simile, metaphor, personification, hyperbole, parallelism, rhetorical question

questions:
  - id: identify-personification
    correct: A
    zh:
      stem: “小草从土里探出头来，好奇地张望着。”这句话用了什么修辞手法？
      options:
        - 拟人
        - 比喻
        - 排比
        - 反问
      steps: |
        “探出头”“好奇地张望”本是人的动作和神态。
        把小草当作人来写，是拟人，写出了小草的生机。
    en:
      stem: Which figure of speech is used in 小草从土里探出头来，好奇地张望着?
      options:
        - Personification
        - Simile
        - Parallelism
        - A rhetorical question
      steps: |
        The grass "pokes out its head" and "looks around curiously".
        These are human actions given to a plant.

  - id: rhetorical-to-statement
    zh:
      stem: 把反问句改成陈述句：我们怎么能浪费粮食呢？
      steps: |
        反问句用肯定的形式表达否定的意思。
        去掉“怎么”和“呢”，加上“不”，把问号改成句号。
      answer: 我们不能浪费粮食。
    en:
      stem: "Rewrite this rhetorical question as a statement: 我们怎么能浪费粮食呢？"
      steps: |
        "How could we waste food?" really means that we must not.
        Remove 怎么 and 呢, add 不, and end with a full stop.
      answer: 我们不能浪费粮食。
