gradeBand: P5-J1
zh:
  name: 火车过桥与流水行船
  idea: 火车完全过桥的路程＝桥长＋车长。顺水速度＝船速＋水速，逆水速度＝船速－水速。
  example: 长200米的火车以每秒20米通过800米的桥，要 $(800+200)\div20=50$（秒）。
  slip: 火车有长度，不能只算桥长；顺水与逆水的速度差是水速的2倍。
  keywords: 火车过桥，火车，隧道，流水行船，顺水，逆水，顺流，逆流，水速，静水
en:
  name: Trains and boats
  idea: To clear a bridge, a train covers the bridge plus its own length. A current adds to a boat's speed downstream and subtracts upstream.
  example: A 200 m train at 20 m/s clears an 800 m bridge in $(800+200)\div20=50$ seconds.
  slip: Include the train's length. The downstream and upstream speeds differ by twice the current.
  keywords: bridge, tunnel, upstream, downstream, still water, current, train passes

families:
  - id: train-crosses-bridge
    given:
      train: decimal 20..2000
      speed: decimal 5..100
      bridge: decimal 20..50000
    let:
      time: (train + bridge) / speed
    check:
      - speed * time - train == bridge
    bank:
      train: 120..360 by 20
      speed: [15, 18, 20, 24, 25, 30]
      bridge: 400..1800 by 50
    bankFilter:
      - isInteger(time)
    zh:
      stem: 一列火车长<train>米，以每秒<speed>米的速度通过一座长<bridge>米的大桥。从车头上桥到车尾离桥需要多少秒？
      steps: |
        车尾离桥时，车头走过了桥长再加一个车长：$<bridge>+<train>=<bridge+train>$（米）。
        时间＝路程÷速度：$<bridge+train>\div<speed>=<time>$（秒）。
      answer: <time>秒
    en:
      stem: A train <train> m long crosses a bridge <bridge> m long at <speed> m/s. How many seconds pass from when its front enters the bridge until its rear leaves it?
      steps: |
        By the time the rear leaves, the front has covered the bridge and one train length: $<bridge>+<train>=<bridge+train>$ m.
        Time is distance divided by speed: $<bridge+train>\div<speed>=<time>$.
      answer: <time> second[s]

  - id: boat-and-current
    given:
      distance: decimal 1..3000
      down: decimal 1..100
      up: decimal 1..100
    let:
      fast: distance / down
      slow: distance / up
      boat: (fast + slow) / 2
      current: (fast - slow) / 2
    require:
      - up > down
      - boat <= 80
    check:
      - (boat + current) * down == distance
      - (boat - current) * up == distance
    bank:
      distance: 24..360 by 2
      down: 2..9
      extra: 1..4
      up: down + extra
    bankFilter:
      - isInteger(boat, current)
      - current <= 6
      - boat >= 10
      - boat <= 36
    zh:
      stem: 两个码头相距<distance>千米，一艘船顺水行完全程要<down>小时，逆水要<up>小时。求船在静水中的速度和水流速度。
      steps: |
        顺水速度是 $<distance>\div<down>=<fast>$（千米/时），逆水速度是 $<distance>\div<up>=<slow>$（千米/时）。
        两者相加，水速正好抵消，船速是 $(<fast>+<slow>)\div2=<boat>$（千米/时）。
        水速＝顺水速度－船速：$<fast>-<boat>=<current>$（千米/时）。
      answer: 船速<boat>千米/时，水速<current>千米/时
    en:
      stem: A boat travels <distance> km downstream in <down> hour[s] and takes <up> hours to return upstream. Find its speed in still water and the speed of the current.
      steps: |
        Downstream it makes $<distance>\div<down>=<fast>$ km/h, and upstream $<distance>\div<up>=<slow>$ km/h.
        Adding the two cancels the current, so the boat's own speed is $(<fast>+<slow>)\div2=<boat>$ km/h.
        The current supplies the rest: $<fast>-<boat>=<current>$ km/h.
      answer: "Boat: <boat> km/h; current: <current> km/h"
