gradeBand: P2-P4
zh:
  name: 有余数的除法
  idea: 平均分后有剩余，剩下的就是余数。被除数＝除数×商＋余数，余数一定比除数小。
  example: 22人乘船，每船坐4人：$22=4\times5+2$，剩下的2人也要一条船，共需6条。
  slip: 租船、装箱要把商加1；做衣服、买东西时，余下的不够一份要舍去。
  keywords: 有余数，还剩几，进一法，去尾法，至少需要，最多可以，至少要租
en:
  name: Division with a remainder
  idea: What cannot be shared is the remainder. The dividend is the divisor times the quotient plus the remainder, which is always less than the divisor.
  example: 22 people take boats for 4. Since $22=4\times5+2$, the last 2 need a boat too, making 6.
  slip: Read the story to decide whether the remainder needs one more group or is simply left over.
  keywords: left over, leftover, round up, full boxes, buses needed, at least how many

families:
  - id: boats-needed
    given:
      people: integer 3..1000
      seats: integer 2..50
    let:
      full: floor(people / seats)
      rest: people % seats
      boats: full + 1
    require:
      - isCount(full, rest)
    check:
      - boats * seats >= people
      - (boats - 1) * seats < people
    bank:
      people: 17..75
      seats: 4..9
    zh:
      stem: 有<people>名同学去划船，每条船最多坐<seats>人。至少要租多少条船？
      steps: |
        先看能坐满几条船：$<people>\div<seats>$ 的商是<full>，余数是<rest>。
        剩下的<rest>人也要坐船，所以还要再租1条：$<full>+1=<boats>$（条）。
      answer: <boats>条
    en:
      stem: A group of <people> students goes boating. Each boat holds at most <seats> people. What is the least number of boats they need?
      steps: |
        Find the full boats first: $<people>\div<seats>$ is <full> with a remainder of <rest>.
        The remaining <rest> student[s] [needs|need] a boat too: $<full>+1=<boats>$.
      answer: <boats> boats

  - id: beads-left-over
    given:
      beads: integer 3..10000
      each: integer 2..100
    let:
      strings: floor(beads / each)
      rest: beads % each
    require:
      - isCount(strings, rest)
    check:
      - strings * each + rest == beads
      - rest < each
    bank:
      beads: 20..89
      each: 6..9
    zh:
      stem: 有<beads>颗珠子，每<each>颗穿成一串。最多可以穿几串？还剩几颗？
      steps: |
        想<each>乘几最接近<beads>而又不超过它：$<each>\times<strings>=<each*strings>$，所以商是<strings>。
        还剩 $<beads>-<each*strings>=<rest>$（颗），比<each>少，不够再穿一串。
      answer: 可以穿<strings>串，还剩<rest>颗
    en:
      stem: Lily has <beads> beads. She uses <each> beads for each bracelet. How many bracelets can she make, and how many beads are left over?
      steps: |
        Find the largest multiple of <each> that fits in <beads>: $<each>\times<strings>=<each*strings>$.
        That leaves $<beads>-<each*strings>=<rest>$, which is too few for another bracelet.
      answer: <strings> bracelet[s], with <rest> bead[s] left over
