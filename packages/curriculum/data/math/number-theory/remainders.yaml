gradeBand: P5-J2
zh:
  name: 余数问题与同余
  idea: 和或积的余数，等于各数余数的和或积再取余。几个条件都“差同一个数就整除”时，先补上这个数。
  example: 一个数除以4余3、除以5余4，加1后是20的倍数，所以最小是19。
  slip: 余数相加或相乘后可能不小于除数，还要再除一次。
  keywords: 余数问题，同余，余数，带余除法，中国剩余定理，余数的性质，末位数字，个位数字是，余数是，余数为
en:
  name: Remainder problems
  idea: The remainder of a sum or product comes from the remainders of its parts. If each remainder is the same amount short of its divisor, add that amount first.
  example: A number leaves 3 when divided by 4, and 4 when divided by 5. One more is a multiple of 20, so the least is 19.
  slip: After adding or multiplying remainders, divide again if the result reaches the divisor.
  keywords: remainder, remainders, remainder problems, when divided by, modulo, congruence, last digit, remainder when, remainder is

questions:
  - id: same-remainder-three-ways
    zh:
      stem: 一个大于2的自然数除以3、4、5都余2，这个数最小是多少？
      steps: |
        把这个数减去2，就能同时被3、4、5整除。
        3、4、5的最小公倍数是60，所以这个数最小是 $60+2=62$。
      answer: "62"
    en:
      stem: A whole number greater than 2 leaves a remainder of 2 when divided by 3, by 4 and by 5. What is the smallest such number?
      steps: |
        Taking 2 away leaves a number divisible by 3, 4 and 5.
        Their least common multiple is 60, so the number is $60+2=62$.
      answer: "62"
