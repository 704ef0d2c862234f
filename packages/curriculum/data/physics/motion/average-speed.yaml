gradeBand: J2
zh:
  name: 机械运动与速度
  idea: 运动和静止是相对参照物而言的。速度 $v=\frac{s}{t}$ 表示运动的快慢，1 m/s＝3.6 km/h。
  example: 跑100 m用了20 s，平均速度是5 m/s，即18 km/h。
  slip: 平均速度要用总路程除以总时间，中途停留的时间也算在内。
  keywords: 参照物，平均速度，匀速直线运动，机械运动，路程
en:
  name: Motion and speed
  idea: Motion is always measured against a reference. Speed is $v=\frac{s}{t}$, and 1 m/s equals 3.6 km/h.
  example: Running 100 m in 20 s is an average of 5 m/s, or 18 km/h.
  slip: Average speed uses the total time, including any stops.
  keywords: average speed, reference frame, constant speed, distance traveled

families:
  - id: cyclist-speed
    given:
      s: decimal 1..200000
      t: decimal 1..36000
    let:
      v: s / t
      kmh: v * 3.6
    require:
      - v >= 1
      - v <= 20
    check:
      - v * t == s
      - kmh * (t / 3600) == s / 1000
    bank:
      v: 3..8 by 0.5
      t: [20, 30, 40, 50, 60, 80, 100, 120, 150]
      s: v * t
    zh:
      stem: 小明骑自行车在<t> s内行驶了<s> m。他的平均速度是多少m/s？合多少km/h？
      steps: |
        平均速度等于路程除以时间：$v=\frac{s}{t}=\frac{<s>}{<t>}=<v>$ m/s。
        1 m/s＝3.6 km/h，所以合 $<v>\times3.6=<kmh>$ km/h。
      answer: <v> m/s，合<kmh> km/h
    en:
      stem: A cyclist rides <s> m in <t> s. What is the average speed in m/s and in km/h?
      steps: |
        Average speed is distance over time: $v=\frac{s}{t}=\frac{<s>}{<t>}=<v>$ m/s.
        Since 1 m/s is 3.6 km/h, this is $<v>\times3.6=<kmh>$ km/h.
      answer: <v> m/s, or <kmh> km/h
