gradeBand: S1-S3
zh:
  name: 抽样、回归与独立性检验
  idea: 用样本估计总体时，样本要有代表性。分层抽样中各层的抽样比相同；回归直线一定经过样本的中心点。
  example: 从1000人中抽50人，抽样比是5%，有300人的一层应抽15人。
  slip: 频率分布直方图中，表示频率的是小长方形的面积；相关不等于因果。
  keywords: 分层抽样，频率分布直方图，回归方程，线性回归，相关系数，独立性检验，列联表，样本，茎叶图，散点图
en:
  name: Sampling and regression
  idea: A sample must represent its population. Stratified sampling takes the same fraction of each group, and a regression line passes through the mean point.
  example: Sampling 50 of 1000 people is 5%, so a group of 300 supplies 15.
  slip: Correlation does not show cause. In a density histogram, frequency is a bar's area.
  keywords: stratified, sample, histogram, regression, correlation, scatter plot

families:
  - id: stratified-sample
    given:
      total: integer 2..1000000
      group: integer 2..1000000
      sample: integer 2..1000000
    let:
      chosen: group * sample / total
    require:
      - group < total
      - sample < total
      - isCount(chosen)
    check:
      - chosen / sample == group / total
    bank:
      total: [1200, 1500, 1800, 2000, 2400]
      group: 360..800 by 20
      sample: [50, 60, 80, 90, 100, 120]
    bankFilter:
      - group * 2 < total
      - group * 4 >= total
    zh:
      stem: 某校有学生<total>人，其中高一学生<group>人。按年级用分层抽样的方法抽取<sample>人，应抽取高一学生多少人？
      steps: |
        分层抽样中每一层的抽样比都相同，是 $<sample>\div<total>=<sample/total|frac>$。
        高一应抽 $<group>\times<sample/total|frac>=<chosen>$（人）。
      answer: <chosen>人
    en:
      stem: A school has <total> students, of whom <group> are in tenth grade. A sample of <sample> students is stratified by grade. How many tenth graders should it include?
      steps: |
        Every grade is sampled at the same rate: $<sample>\div<total>=<sample/total|frac>$.
        Tenth grade supplies $<group>\times<sample/total|frac>=<chosen>$.
      answer: <chosen> student[s]
