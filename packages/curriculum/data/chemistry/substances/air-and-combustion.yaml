gradeBand: J3
zh:
  name: 空气、氧气与燃烧
  idea: 空气中氮气约占78%，氧气约占21%（体积分数）。燃烧需要可燃物、氧气和达到着火点，去掉任何一个就能灭火。
  example: 油锅着火时盖上锅盖，是隔绝了氧气。
  slip: 用水灭火是把温度降到着火点以下，不是降低着火点。
  keywords: 空气的成分，氧气的制取，燃烧的条件，灭火，着火点，带火星的木条，催化剂
en:
  name: Air, oxygen and burning
  idea: Air is about 78% nitrogen and 21% oxygen by volume. Burning needs fuel, oxygen and enough heat; remove one and the fire goes out.
  example: A lid puts out a pan fire by keeping oxygen away.
  slip: Oxygen supports burning but is not itself a fuel.
  keywords: composition of air, combustion, fire triangle, ignition temperature, glowing splint

questions:
  - id: why-firebreak-works
    correct: D
    zh:
      stem: 扑灭森林火灾时，常砍掉一片树木形成隔离带。它的灭火原理是什么？
      options:
        - 隔绝氧气
        - 降低可燃物的着火点
        - 降低空气的温度
        - 清除可燃物
      steps: |
        燃烧的三个条件缺一不可。
        隔离带里没有树木可烧，火就不能蔓延，去掉的是可燃物。
    en:
      stem: Firefighters clear a strip of trees to stop a forest fire. Why does this work?
      options:
        - It keeps out oxygen
        - It lowers the wood's ignition temperature
        - It cools the air
        - It removes the fuel
      steps: |
        A fire needs fuel, oxygen and heat all at once.
        The cleared strip has nothing to burn, so the fire cannot cross it.
