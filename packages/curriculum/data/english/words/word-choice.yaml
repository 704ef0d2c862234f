gradeBand: J1-S3
zh:
  name: 词义辨析与动词短语
  idea: 意思相近的词，区别常在主语、搭配和方向上。把词放在短语和句子里记，做题时代入语境检验。
  example: borrow是“借入”，lend是“借出”：Can I borrow your pen? I can lend you mine.
  slip: 不要按汉语逐字翻译：“开灯”是turn on the light，不用open。
  keywords: 词义辨析，动词短语，短语辨析，固定搭配，动词辨析，固定短语
en:
  name: Word choice and phrasal verbs
  idea: Words of similar meaning differ in what they go with. Learn them in phrases, and test each choice in the sentence.
  example: "You borrow from someone and lend to someone: Can I borrow your pen? I can lend you mine."
  slip: A phrasal verb's meaning often cannot be guessed from its parts.
  keywords: phrasal verb, collocation, vocabulary, synonym, word meaning

questions:
  - id: spend-take-cost
    correct: A
    zh:
      stem: 选择填空：It ____ me twenty minutes to walk to school every day.
      options:
        - takes
        - spends
        - pays
        - uses
      steps: |
        “做某事花某人多长时间”的句型是It takes somebody some time to do something。
        spend和pay的主语是人，不能用在这个句型里。
    en:
      stem: "Choose the correct verb: It ____ me twenty minutes to walk to school every day."
      options:
        - takes
        - spends
        - pays
        - uses
      steps: |
        The pattern for time needed is "It takes someone some time to do something".
        "Spend" and "pay" need a person as their subject.

  - id: put-off-the-match
    correct: B
    zh:
      stem: 选择填空：Because of the heavy rain, we had to ____ the match until next week.
      options:
        - put on
        - put off
        - put up
        - put out
      steps: |
        由“大雨”和until next week可知，比赛被推迟了，put off意为“推迟”。
        put on是“穿上”，put up是“张贴、搭起”，put out是“扑灭”。
    en:
      stem: "Choose the correct phrase: Because of the heavy rain, we had to ____ the match until next week."
      options:
        - put on
        - put off
        - put up
        - put out
      steps: |
        The rain and "until next week" show that the match was postponed, which is "put off".
        You put on clothes, put up a tent and put out a fire.
