gradeBand: P3-P5
zh:
  name: 和差倍问题
  idea: 画线段图，把较小的量看作1份。和倍：和÷（倍数＋1）；差倍：差÷（倍数－1）；和差：（和－差）÷2，求出的都是较小的量。
  example: 两数的和是48，大数是小数的3倍，小数是 $48\div(3+1)=12$，大数是36。
  slip: 和对应的份数要加上较小量自己的那1份。
  keywords: 和差倍，和差问题，和倍，差倍，线段图，两数之和，两数之差
en:
  name: Sum, difference and multiple problems
  idea: Draw the smaller amount as one bar. Count how many equal bars the sum or the difference covers, and divide to find one bar.
  example: Two numbers add up to 48 and one is 3 times the other. The smaller is $48\div(3+1)=12$ and the larger is 36.
  slip: The sum includes the smaller amount's own bar, so 3 times as many makes 4 bars.
  keywords: difference and multiples, sum and difference, sum and multiple, bar model, together they have

families:
  - id: sum-and-difference
    given:
      total: integer 3..100000
      gap: integer 1..10000
    let:
      small: (total - gap) / 2
      large: small + gap
    require:
      - isCount(small)
    check:
      - large + small == total
      - large - small == gap
    bank:
      small: 24..85
      gap: 4..28
      total: 2 * small + gap
    zh:
      stem: 书架上、下两层共有<total>本书，上层比下层多<gap>本。两层各有多少本书？
      steps: |
        从总数里去掉上层多出的<gap>本，两层就同样多：$<total>-<gap>=<total-gap>$（本）。
        这是下层的2倍，所以下层有 $<total-gap>\div2=<small>$（本）。
        上层有 $<small>+<gap>=<large>$（本）。
      answer: 上层<large>本，下层<small>本
    en:
      stem: Two shelves hold <total> books altogether. The top shelf holds <gap> more book[s] than the bottom shelf. How many books are on each shelf?
      steps: |
        Remove the extra from the top shelf, and the shelves are equal: $<total>-<gap>=<total-gap>$.
        That is twice the bottom shelf, which holds $<total-gap>\div2=<small>$.
        The top shelf holds $<small>+<gap>=<large>$.
      answer: "Top shelf: <large>; bottom shelf: <small>"

  - id: sum-and-multiple
    given:
      total: integer 3..100000
      times: integer 2..50
    let:
      ducks: total / (times + 1)
      hens: ducks * times
    require:
      - isCount(ducks)
    check:
      - hens + ducks == total
      - hens / ducks == times
    bank:
      ducks: 12..75
      times: 2..7
      total: ducks * (times + 1)
    zh:
      stem: 农场养鸡和鸭共<total>只，鸡的只数是鸭的<times>倍。鸡和鸭各有多少只？
      steps: |
        把鸭看作1份，鸡就是<times>份，一共 $<times>+1=<times+1>$（份）。
        鸭有 $<total>\div<times+1>=<ducks>$（只）。
        鸡有 $<ducks>\times<times>=<hens>$（只）。
      answer: 鸡<hens>只，鸭<ducks>只
    en:
      stem: A farm has <total> hens and ducks altogether. There are <times> times as many hens as ducks. How many of each are there?
      steps: |
        Count the ducks as 1 part and the hens as <times> parts, making $<times>+1=<times+1>$ parts.
        The ducks are one part: $<total>\div<times+1>=<ducks>$.
        The hens number $<ducks>\times<times>=<hens>$.
      answer: <hens> hens and <ducks> duck[s]
