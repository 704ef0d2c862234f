gradeBand: P5-P6
zh:
  name: 最大公因数与最小公倍数
  idea: 几个数公有的因数中最大的是最大公因数，公有的倍数中最小的是最小公倍数。
  example: $12=2\times2\times3$，$18=2\times3\times3$，最大公因数是6，最小公倍数是36。
  slip: “剪成同样长且最长”求最大公因数，“下一次同时”求最小公倍数，不要用反。
  keywords: 因数与倍数，最大公因数，最小公倍数，最大公约数，公因数，公倍数，约数，因数个数，互质，因数，个因数
en:
  name: Common factors and multiples
  idea: The greatest common factor is the largest number that divides each number. The least common multiple is the smallest that each divides.
  example: $12=2\times2\times3$ and $18=2\times3\times3$, so their greatest common factor is 6 and their least common multiple is 36.
  slip: Cutting into the longest equal pieces needs a common factor; events that coincide again need a common multiple.
  keywords: factors and multiples, greatest common, least common multiple, lowest common multiple, highest common factor, GCD, LCM, factors, divisors, multiple of, factor, divisor

families:
  - id: longest-equal-pieces
    given:
      a: integer 2..10000
      b: integer 2..10000
    let:
      length: gcd(a, b)
      pieces: (a + b) / length
    require:
      - a != b
    check:
      - isCount(a / length, b / length)
      - lcm(a, b) * length == a * b
      - pieces * length == a + b
    bank:
      p: 2..7
      q: 3..9
      k: [4, 6, 8, 9, 12, 15]
      a: p * k
      b: q * k
    bankFilter:
      - a < b
      - b % a != 0
    zh:
      stem: 两根绳子分别长<a>厘米和<b>厘米，要把它们剪成同样长的小段，且没有剩余。每段最长是多少厘米？一共能剪成几段？
      steps: |
        没有剩余，每段的长度就必须是<a>和<b>的公因数；要最长，就取最大公因数<length>。
        两根绳子一共剪成 $<a>\div<length>+<b>\div<length>=<pieces>$（段）。
      answer: 每段最长<length>厘米，一共<pieces>段
    en:
      stem: Two ropes are <a> cm and <b> cm long. They are cut into pieces of equal length with nothing left over. What is the greatest possible length of a piece, and how many pieces are there in all?
      steps: |
        With nothing left over, the length must divide both <a> and <b>. Their greatest common factor is <length>.
        The two ropes give $<a>\div<length>+<b>\div<length>=<pieces>$ pieces.
      answer: <length> cm; <pieces> pieces

  - id: buses-together-again
    given:
      a: integer 2..120
      b: integer 2..120
    let:
      wait: lcm(a, b)
    require:
      - a != b
    check:
      - isCount(wait / a, wait / b)
      - count(k, 1, wait / a, k * a % b == 0) == 1
    bank:
      a: 4..18
      b: 6..30
    bankFilter:
      - a < b
      - b % a != 0
      - wait <= 120
    zh:
      stem: 甲路公交车每<a>分钟发一班，乙路公交车每<b>分钟发一班。两路车同时发车后，至少再过多少分钟又同时发车？
      steps: |
        再次同时发车，经过的时间既是<a>的倍数，又是<b>的倍数；“至少”就是求最小公倍数。
        两数的最大公因数是<gcd(a, b)>，所以最小公倍数是 $<a>\times<b>\div<gcd(a, b)>=<wait>$。
      answer: <wait>分钟
    en:
      stem: A red bus leaves the station every <a> minutes and a blue bus every <b> minutes. They have just left together. In how many minutes will they next leave together?
      steps: |
        The wait must be a multiple of both <a> and <b>, and the next time is their least common multiple.
        Their greatest common factor is <gcd(a, b)>, so the least common multiple is $<a>\times<b>\div<gcd(a, b)>=<wait>$.
      answer: <wait> minutes
