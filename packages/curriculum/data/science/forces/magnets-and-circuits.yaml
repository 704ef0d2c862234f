gradeBand: P2-P6
zh:
  name: 磁铁与简单电路
  idea: 磁铁能吸引铁，同极相斥，异极相吸。电流从电池的一端经过用电器回到另一端，形成闭合回路，灯泡才会亮。
  example: 把铁钉接入电路，灯泡亮了，说明铁是导体。
  slip: 不是所有金属都能被磁铁吸引，铜和铝就不能，但它们都能导电。
  keywords: 磁铁，磁极，指南针，电路，小灯泡，导体，绝缘体，电磁铁
en:
  name: Magnets and simple circuits
  idea: Magnets attract iron; like poles repel and unlike poles attract. A bulb lights only in a complete loop from one end of a battery to the other.
  example: A bulb lights when an iron nail closes the circuit, so iron is a conductor.
  slip: "Not all metals are magnetic: copper and aluminum conduct but are not attracted."
  keywords: magnet, pole, compass, circuit, bulb, conductor, electromagnet

questions:
  - id: what-magnet-attracts
    correct: D
    zh:
      stem: 下列物品中，能被磁铁吸引的是哪一个？
      options:
        - 铜丝
        - 铝箔
        - 塑料尺
        - 铁钉
      steps: |
        磁铁能吸引铁、钴、镍等材料。
        铜和铝虽然是金属，却不能被磁铁吸起来。
    en:
      stem: Which of these will a magnet pick up?
      options:
        - Copper wire
        - Aluminum foil
        - A plastic ruler
        - An iron nail
      steps: |
        Magnets attract iron, cobalt and nickel.
        Copper and aluminum are metals, but they are not magnetic.

  - id: close-the-circuit
    correct: A
    zh:
      stem: 电路中有一处断开了。用下列哪样东西接在断开处，小灯泡能亮？
      options:
        - 金属钥匙
        - 橡皮
        - 干木筷
        - 玻璃球
      steps: |
        要使灯泡亮，接入的东西必须能让电流通过。
        金属是导体，橡皮、干木头和玻璃都是绝缘体。
    en:
      stem: A circuit has a gap. Which object will make the bulb light when it bridges the gap?
      options:
        - A metal key
        - An eraser
        - A dry wooden stick
        - A glass marble
      steps: |
        The object has to let the current through.
        Metal is a conductor; rubber, dry wood and glass are insulators.
