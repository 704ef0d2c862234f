gradeBand: S1
zh:
  name: 酶与ATP
  idea: 酶是生物催化剂，具有高效性和专一性，需要适宜的温度和pH。ATP是细胞生命活动的直接能源物质。
  example: 唾液淀粉酶在37℃左右分解淀粉最快，却不能分解蛋白质。
  slip: 低温只是抑制酶的活性，高温却会使酶永久失活。
  keywords: 酶的活性，酶活性，最适温度，专一性，ATP，酶促反应，底物，酶
en:
  name: Enzymes and ATP
  idea: Enzymes are biological catalysts, each for a particular reaction and best at a certain temperature and pH. ATP delivers energy within the cell.
  example: Salivary amylase digests starch fastest near 37°C but cannot digest protein.
  slip: Cold only slows an enzyme; high heat destroys it for good.
  keywords: enzyme, substrate, active site, optimum temperature, denatured, ATP

questions:
  - id: boiled-amylase
    zh:
      stem: 把唾液煮沸后冷却到37℃，再与淀粉液混合，10分钟后滴加碘液。溶液会变蓝吗？为什么？
      steps: |
        高温破坏了唾液淀粉酶的空间结构，冷却后也不能恢复。
        淀粉没有被分解，遇碘变蓝。
      answer: 会变蓝，因为酶已失活，淀粉没有被分解
    en:
      stem: Saliva is boiled, cooled to 37°C and mixed with starch. Iodine is added 10 minutes later. Does the mixture turn blue-black, and why?
      steps: |
        Boiling destroys the shape of the amylase, and cooling does not restore it.
        The starch is not digested, so it reacts with the iodine.
      answer: Yes, because the enzyme is denatured and the starch remains

  - id: direct-energy-source
    correct: B
    zh:
      stem: 肌肉收缩所需的能量直接来自哪种物质？
      options:
        - 葡萄糖
        - ATP
        - 脂肪
        - 糖原
      steps: |
        糖类和脂肪中的能量要先通过细胞呼吸转移到ATP中。
        ATP水解释放的能量才能被肌肉直接利用。
    en:
      stem: Which substance directly supplies the energy for muscle contraction?
      options:
        - Glucose
        - ATP
        - Fat
        - Glycogen
      steps: |
        Respiration first transfers the energy in sugars and fats to ATP.
        Muscle proteins can use only the energy released when ATP is broken down.
