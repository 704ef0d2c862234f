gradeBand: P1-J1
zh:
  name: 字形、部首与查字典
  idea: 多数汉字是形声字，形旁提示意思，声旁提示读音。借助形旁可以分清形近字和同音字。
  example: “晴”与太阳有关，是日字旁；“睛”与眼睛有关，是目字旁。
  slip: 同音字不能互相代替，如“再见”不能写成“在见”。
  keywords: 错别字，字形，部首，偏旁，笔画，笔顺，形近字，同音字，查字典
en:
  name: Characters and radicals
  idea: Most characters have one part that hints at the meaning and one that hints at the sound. The meaning part tells similar characters apart.
  example: 晴 (sunny) has the sun radical 日, while 睛 (eye) has the eye radical 目.
  slip: "Characters that sound alike are not interchangeable: 再见 cannot be written 在见."
  keywords: radical, stroke, stroke order, wrong character, dictionary, homophone

questions:
  - id: choose-qing
    correct: B
    zh:
      stem: “河水很（　）”中，括号里应填哪个字？
      options:
        - 晴
        - 清
        - 情
        - 请
      steps: |
        句子说的是河水干净透明，与水有关，应选三点水旁的“清”。
        “晴”与天气有关，“情”与心情有关，“请”与说话有关。
    en:
      stem: Which character completes 河水很（　）, "the river is very clear"?
      options:
        - 晴
        - 清
        - 情
        - 请
      steps: |
        The sentence is about water, so it needs the character with the water radical 氵.
        The radicals of the others point to the sun, the heart and speech.

  - id: look-up-by-radical
    zh:
      stem: 用部首查字法查“湖”字，应先查什么部首？再查几画？
      steps: |
        “湖”与水有关，部首是“氵”。
        去掉部首后剩下“胡”，“古”5画，“月”4画，共9画。
      answer: 先查“氵”，再查9画
    en:
      stem: To find 湖 in a dictionary by radical, which radical do you look under, and how many more strokes do you count?
      steps: |
        湖 means "lake", and its radical is the water sign 氵.
        The rest is 胡, with 5 strokes in 古 and 4 in 月.
      answer: The radical 氵, then 9 strokes
