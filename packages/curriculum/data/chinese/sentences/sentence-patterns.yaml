gradeBand: P2-P6
zh:
  name: 句式转换与缩句
  idea: 换一种句式，意思不能改变。“把”字句把做动作的一方放在前面，“被”字句把承受动作的一方放在前面。
  example: 风把树叶吹落了。→ 树叶被风吹落了。
  slip: 把直接引语改成转述句时，“我”“你”等人称要跟着改。
  keywords: 把字句，被字句，转述句，缩句，扩句，句式转换，陈述句
en:
  name: Changing sentence patterns
  idea: A new pattern must keep the meaning. With 把, the doer comes first; with 被, the thing affected comes first.
  example: 风把树叶吹落了 and 树叶被风吹落了 both say that the wind blew the leaves down.
  slip: In reported speech, 我 and 你 must change to suit the new speaker.
  keywords: ba sentence, bei sentence, reported speech, sentence pattern

questions:
  - id: ba-to-bei
    zh:
      stem: 改成“被”字句：小明把教室打扫干净了。
      steps: |
        承受动作的是“教室”，把它移到句子开头。
        把“把”换成“被”，后面接做动作的“小明”，其余不变。
      answer: 教室被小明打扫干净了。
    en:
      stem: "Rewrite this sentence with 被: 小明把教室打扫干净了。"
      steps: |
        The thing affected is 教室 (the classroom), so it moves to the front.
        被 then introduces the doer, 小明, and the rest stays the same.
      answer: 教室被小明打扫干净了。

  - id: report-what-she-said
    zh:
      stem: 改成转述句：小红说：“我明天要去图书馆。”
      steps: |
        去掉引号，把冒号改成逗号。
        话里的“我”指小红，转述时要改成“她”。
      answer: 小红说，她明天要去图书馆。
    en:
      stem: "Rewrite as reported speech: 小红说：“我明天要去图书馆。”"
      steps: |
        Remove the quotation marks and change the colon to a comma.
        我 refers to Xiaohong herself, so it becomes 她.
      answer: 小红说，她明天要去图书馆。
