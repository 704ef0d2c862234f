gradeBand: P3-P5
zh:
  name: 近似数、估算与比较大小
  idea: 四舍五入只看要保留的数位的下一位：小于5就舍去，等于或大于5就向前一位进1。比较大小从最高位比起。
  example: 84600省略万位后面的尾数：千位是4，舍去，约是8万。
  slip: 不能从末位起一位一位地连续进位，只看紧挨着的那一位。
  keywords: 近似数，四舍五入，估算，比较与估算，比较大小，精确到，省略，最接近，整数部分
en:
  name: Rounding, estimating and comparing
  idea: "To round, look only at the next digit: 5 or more rounds up, and less than 5 rounds down. To compare, start at the highest place."
  example: 84,600 to the nearest ten thousand is 80,000, because its thousands digit is 4.
  slip: Do not round in stages from the last digit. Only the digit right after the rounding place counts.
  keywords: round to the nearest, rounded, estimate, estimating, approximately, closest to, comparing, ordering

families:
  - id: round-to-hundred
    given:
      n: integer 101..9999999
    let:
      digit: floor(n / 10) % 10
      lower: floor(n / 100) * 100
      result: floor((n + 50) / 100) * 100
    require:
      - n % 100 != 0
    check:
      - result % 100 == 0
      - result - n <= 50
      - n - result < 50
    bank:
      n: 1013..9987 by 7
    zh:
      stem: 用四舍五入法把<n>精确到百位，约是多少？
      steps: |
        <n>在<lower>和<lower+100>之间。精确到百位，要看十位上的数字。
        [if digit < 5] 十位上是<digit>，小于5，把尾数舍去，得<result>。
        [if digit >= 5] 十位上是<digit>，满5，向百位进1，得<result>。
      answer: 约<result>
    en:
      stem: Round <n> to the nearest hundred.
      steps: |
        <n> lies between <lower> and <lower+100>. The tens digit decides which to take.
        [if digit < 5] The tens digit is <digit>, which is less than 5, so round down to <result>.
        [if digit >= 5] The tens digit is <digit>. A digit of 5 or more rounds up, giving <result>.
      answer: <result>
