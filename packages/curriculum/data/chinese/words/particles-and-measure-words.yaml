gradeBand: P1-P4
zh:
  name: 量词与“的、地、得”
  idea: 量词要与事物搭配。“的”用在名词前，“地”用在动词前，“得”用在动词或形容词后，引出补充说明。
  example: 一匹马；美丽的花，慢慢地走，跑得快。
  slip: 不要什么都用“个”，也不要把三个de都写成“的”。
  keywords: 量词，的地得，词语搭配，填上合适的词
en:
  name: Measure words and the three de
  idea: Each noun takes its own measure word. 的 comes before a noun, 地 before a verb, and 得 after a verb to say how it is done.
  example: 一匹马 is "a horse"; compare 美丽的花, 慢慢地走 and 跑得快.
  slip: The three particles sound the same, but they cannot all be written 的.
  keywords: measure word, classifier, particle, 的, 地, 得

questions:
  - id: fill-three-de
    zh:
      stem: 用“的、地、得”填空：可爱（　）小狗飞快（　）跑过来，高兴（　）直摇尾巴。
      steps: |
        “小狗”是名词，前面用“的”；“跑”是动词，前面用“地”。
        “直摇尾巴”补充说明高兴的程度，前面用“得”。
      answer: 的、地、得
    en:
      stem: "Fill in 的, 地 or 得: 可爱（　）小狗飞快（　）跑过来，高兴（　）直摇尾巴。"
      steps: |
        小狗 is a noun, so 的 goes before it; 跑 is a verb, so 地 goes before it.
        直摇尾巴 tells how happy the dog is, so it follows 得.
      answer: 的, 地, 得

  - id: measure-word-for-bridge
    correct: A
    zh:
      stem: “河上有一（　）石桥”中，括号里应填哪个量词？
      options:
        - 座
        - 只
        - 本
        - 棵
      steps: |
        桥、山、楼等又大又固定的东西，用量词“座”。
        “只”多用于动物，“本”用于书，“棵”用于植物。
    en:
      stem: Which measure word completes 河上有一（　）石桥, "there is a stone bridge over the river"?
      options:
        - 座
        - 只
        - 本
        - 棵
      steps: |
        座 counts large, fixed things such as bridges, mountains and buildings.
        只 is mostly for animals, 本 for books and 棵 for plants.
