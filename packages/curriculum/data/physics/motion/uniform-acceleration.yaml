gradeBand: S1
zh:
  name: 匀变速直线运动
  idea: 加速度恒定时，$v=v_0+at$，$x=v_0t+\frac{1}{2}at^2$，$v^2-v_0^2=2ax$。
  example: 从静止开始以2 m/s²加速3 s，末速度是6 m/s，位移是9 m。
  slip: 刹车问题要先求停下所用的时间，车停下后不会倒退。
  keywords: 匀变速，匀加速，匀减速，自由落体，v-t图，位移，刹车，打点计时器，纸带
en:
  name: Uniform acceleration
  idea: With constant acceleration, $v=v_0+at$, $x=v_0t+\frac{1}{2}at^2$ and $v^2-v_0^2=2ax$.
  example: Accelerating from rest at 2 m/s² for 3 s gives a speed of 6 m/s after 9 m.
  slip: A braking car stops and stays stopped, so find the stopping time before using a longer one.
  keywords: acceleration, free fall, displacement, velocity-time graph, braking, accelerates uniformly

families:
  - id: accelerating-car
    given:
      u: decimal 0..50
      a: decimal 0.1..10
      t: decimal 0.5..60
    let:
      v: u + a * t
      x: u * t + a * t^2 / 2
    require:
      - v <= 80
    check:
      - v^2 - u^2 == 2 * a * x
      - x / t == (u + v) / 2
    bank:
      u: 2..16 by 2
      a: [0.5, 1, 1.5, 2, 3]
      t: 3..10
    bankFilter:
      - v <= 33
    zh:
      stem: 汽车以<u> m/s的初速度做匀加速直线运动，加速度为<a> m/s²。求<t> s末的速度和这段时间内的位移。
      steps: |
        速度每秒增加<a> m/s：$v=v_0+at=<u>+<a>\times<t>=<v>$ m/s。
        由位移公式得 $x=v_0t+\frac{1}{2}at^2=<u*t>+<a*t^2/2>=<x>$ m。
      answer: 速度为<v> m/s，位移为<x> m
    en:
      stem: A car moving at <u> m/s accelerates uniformly at <a> m/s² for <t> s. Find its final speed and the distance it covers.
      steps: |
        The speed grows by <a> m/s each second: $v=v_0+at=<u>+<a>\times<t>=<v>$ m/s.
        The distance is $x=v_0t+\frac{1}{2}at^2=<u*t>+<a*t^2/2>=<x>$ m.
      answer: <v> m/s; <x> m

  - id: braking-distance
    given:
      u: decimal 1..60
      a: decimal 0.5..10
      t: decimal 0.5..60
    let:
      stop: u / a
      moving: min(t, stop)
      x: u * moving - a * moving^2 / 2
    check:
      - 2 * a * x == u^2 - max(0, u - a * t)^2
    bank:
      u: 10..30 by 2
      a: [2, 2.5, 4, 5, 6, 8]
      t: 2..8
    zh:
      stem: 汽车以<u> m/s的速度行驶，刹车后做匀减速直线运动，加速度大小为<a> m/s²。求刹车后<t> s内的位移。
      steps: |
        先求停下所需的时间：$<u>\div<a>=<stop>$ s。
        [if t > stop] 汽车在<t> s之前已经停下，所以只运动了<stop> s。
        [if t <= stop] <t> s没有超过这个时间，汽车一直在减速。
        位移是 $<u>\times<moving>-\frac{1}{2}\times<a>\times<moving>^2=<x>$ m。
      answer: <x> m
    en:
      stem: A car traveling at <u> m/s brakes with a constant deceleration of <a> m/s². How far does it move in the first <t> s after braking begins?
      steps: |
        First find the time it needs to stop: $<u>\div<a>=<stop>$ s.
        [if t > stop] It stops before <t> s have passed, so it moves for only <stop> s.
        [if t <= stop] That is not less than <t> s, so the car is moving for the whole time.
        The distance is $<u>\times<moving>-\frac{1}{2}\times<a>\times<moving>^2=<x>$ m.
      answer: <x> m
