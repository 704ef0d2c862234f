gradeBand: P3-P6
zh:
  name: 观察、测量与对比实验
  idea: 做对比实验时只改变一个条件，其他条件保持相同，结果的不同才能归因于这个条件。
  example: 研究光对生长的影响，两盆豆苗一盆见光、一盆遮光，浇水和温度都要一样。
  slip: 只做一次实验可能碰巧，要重复几次再下结论。
  keywords: 对比实验，控制变量，实验记录，假设，测量，公平实验，温度计
en:
  name: Observing and fair testing
  idea: In a fair test, change one thing and keep everything else the same, so that any difference must come from that one thing.
  example: To test light, grow one plant in light and one in the dark, with the same water and warmth.
  slip: One trial can be luck, so repeat it before drawing a conclusion.
  keywords: fair test, variable, hypothesis, measurement, experiment, thermometer

questions:
  - id: unfair-dissolving-test
    zh:
      stem: 小明研究水温对溶解快慢的影响：热水杯里放白砂糖并搅拌，冷水杯里放同样多的白砂糖但不搅拌。这个实验有什么问题？
      steps: |
        两杯水的温度不同，是否搅拌也不同，同时改变了两个条件。
        这样无法判断溶解得快是因为水热，还是因为搅拌。
      answer: 没有做到只改变水温，两杯应当都搅拌或都不搅拌
    en:
      stem: To test how temperature affects dissolving, Max stirs sugar into hot water and leaves the same amount unstirred in cold water. What is wrong with his test?
      steps: |
        The cups differ in two ways: temperature and stirring.
        He cannot tell which of the two made the sugar dissolve faster.
      answer: He changed two things; he should stir both cups or neither

  - id: why-repeat-measurements
    zh:
      stem: 测量小车滑行的距离时，为什么要测三次再求平均值？
      steps: |
        每次放手和读数都会有细小的差别，结果有时偏大，有时偏小。
        求平均值能使这些偏差相互抵消一部分。
      answer: 为了减小误差，使结果更可靠
    en:
      stem: Why should you measure how far a toy car rolls three times and take the average?
      steps: |
        Each release and each reading differs a little, so one result may be too high or too low.
        Averaging lets those differences partly cancel.
      answer: To reduce the effect of chance errors
