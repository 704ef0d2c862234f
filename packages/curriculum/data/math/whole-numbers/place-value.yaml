gradeBand: P1-P4
zh:
  name: 数位与位值
  idea: 同一个数字在不同数位上表示的大小不同，相邻两个计数单位之间的进率是10。
  example: $3052=3\times1000+5\times10+2$，百位上一个单位也没有，用0占位。
  slip: 写数时不能漏掉占位的0：三千零五十二不是352。
  keywords: 位值原理，数位，个位，十位，百位，千位，两位数，三位数，四位数，读作，写作，计数单位，数字之和
en:
  name: Place value
  idea: A digit's value depends on its place. Each place is worth ten times the place to its right.
  example: $3052=3\times1000+5\times10+2$. The 0 shows that there are no hundreds.
  slip: "Keep the zero that holds an empty place: three thousand fifty-two is not 352."
  keywords: place value, tens digit, ones digit, units digit, hundreds digit, two-digit number, three-digit number, sum of the digits, digit

questions:
  - id: largest-and-smallest-number
    zh:
      stem: 用0、3、5、8这四个数字各一次，组成的最小四位数是多少？
      steps: |
        高位上的数字越小，数就越小，但0不能放在最高位，所以千位选3。
        剩下的0、5、8从小到大依次放在百位、十位和个位。
      answer: "3058"
    en:
      stem: What is the smallest four-digit number that uses each of the digits 0, 3, 5 and 8 once?
      steps: |
        The highest place matters most, but a number cannot start with 0, so put 3 in the thousands place.
        Put the remaining digits in increasing order: 0, 5, 8.
      answer: "3058"
