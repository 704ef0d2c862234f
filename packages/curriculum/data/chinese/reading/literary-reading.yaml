gradeBand: P4-S3
zh:
  name: 记叙文与文学类文本阅读
  idea: 理清人物和情节，从外貌、语言、动作、心理和环境描写中体会人物的特点和作者的感情。
  example: “他攥紧衣角，半天说不出话”用动作描写表现了紧张。
  slip: 分析人物要有原文依据；回答作用时，内容和结构两方面都要考虑。
  keywords: 小说，散文，文学类文本，人物形象，情节，环境描写，记叙，艺术特色，心理描写，主人公
en:
  name: Reading stories and literary prose
  idea: Follow who does what, and infer character and feeling from looks, speech, actions, thoughts and setting.
  example: '"He gripped the edge of his coat and could not speak" shows nervousness through action.'
  slip: Support every claim about a character with words from the text.
  keywords: narrative, character, plot, setting, short story, foreshadowing

questions:
  - id: infer-from-umbrella
    zh:
      stem: “雨越下越大，妈妈把伞往我这边推了又推。到家时，我身上是干的，她的半边衣服却湿透了。”这段话表现了什么？
      steps: |
        “推了又推”是动作描写，写妈妈一心只想为孩子挡雨。
        “我”的干与妈妈的湿形成对比，没有直接说爱，却让人感受到爱。
      answer: 通过动作描写和对比，表现了妈妈对“我”无私的爱
    en:
      stem: '"The rain grew heavier, and Mother kept nudging the umbrella my way. At home I was dry, but one side of her coat was soaked." What does this passage convey, and how?'
      steps: |
        Her repeated action shows that she thinks only of sheltering the child.
        The contrast of dry and soaked lets us feel her love without its being named.
      answer: A mother's selfless love, shown through action and contrast

  - id: order-of-narration
    correct: A
    zh:
      stem: 一篇文章先写“我”看到一张旧照片，再回忆五年前发生的事。这种记叙顺序叫什么？
      options:
        - 倒叙
        - 顺叙
        - 空间顺序
        - 逻辑顺序
      steps: |
        文章从现在写起，再回过头叙述过去的事，主体部分是回忆。
        这是倒叙，能设置悬念；空间顺序和逻辑顺序是说明文的顺序。
    en:
      stem: A story opens with the narrator finding an old photo and then tells what happened five years earlier. What is this arrangement called?
      options:
        - Flashback
        - Chronological order
        - Spatial order
        - Order of importance
      steps: |
        It starts in the present and goes back to tell the main events.
        That is a flashback, which makes the reader curious about the photo.
