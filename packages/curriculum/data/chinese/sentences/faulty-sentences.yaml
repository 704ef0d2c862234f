gradeBand: P4-S3
zh:
  name: 病句的辨析与修改
  idea: 先找出句子的主干，看成分是否完整、搭配是否恰当，再检查修饰语的顺序和前后的逻辑。
  example: “通过学习，使我进步了”缺少主语，删去“通过”或“使”即可。
  slip: 修改时要保持原意，改动越少越好。
  keywords: 病句，语病，没有语病，搭配不当，成分残缺，语序不当，句式杂糅，不合逻辑
en:
  name: Finding and fixing faulty sentences
  idea: Find the subject, verb and object first and check that they are present and fit together. Then check the modifiers and the logic.
  example: 通过学习，使我进步了 has no subject; delete either 通过 or 使.
  slip: Keep the original meaning, and change as little as you can.
  keywords: faulty sentence, missing subject, word order, collocation, redundancy

questions:
  - id: sentence-without-fault
    correct: B
    zh:
      stem: 下列句子中，没有语病的是哪一句？
      options:
        - 通过这次活动，使我明白了合作的重要。
        - 我们要养成认真读书的好习惯。
        - 他的写作水平明显改进了。
        - 教室里大约有四十人左右。
      steps: |
        “通过……使……”缺少主语；“水平”应与“提高”搭配；“大约”和“左右”重复。
        “养成……习惯”成分完整，搭配恰当。
    en:
      stem: Which of these Chinese sentences has no fault?
      options:
        - 通过这次活动，使我明白了合作的重要。
        - 我们要养成认真读书的好习惯。
        - 他的写作水平明显改进了。
        - 教室里大约有四十人左右。
      steps: |
        通过 with 使 leaves no subject, 水平 needs the verb 提高, and 大约 repeats 左右.
        The sentence with 养成……习惯 is complete, and its words fit together.

  - id: two-sided-mismatch
    zh:
      stem: 修改病句：能否坚持锻炼，是身体健康的保证。
      steps: |
        “能否”包含能和不能两个方面，“身体健康”只有一个方面，前后不对应。
        不能坚持锻炼当然不是健康的保证，所以删去“能否”。
        改法不止一种，也可以把后半句改成“是身体是否健康的关键”。
      answer: 坚持锻炼，是身体健康的保证。
    en:
      stem: "Correct this Chinese sentence: 能否坚持锻炼，是身体健康的保证。"
      steps: |
        能否 means "whether or not", which covers two cases, but the second half covers only one.
        Not exercising cannot guarantee health, so delete 能否.
        Changing the second half to 是身体是否健康的关键 is also correct.
      answer: 坚持锻炼，是身体健康的保证。
