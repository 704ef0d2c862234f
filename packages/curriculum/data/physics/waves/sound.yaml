gradeBand: J2
zh:
  name: 声现象
  idea: 声音由振动产生，靠介质传播，真空不能传声。音调由频率决定，响度与振幅有关。
  example: 喊话后2 s听到回声，声速为340 m/s，山崖在340 m外。
  slip: 回声走的是一个来回，求距离要除以2。
  keywords: 声音，回声，音调，响度，音色，声速，超声波，噪声
en:
  name: Sound
  idea: Sound comes from vibration and needs a medium. Frequency sets its pitch, and amplitude its loudness.
  example: An echo heard after 2 s, at 340 m/s, comes from a cliff 340 m away.
  slip: An echo travels there and back, so halve the distance.
  keywords: sound, echo, pitch, loudness, speed of sound, ultrasound

families:
  - id: sonar-depth
    given:
      t: decimal 0.01..15
      v: decimal 1400..1600
    let:
      depth: v * t / 2
    check:
      - depth / v + depth / v == t
    bank:
      t: 0.4..6 by 0.2
      v: [1500, 1530]
    zh:
      stem: 测量船向海底垂直发射超声波，<t> s后收到回波。声音在海水中的速度为<v> m/s，此处海水有多深？
      steps: |
        超声波走了一个来回，单程时间是 $<t>\div2=<t/2>$ s。
        海水的深度是 $<v>\times<t/2>=<depth>$ m。
      answer: <depth> m
    en:
      stem: A ship sends a sound pulse straight down and hears the echo from the seabed after <t> s. Sound travels at <v> m/s in seawater. How deep is the sea?
      steps: |
        The pulse goes down and back, so one way takes $<t>\div2=<t/2>$ s.
        The depth is $<v>\times<t/2>=<depth>$ m.
      answer: <depth> m
