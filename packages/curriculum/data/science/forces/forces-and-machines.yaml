gradeBand: P3-P6
zh:
  name: 力与简单机械
  idea: 推和拉都是力，力能改变物体的运动和形状。杠杆、斜面、滑轮等简单机械能省力或改变用力的方向。
  example: 盘山公路是斜面，路变长了，上山却更省力。
  slip: 摩擦力不都是有害的，没有它，我们连路都走不了。
  keywords: 推力，拉力，摩擦，斜面，滑轮，轮轴，省力，沉浮
en:
  name: Forces and simple machines
  idea: A force is a push or a pull. Levers, ramps and pulleys make a job easier by reducing the force or changing its direction.
  example: "A winding mountain road is a ramp: it is longer, but easier to climb."
  slip: Friction is not always a nuisance; without it we could not walk.
  keywords: push, pull, friction, ramp, pulley, simple machine, float or sink

questions:
  - id: tread-on-shoes
    zh:
      stem: 运动鞋的鞋底为什么有凹凸的花纹？
      steps: |
        接触面越粗糙，摩擦力越大。
        花纹使鞋底更粗糙，跑跳时不容易打滑。
      answer: 为了增大摩擦力，防止滑倒
    en:
      stem: Why do sports shoes have a bumpy pattern on their soles?
      steps: |
        Rougher surfaces grip each other with more friction.
        The pattern keeps the shoe from sliding when you run or jump.
      answer: To increase friction so that you do not slip

  - id: flagpole-pulley
    correct: C
    zh:
      stem: 旗杆顶端的定滑轮有什么作用？
      options:
        - 省一半的力
        - 减轻旗子的重量
        - 改变用力的方向
        - 缩短拉绳的距离
      steps: |
        人向下拉绳子，旗子却向上升，用力的方向改变了。
        定滑轮不能省力，也不能省距离。
    en:
      stem: What does the fixed pulley at the top of a flagpole do?
      options:
        - It halves the force needed
        - It makes the flag lighter
        - It changes the direction of the pull
        - It shortens the rope to be pulled
      steps: |
        You pull down, and the flag goes up.
        A fixed pulley saves neither force nor distance.
