gradeBand: P2-P4
zh:
  name: 水和空气
  idea: 水有冰、水、水蒸气三种状态，会随温度相互转化。空气看不见，但占据空间，也有质量。
  example: 湿衣服晾干，是水变成水蒸气跑到空气中去了。
  slip: 盐溶解后并没有消失，把水蒸发掉，盐又会出现。
  keywords: 蒸发，凝结，结冰，水蒸气，溶解，空气占据空间，热空气
en:
  name: Water and air
  idea: Water can be ice, liquid or vapor, and changes as it warms or cools. Air is invisible, but it takes up space and has mass.
  example: Wet clothes dry because their water turns into vapor.
  slip: Dissolved salt has not vanished; it reappears when the water evaporates.
  keywords: evaporate, condense, ice, water vapor, dissolve, air takes up space

questions:
  - id: dry-paper-in-cup
    zh:
      stem: 把纸团塞在杯底，再把杯子竖直倒扣入水中，纸团没有湿。这说明了什么？
      steps: |
        杯子看起来是空的，其实装满了空气。
        空气跑不出去，水就进不到杯底。
      answer: 空气占据空间
    en:
      stem: A ball of paper is wedged in the bottom of a cup, and the cup is pushed straight down into water, upside down. The paper stays dry. What does this show?
      steps: |
        The cup looks empty but is full of air.
        The air cannot escape, so the water cannot reach the paper.
      answer: Air takes up space

  - id: dissolve-sugar-faster
    correct: A
    zh:
      stem: 下列哪种做法不能使方糖在水中溶解得更快？
      options:
        - 换用冰水
        - 用筷子搅拌
        - 把方糖碾碎
        - 换用热水
      steps: |
        搅拌、碾碎和加热都能加快溶解。
        水温越低，糖溶解得越慢。
    en:
      stem: Which of these will not make a sugar cube dissolve faster?
      options:
        - Using ice water
        - Stirring
        - Crushing the cube
        - Using hot water
      steps: |
        Stirring, crushing and warming all speed up dissolving.
        Colder water slows it down.
