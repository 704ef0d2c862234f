gradeBand: P4-P6
zh:
  name: 速度、时间和路程
  idea: 路程＝速度×时间。知道其中两个量，就能求出第三个。
  example: 汽车3小时行180千米，速度是 $180\div3=60$（千米/时）。
  slip: 平均速度是总路程除以总时间，不是两个速度的平均数。
  keywords: 行程问题，行程模块，路程，速度，每小时行，每分钟走，平均速度，千米/时
en:
  name: Speed, distance and time
  idea: Distance is speed times time, so any two of them give the third.
  example: A car that covers 180 km in 3 hours has a speed of $180\div3=60$ km/h.
  slip: Average speed is total distance over total time, not the average of two speeds.
  keywords: speed, miles per hour, mph, km/h, distance, average speed, travels, drives, miles, distance word problems

families:
  - id: return-speed
    given:
      speed: decimal 5..150
      out: decimal 0.5..24
      back: decimal 0.5..24
    let:
      distance: speed * out
      result: distance / back
    require:
      - result <= 150
    check:
      - result / speed == out / back
    bank:
      speed: 36..90 by 2
      out: 3..8
      back: 2..7
    bankFilter:
      - isInteger(result)
      - out != back
      - result <= 110
      - result >= 35
      - abs(out - back) <= 2
    zh:
      stem: 一辆汽车从甲地开往乙地，每小时行<speed>千米，<out>小时到达。原路返回用了<back>小时，返回时平均每小时行多少千米？
      steps: |
        去和回的路程相同，路程＝速度×时间：$<speed>\times<out>=<distance>$（千米）。
        返回的速度＝路程÷时间：$<distance>\div<back>=<result>$（千米/时）。
      answer: <result>千米
    en:
      stem: A car drives from one town to another at <speed> km/h and takes <out> hour[s]. It returns along the same road in <back> hour[s]. What is its average speed on the way back?
      steps: |
        The distance is the same both ways: $<speed>\times<out>=<distance>$ km.
        Speed is distance divided by time: $<distance>\div<back>=<result>$.
      answer: <result> km/h
