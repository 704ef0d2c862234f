gradeBand: P4-J2
zh:
  name: 介词
  idea: 表示时间时，at用于时刻，on用于具体的某一天，in用于月份、季节和年份。
  example: at seven o'clock，on Monday，in May
  slip: 具体某一天的上午要用on：on Sunday morning。
  keywords: 介词，时间介词，方位介词，介词短语，考查介词
en:
  name: Prepositions
  idea: For time, use "at" with a clock time, "on" with a day or date, and "in" with a month, season or year.
  example: We say at seven o'clock, on Monday and in May.
  slip: It is "in the morning" but "on Sunday morning".
  keywords: preposition, preposition of time, preposition of place

questions:
  - id: preposition-with-day
    correct: B
    zh:
      stem: 选择填空：We will have a picnic ____ Saturday morning.
      options:
        - in
        - on
        - at
        - to
      steps: |
        泛指上午用in the morning。
        这里是星期六的上午，属于具体某一天，要用on。
    en:
      stem: "Choose the correct word: We will have a picnic ____ Saturday morning."
      options:
        - in
        - on
        - at
        - to
      steps: |
        "In the morning" is for mornings in general.
        The morning of a named day takes "on", like the day itself.

  - id: across-or-through
    zh:
      stem: 用across或through填空：We walked ____ the tunnel and then swam ____ the river to the other bank.
      steps: |
        从隧道的内部穿过，用through。
        从河的一边到另一边，用across。
      answer: through；across
    en:
      stem: 'Fill in "across" or "through": We walked ____ the tunnel and then swam ____ the river to the other bank.'
      steps: |
        "Through" is for moving inside something that surrounds you.
        "Across" is for going from one side of something to the other.
      answer: through; across
