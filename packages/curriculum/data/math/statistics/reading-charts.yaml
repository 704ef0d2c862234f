gradeBand: P3-J1
zh:
  name: 统计图表与数据收集
  idea: 条形图便于比较多少，折线图反映增减变化，扇形图表示各部分占总体的百分比。
  example: 扇形图中步行的占25%，对应50人，那么总人数是 $50\div25\%=200$（人）。
  slip: 两个扇形图的总量不同时，百分比大的那一部分，数量不一定多。
  keywords: 统计图，统计表，条形统计图，折线统计图，扇形统计图，抽样调查，普查，频数
en:
  name: Charts and collecting data
  idea: Bar charts compare amounts, line graphs show change, and pie charts show shares of a whole.
  example: If 25% of a pie chart stands for 50 people, the whole chart stands for $50\div25\%=200$.
  slip: A larger share of a smaller total can still be the smaller amount.
  keywords: bar chart, bar graph, line graph, pie chart, pictograph, survey, frequency table

families:
  - id: pie-chart-angle
    gradeBand: P6-J1
    given:
      total: integer 2..100000
      part: integer 2..100000
    let:
      angle: 360 * part / total
    require:
      - part < total
    check:
      - angle / 360 == part / total
    bank:
      total: [40, 60, 80, 120, 180, 200, 240, 300]
      part: 6..120
    bankFilter:
      - angle % 6 == 0
      - angle <= 200
    zh:
      stem: 调查了<total>名学生，其中<part>人步行上学。画扇形统计图时，表示步行的扇形的圆心角是多少度？
      steps: |
        步行的人数占总人数的 $<part>\div<total>=<part/total|frac>$。
        整个圆是360度，扇形也占同样的份额：$360\times<part/total|frac>=<angle>$（度）。
      answer: $<angle>^\circ$
    en:
      stem: In a survey of <total> students, <part> walk to school. In a pie chart, what is the angle of the sector for walking?
      steps: |
        The walkers' share is $<part>\div<total>=<part/total|frac>$.
        Their sector takes the same share of 360 degrees: $360\times<part/total|frac>=<angle>$.
      answer: $<angle>^\circ$
