gradeBand: J1-S3
zh:
  name: 完形填空与语篇衔接
  idea: 先通读全文，把握大意，再根据上下文的线索选词或选句。代词、连接词和重复出现的词都是线索。
  example: He was tired, but he kept ____. 由but可知他没有停下，可以填working。
  slip: 不要读一句填一空，答案的线索常常在后文。
  keywords: 完形填空，七选五，多余选项，上下文，承上启下，根据下文，根据上文，语境，空白处的最佳选项
en:
  name: Cloze and text cohesion
  idea: Read the whole text first. Then fill each gap from the clues around it, such as pronouns, linking words and repeated ideas.
  example: In "He was tired, but he kept ____", "but" shows that he did not stop, so "working" fits.
  slip: The clue often comes after the gap, so read on before you choose.
  keywords: cloze, gapped text, context clue, missing sentence, linking word

questions:
  - id: cloze-feeling
    correct: C
    zh:
      stem: 根据上下文选词：Lily was very ____ before the speech. Her hands were shaking, and she was afraid of forgetting every word.
      options:
        - proud
        - bored
        - nervous
        - relaxed
      steps: |
        四个词在语法上都可以，线索在后一句。
        手发抖、害怕忘词，都是紧张的表现。
    en:
      stem: "Choose the word that fits the context: Lily was very ____ before the speech. Her hands were shaking, and she was afraid of forgetting every word."
      options:
        - proud
        - bored
        - nervous
        - relaxed
      steps: |
        All four words fit the grammar, so the clue must be in the next sentence.
        Shaking hands and fear of forgetting are signs of being nervous.

  - id: cloze-missing-sentence
    correct: A
    zh:
      stem: 选择最恰当的句子：Cycling has many benefits. First, it keeps you fit. ____ Finally, it does not pollute the air.
      options:
        - Second, it saves money.
        - However, buses are faster.
        - My bike is blue.
        - In short, it is dangerous.
      steps: |
        空格位于First和Finally之间，应当是列举中的第二点。
        段落的主题是骑车的好处，所以这一点也必须是好处。
    en:
      stem: "Choose the missing sentence: Cycling has many benefits. First, it keeps you fit. ____ Finally, it does not pollute the air."
      options:
        - Second, it saves money.
        - However, buses are faster.
        - My bike is blue.
        - In short, it is dangerous.
      steps: |
        The gap lies between "First" and "Finally", so it is another item in the list.
        The list is of benefits, and only one choice names a benefit.
