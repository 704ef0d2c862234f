gradeBand: P2-P5
zh:
  name: 我们的身体与健康
  idea: 身体的各部分分工合作：骨骼支撑，肌肉带动关节运动，肺吸入氧气，心脏把血液送到全身。
  example: 跑步时呼吸和心跳加快，是为了给肌肉送去更多的氧气。
  slip: 没有一种食物含有全部营养，所以不能偏食。
  keywords: 感觉器官，骨骼，关节，肌肉，心跳，牙齿，营养，健康
en:
  name: Our bodies and health
  idea: Bones support us, muscles move our joints, lungs take in oxygen, and the heart pumps blood everywhere.
  example: When you run, you breathe faster so that your muscles get more oxygen.
  slip: No single food has everything that the body needs.
  keywords: senses, skeleton, joint, muscle, heartbeat, teeth, balanced diet

questions:
  - id: pulse-after-running
    zh:
      stem: 跑步以后，心跳为什么会加快？
      steps: |
        运动时肌肉需要更多的氧气和养料。
        它们靠血液运送，心脏跳得快，血液就送得快。
      answer: 为了给肌肉输送更多的氧气和养料
    en:
      stem: Why does your heart beat faster after you run?
      steps: |
        Working muscles need more oxygen and food.
        Blood carries both, and a faster heartbeat delivers them sooner.
      answer: To send more oxygen and food to the muscles

  - id: teeth-for-grinding
    zh:
      stem: 吃东西时，主要负责把食物磨碎的是哪种牙齿？
      steps: |
        门齿扁而薄，用来切断食物；犬齿尖，用来撕开食物。
        口腔后部的牙齿又宽又平，适合研磨。
      answer: 臼齿
    en:
      stem: Which teeth do most of the grinding when you eat?
      steps: |
        The thin front teeth cut food, and the pointed canines tear it.
        The back teeth are broad and flat, which suits grinding.
      answer: The molars
