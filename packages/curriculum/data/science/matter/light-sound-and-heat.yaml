gradeBand: P4-P5
zh:
  name: 光、声音和热
  idea: 光沿直线传播，被挡住就形成影子；声音由物体振动产生；热总是从温度高的地方传向温度低的地方。
  example: 金属勺放进热汤里，勺柄很快变热，因为金属容易传热。
  slip: 棉衣本身不会发热，它只是减慢了身体热量的散失。
  keywords: 影子，光源，光沿直线传播，振动，热传导，热胀冷缩，导热
en:
  name: Light, sound and heat
  idea: Light travels in straight lines and casts shadows. Sound comes from vibration, and heat flows from warmer things to cooler ones.
  example: A metal spoon in hot soup soon gets a hot handle, because metal conducts heat well.
  slip: A coat makes no heat; it only slows the loss of your own.
  keywords: shadow, light source, vibration, conductor of heat, insulator, expand when heated

questions:
  - id: shortest-shadow
    correct: B
    zh:
      stem: 晴天，操场上旗杆的影子在一天中什么时候最短？
      options:
        - 清晨
        - 正午
        - 上午九点
        - 傍晚
      steps: |
        太阳的位置越高，影子越短。
        一天中正午的太阳最高，清晨和傍晚最低。
    en:
      stem: On a sunny day, when is a flagpole's shadow shortest?
      options:
        - At sunrise
        - At midday
        - At nine in the morning
        - At sunset
      steps: |
        The higher the Sun, the shorter the shadow.
        The Sun is highest at midday.

  - id: ice-wrapped-in-towel
    zh:
      stem: 夏天，两块同样的冰，一块用厚毛巾包住，一块露在空气中。哪一块先化完？为什么？
      steps: |
        冰融化需要从周围较热的空气中吸收热量。
        毛巾不会发热，而且不容易传热，能减慢热量传给冰。
      answer: 露在空气中的先化完，因为毛巾减慢了热的传递
    en:
      stem: On a hot day, one ice cube is wrapped in a thick towel and another is left uncovered. Which melts first, and why?
      steps: |
        Ice melts by taking in heat from the warmer air.
        A towel makes no heat and is a poor conductor, so it keeps heat away from the ice.
      answer: The uncovered one, because the towel slows the flow of heat
