gradeBand: P3-P6
zh:
  name: 太阳、地球和月球
  idea: 地球自转一周是一天，绕太阳公转一周是一年；月球绕地球转，月相大约一个月变化一轮。
  example: 地球自西向东自转，所以我们看到太阳东升西落。
  slip: 月球自己不发光；月相变化不是地球的影子造成的。
  keywords: 太阳系，月相，月球，昼夜，日食，月食，恒星，八大行星
en:
  name: The Sun, Earth and Moon
  idea: The Earth spins once a day and circles the Sun once a year. The Moon circles the Earth, going through its phases in about a month.
  example: The Earth spins toward the east, so the Sun seems to rise there.
  slip: The Moon only reflects sunlight, and its phases are not the Earth's shadow.
  keywords: solar system, phases of the Moon, day and night, eclipse, star, planet

questions:
  - id: cause-of-day-and-night
    correct: C
    zh:
      stem: 地球上昼夜交替的主要原因是什么？
      options:
        - 地球绕太阳公转
        - 太阳绕地球转动
        - 地球自转
        - 月球挡住了阳光
      steps: |
        地球不透明，朝向太阳的一面是白天，背向太阳的一面是黑夜。
        地球不停地自转，各地就轮流朝向和背向太阳。
    en:
      stem: What causes day and night to follow each other?
      options:
        - The Earth circles the Sun
        - The Sun circles the Earth
        - The Earth spins on its axis
        - The Moon blocks the sunlight
      steps: |
        It is day on the side facing the Sun and night on the other side.
        As the Earth spins, each place turns toward the Sun and then away.

  - id: solar-eclipse-order
    zh:
      stem: 发生日食时，太阳、地球、月球中哪一个在中间？
      steps: |
        日食是我们看到太阳被挡住了。
        挡住阳光的天体必须在太阳和地球之间，它的影子落在地球上。
      answer: 月球
    en:
      stem: "During a solar eclipse, which is in the middle: the Sun, the Earth or the Moon?"
      steps: |
        In a solar eclipse, something hides the Sun from us.
        It must lie between the Sun and the Earth, so that its shadow falls on us.
      answer: The Moon
