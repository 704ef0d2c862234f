gradeBand: P3-S3
zh:
  name: 关联词与语言的连贯、得体
  idea: 句子之间靠话题、顺序和关联词连在一起。先判断是因果、转折、条件还是递进关系，再看用语是否适合对象和场合。
  example: “虽然下着雨，但是他准时到了”前后意思相反，是转折关系。
  slip: “只有”配“才”，“只要”配“就”；敬辞用于对方，谦辞用于自己。
  keywords: 关联词，衔接，连贯，排序，补写，语句，得体，横线处，语言表达，谦辞，敬辞，语言文字运用
en:
  name: Linking sentences and choosing register
  idea: Decide how two clauses relate (cause, contrast, condition or addition) before choosing the linking pair, and suit the wording to the listener.
  example: 虽然下着雨，但是他准时到了 uses 虽然……但是 for a contrast.
  slip: 只有 pairs with 才, and 只要 pairs with 就.
  keywords: conjunction, coherence, sentence order, linking words, polite form, register

questions:
  - id: choose-linking-pair
    correct: D
    zh:
      stem: “（　）天气很冷，（　）爷爷仍然坚持晨跑。”括号里应填哪组关联词？
      options:
        - 因为……所以……
        - 不但……而且……
        - 只有……才……
        - 虽然……但是……
      steps: |
        天冷通常不出门，爷爷却“仍然”晨跑，后半句与预料的相反。
        这是转折关系，用“虽然……但是……”。
    en:
      stem: Which pair completes （　）天气很冷，（　）爷爷仍然坚持晨跑?
      options:
        - 因为……所以……
        - 不但……而且……
        - 只有……才……
        - 虽然……但是……
      steps: |
        It is cold, yet Grandpa still (仍然) goes running, which is against expectation.
        A contrast takes 虽然……但是, "although … yet".

  - id: humble-and-respectful-terms
    zh:
      stem: “明天我一定光临您的寒舍。”这句话有两处用词不得体，请改正。
      steps: |
        “光临”是敬辞，只能说别人到来，说自己应当用“拜访”。
        “寒舍”是谦辞，只能称自己的家，称对方的家应当用“府上”。
      answer: 明天我一定到您府上拜访。
    en:
      stem: Two words in 明天我一定光临您的寒舍 are impolite as used. Correct the sentence.
      steps: |
        光临 honors someone else's arrival; for your own visit, say 拜访.
        寒舍 is a humble word for your own home; the other person's is 府上.
      answer: 明天我一定到您府上拜访。
