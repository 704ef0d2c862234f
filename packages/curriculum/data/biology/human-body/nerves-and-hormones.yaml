gradeBand: J1-S2
zh:
  name: 神经调节、体液调节与稳态
  idea: 神经调节通过反射弧进行，迅速而准确；激素随血液运输，作用较慢而持久。两者共同维持内环境的稳态。
  example: 饭后血糖升高，胰岛素分泌增加，使血糖回落。
  slip: 兴奋在突触处只能单向传递；反射必须有完整的反射弧。
  keywords: 反射弧，突触，神经递质，兴奋，甲状腺激素，胰岛素，血糖，内环境，下丘脑，体温调节，垂体
en:
  name: Nerves, hormones and homeostasis
  idea: Nerves send fast, targeted signals, while hormones travel in the blood and act for longer. Together they keep the body's conditions steady.
  example: After a meal, blood glucose rises and insulin brings it back down.
  slip: A signal crosses a synapse in one direction only.
  keywords: reflex arc, synapse, neuron, hormone, insulin, blood glucose, homeostasis

questions:
  - id: withdraw-before-pain
    zh:
      stem: 手碰到烫的物体会先缩回，然后才感到疼。这是为什么？
      steps: |
        缩手反射的中枢在脊髓，不必等大脑处理就能完成。
        痛觉在大脑皮层形成，兴奋还要沿脊髓上传，需要更长的时间。
      answer: 缩手反射由脊髓控制，而痛觉要等兴奋传到大脑皮层才产生
    en:
      stem: You pull your hand from a hot object before you feel the pain. Why?
      steps: |
        The withdrawal reflex runs through the spinal cord and does not wait for the brain.
        Pain is felt only after the signal has traveled on to the brain.
      answer: The spinal cord triggers the reflex before the brain registers the pain

  - id: hormone-lowering-glucose
    correct: B
    zh:
      stem: 下列激素中，能降低血糖浓度的是哪一种？
      options:
        - 胰高血糖素
        - 胰岛素
        - 肾上腺素
        - 甲状腺激素
      steps: |
        胰岛素促进细胞摄取、利用葡萄糖，并把它合成糖原储存起来。
        其余三种激素都会使血糖升高。
    en:
      stem: Which hormone lowers the concentration of glucose in the blood?
      options:
        - Glucagon
        - Insulin
        - Adrenaline
        - Thyroxine
      steps: |
        Insulin makes cells take up glucose and store it as glycogen.
        The other three tend to raise blood glucose.
