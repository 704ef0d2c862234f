gradeBand: J1
zh:
  name: 人体的消化、呼吸与循环
  idea: 小肠吸收营养，肺泡交换气体，心脏推动血液把养料和氧气送到全身，并运走废物。
  example: 小肠内壁有大量皱襞和绒毛，吸收面积因此大大增加。
  slip: 动脉是把血液送出心脏的血管，里面不一定是动脉血，如肺动脉。
  keywords: 消化，小肠，肺泡，血液循环，动脉，静脉，心脏，红细胞，肾单位
en:
  name: Digestion, breathing and circulation
  idea: The small intestine absorbs food, the lungs exchange gases, and the heart pumps blood that carries both to every cell.
  example: Folds and villi give the small intestine a huge surface for absorption.
  slip: "An artery carries blood away from the heart, but not always oxygen-rich blood: the pulmonary artery does not."
  keywords: digestion, small intestine, alveoli, circulation, artery, vein, heart, red blood cell

questions:
  - id: main-organ-of-absorption
    correct: D
    zh:
      stem: 人体消化食物和吸收营养物质的主要器官是什么？
      options:
        - 胃
        - 大肠
        - 食道
        - 小肠
      steps: |
        小肠里有肠液、胰液和胆汁，能消化糖类、蛋白质和脂肪。
        它很长，内壁有皱襞和绒毛，绒毛壁很薄，适于吸收。
    en:
      stem: In which organ is most food digested and absorbed?
      options:
        - The stomach
        - The large intestine
        - The esophagus
        - The small intestine
      steps: |
        It receives the juices that digest carbohydrates, proteins and fats.
        It is long and lined with thin-walled villi, which absorb the products.

  - id: thickest-heart-chamber
    zh:
      stem: 心脏的四个腔中，哪一个的壁最厚？为什么？
      steps: |
        心室把血液泵出心脏，所以壁比心房厚。
        右心室只把血液送到肺，左心室要送到全身，需要更大的力量。
      answer: 左心室，因为它要把血液泵到全身
    en:
      stem: Which chamber of the heart has the thickest wall, and why?
      steps: |
        Ventricles pump blood out of the heart, so they are thicker than atria.
        The right ventricle supplies only the lungs, while the left must supply the whole body.
      answer: The left ventricle, because it pumps blood around the whole body
