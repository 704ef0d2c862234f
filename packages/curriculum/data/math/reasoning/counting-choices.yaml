gradeBand: P3-P6
zh:
  name: 搭配与枚举计数
  idea: 按顺序列举才能不重复、不遗漏。分类完成的事，把各类的方法数相加；分步完成的事，把各步的方法数相乘。
  example: 3件上衣和2条裤子，共有 $3\times2=6$（种）搭配。
  slip: 握手、比赛不分先后，甲对乙和乙对甲是同一次，不能算两次。
  keywords: 枚举法，加乘原理，乘法原理，加法原理，搭配，多少种，不同的选法，握手，单循环，数图形，种不同，共有种，种方法，种情况，枚举，方案，分法，选法，可以组成，没有重复数字
en:
  name: Counting choices
  idea: List cases in order so that none is missed or repeated. Add the counts of separate cases; multiply the counts of successive steps.
  example: 3 shirts and 2 pairs of pants make $3\times2=6$ outfits.
  slip: In a handshake or a match, A with B is the same as B with A.
  keywords: enumeration, law of addition and multiplication, how many ways, how many different, outfits, handshakes, multiplication principle, ways, combinations, choose, arrangements

families:
  - id: round-robin-games
    variants:
      soccer:
        who: { zh: 支足球队, en: soccer teams }
        unit: { zh: 支球队, en: team }
      chess:
        who: { zh: 名棋手, en: chess players }
        unit: { zh: 名棋手, en: player }
    given:
      n: integer 3..200
    let:
      games: n * (n - 1) / 2
    check:
      - games == sum(k, 1, n - 1, k)
    bank:
      n: 4..24
    zh:
      stem: 有<n><who>参加比赛，每两<unit>之间都要赛一场。一共要赛多少场？
      steps: |
        每<unit>都要和其余<n-1><unit>各赛一场：$<n>\times<n-1>=<2*games>$。
        这样每场比赛都被双方各算了一次，要除以2：$<2*games>\div2=<games>$（场）。
      answer: <games>场
    en:
      stem: In a tournament of <n> <who>, each <unit> plays every other <unit> once. How many games are played?
      steps: |
        Each <unit> has <n-1> opponents: $<n>\times<n-1>=<2*games>$.
        That counts every game from both sides, so halve it: $<2*games>\div2=<games>$.
      answer: <games> games
