gradeBand: P1-P5
zh:
  name: 动物的特征与一生
  idea: 按身体特征给动物分类：昆虫有三对足，鱼用鳃呼吸，鸟有羽毛，哺乳动物用乳汁喂养幼崽。
  example: 蚕的一生经过卵、幼虫、蛹、成虫四个阶段。
  slip: 不能只看生活在哪里：鲸生活在水中，却是哺乳动物。
  keywords: 动物，昆虫，哺乳动物，鸟类，鱼类，蚕，蝌蚪，卵生
en:
  name: Animals and their life cycles
  idea: "Animals are grouped by their bodies: insects have six legs, fish have gills, birds have feathers, and mammals feed their young on milk."
  example: "A silkworm goes through four stages: egg, larva, pupa and adult."
  slip: "Where an animal lives does not decide its group: a whale is a mammal."
  keywords: animal, insect, mammal, bird, fish, life cycle, tadpole

questions:
  - id: spider-is-not-insect
    correct: C
    zh:
      stem: 下列动物中，不是昆虫的是哪一种？
      options:
        - 蚂蚁
        - 蝴蝶
        - 蜘蛛
        - 蜜蜂
      steps: |
        昆虫的身体分为头、胸、腹三部分，有三对足。
        蜘蛛有四对足，身体只分两部分，所以不是昆虫。
    en:
      stem: Which of these animals is not an insect?
      options:
        - An ant
        - A butterfly
        - A spider
        - A bee
      steps: |
        An insect has six legs and a body in three parts.
        A spider has eight legs and a body in two parts.

  - id: why-whale-is-mammal
    zh:
      stem: 鲸生活在海里，为什么它不是鱼？
      steps: |
        鱼用鳃在水中呼吸，鲸却要浮出水面用肺呼吸。
        鲸直接生下幼鲸，并用乳汁喂养，这是哺乳动物的特征。
      answer: 鲸用肺呼吸，胎生、哺乳，是哺乳动物
    en:
      stem: A whale lives in the sea. Why is it not a fish?
      steps: |
        Fish breathe with gills, but a whale comes up to breathe with lungs.
        It gives birth to live young and feeds them milk.
      answer: It breathes air and feeds its young on milk, so it is a mammal
