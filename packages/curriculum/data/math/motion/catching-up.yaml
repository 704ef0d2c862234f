gradeBand: P4-P6
zh:
  name: 追及问题
  idea: 同向而行时，快的一方每个单位时间追近的路程是速度差。追及时间＝路程差÷速度差。
  example: 相距200米，两人每分钟分别走80米和60米，$200\div(80-60)=10$（分）后追上。
  slip: 路程差是快的一方出发那一刻两人的距离。
  keywords: 追及，追上，同向，速度差，路程差，环形跑道，先出发
en:
  name: Catching up
  idea: When two travelers go the same way, the gap closes at the difference of their speeds.
  example: With a 200 m gap and speeds of 80 and 60 m a minute, catching up takes $200\div(80-60)=10$ minutes.
  slip: Measure the gap at the moment when the faster traveler sets off.
  keywords: catch up, catches up, overtake, same direction, head start, circular track

families:
  - id: cyclist-catches-walker
    given:
      slow: decimal 20..120
      lead: decimal 1..120
      fast: decimal 100..500
    let:
      gap: slow * lead
      time: gap / (fast - slow)
    require:
      - fast > slow
    check:
      - fast * time == slow * (time + lead)
    bank:
      slow: 50..80 by 5
      lead: 6..20
      fast: 150..260 by 10
    bankFilter:
      - isInteger(time)
    zh:
      stem: 弟弟以每分钟<slow>米的速度从家步行出发，<lead>分钟后哥哥骑车以每分钟<fast>米的速度从家沿同一条路去追。哥哥出发几分钟后追上弟弟？
      steps: |
        哥哥出发时，弟弟已经走了 $<slow>\times<lead>=<gap>$（米）。
        哥哥每分钟追近 $<fast>-<slow>=<fast-slow>$（米）。
        追及时间＝路程差÷速度差：$<gap>\div<fast-slow>=<time>$（分）。
      answer: <time>分钟
    en:
      stem: Ben leaves home walking at <slow> m per minute. After <lead> minute[s], his sister cycles after him from home at <fast> m per minute. How many minutes does she take to catch up?
      steps: |
        When she sets off, Ben is $<slow>\times<lead>=<gap>$ m ahead.
        She gains $<fast>-<slow>=<fast-slow>$ m each minute.
        Divide the gap by that gain: $<gap>\div<fast-slow>=<time>$.
      answer: <time> minute[s]
