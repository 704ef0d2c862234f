gradeBand: P5-J1
zh:
  name: 时钟问题
  idea: 分针每分钟转 $6^\circ$，时针每分钟转 $0.5^\circ$，可以把两针看成在钟面上追及。
  example: 3时20分，分针转到 $120^\circ$，时针转到 $100^\circ$，夹角是 $20^\circ$。
  slip: 分针走的时候时针也在走，不是停在整点上。
  keywords: 时钟问题，时针，分针，钟面，夹角是，快钟，慢钟，标准时间
en:
  name: Clock hands
  idea: The minute hand turns $6^\circ$ a minute and the hour hand $0.5^\circ$ a minute.
  example: At 3:20 the minute hand is at $120^\circ$ and the hour hand at $100^\circ$, so they are $20^\circ$ apart.
  slip: The hour hand keeps moving between the hours.
  keywords: hour hand, minute hand, clock face, clock, hands of a clock

families:
  - id: angle-between-hands
    given:
      h: integer 1..11
      m: integer 10..59
    let:
      minute: 6 * m
      hour: 30 * h + m / 2
      gap: abs(minute - hour)
      angle: min(gap, 360 - gap)
    check:
      - angle >= 0
      - angle <= 180
      - (5.5 * (60 * h + m) - angle) % 360 == 0 || (5.5 * (60 * h + m) + angle) % 360 == 0
    bank:
      h: 1..11
      m: [10, 15, 20, 24, 30, 36, 40, 45, 50]
    zh:
      stem: 钟面上<h>时<m>分，时针与分针所成的较小的角是多少度？
      steps: |
        从12时的位置算起，分针每分钟转6度：$6\times<m>=<minute>$（度）。
        时针每小时转30度，每分钟再转0.5度：$30\times<h>+0.5\times<m>=<hour>$（度）。
        两针相差 $<max(minute, hour)>-<min(minute, hour)>=<gap>$（度）。
        [if gap > 180] 这个角超过了180度，较小的角是 $360-<gap>=<angle>$（度）。
      answer: $<angle>^\circ$
    en:
      stem: What is the smaller angle between the hour hand and the minute hand of a clock at <h>:<m>?
      steps: |
        Measure from the 12. The minute hand turns 6 degrees a minute: $6\times<m>=<minute>$.
        The hour hand turns 30 degrees an hour and 0.5 degrees a minute: $30\times<h>+0.5\times<m>=<hour>$.
        The difference is $<max(minute, hour)>-<min(minute, hour)>=<gap>$.
        [if gap > 180] That is more than 180 degrees, so the smaller angle is $360-<gap>=<angle>$.
      answer: $<angle>^\circ$
