gradeBand: J1-S1
zh:
  name: 地球的运动
  idea: 地球自转产生昼夜交替和时差，经度每隔15°相差1小时。地轴倾斜着绕太阳公转，产生四季。
  example: 北京（东八区）是12时，东京（东九区）是13时。
  slip: 四季不是由日地距离造成的；计算时差时，东边的时刻更早到来，数值要加。
  keywords: 自转，公转，时区，地方时，昼夜长短，正午太阳高度，晨昏线，太阳直射，北京时间，日出
en:
  name: The Earth's rotation and orbit
  idea: Rotation gives day and night, with one hour for each 15° of longitude. The tilt of the axis, as the Earth orbits, gives the seasons.
  example: At noon in Beijing (UTC+8), it is 1 p.m. in Tokyo (UTC+9).
  slip: Seasons come from the tilt, not from the distance to the Sun.
  keywords: rotation, revolution, time zone, solstice, equinox, seasons, axis tilt

questions:
  - id: time-in-cairo
    zh:
      stem: 北京（东八区）时间是15时，东二区的区时是几时？
      steps: |
        两地相差 $8-2=6$ 个时区，也就是6小时。
        东二区在北京的西边，要减：$15-6=9$。
      answer: 当天9时
    en:
      stem: It is 3 p.m. in Beijing (UTC+8). What time is it in a city on UTC+2?
      steps: |
        The zones are $8-2=6$ hours apart.
        The city lies to the west, so its clocks are 6 hours behind.
      answer: 9 a.m. on the same day

  - id: june-solstice
    correct: A
    zh:
      stem: 6月22日前后，下列说法正确的是哪一项？
      options:
        - 北半球昼长夜短
        - 太阳直射赤道
        - 澳大利亚正值夏季
        - 北极圈内出现极夜
      steps: |
        这一天是北半球的夏至，太阳直射北回归线，北半球白昼最长，北极圈内出现极昼。
        南半球的季节相反，正值冬季。
    en:
      stem: Which statement is true around June 21?
      options:
        - Days are longer than nights in the Northern Hemisphere
        - The Sun is overhead at the equator
        - It is summer in Australia
        - The Arctic is dark all day
      steps: |
        The Northern Hemisphere is tilted toward the Sun, which is overhead at the Tropic of Cancer.
        The Arctic has constant daylight, and the Southern Hemisphere has winter.
