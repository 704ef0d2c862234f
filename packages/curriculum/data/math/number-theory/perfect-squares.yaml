gradeBand: P5-J1
zh:
  name: 完全平方数
  idea: 一个整数的平方叫完全平方数。把它分解质因数，每个质因数都出现偶数次。
  example: $144=2^4\times3^2=12^2$。
  slip: 完全平方数的个位只能是0、1、4、5、6、9，但个位是这些数字的数不一定是完全平方数。
  keywords: 完全平方数，平方数，自然数的平方，整数的平方
en:
  name: Perfect squares
  idea: A perfect square is an integer times itself. Each of its prime factors appears an even number of times.
  example: $144=2^4\times3^2=12^2$.
  slip: A square ends in 0, 1, 4, 5, 6 or 9, but not every number with such an ending is a square.
  keywords: perfect square, perfect squares, square number, square numbers, perfect cube

questions:
  - id: multiplier-for-a-square
    zh:
      stem: 72乘一个非零自然数，积是完全平方数。这个自然数最小是多少？
      steps: |
        分解质因数：$72=2^3\times3^2$。
        完全平方数的每个质因数都出现偶数次，这里只缺一个2。
        验算：$72\times2=144=12^2$。
      answer: "2"
    en:
      stem: What is the smallest positive whole number by which 72 can be multiplied to give a perfect square?
      steps: |
        Factor it: $72=2^3\times3^2$.
        In a square every prime appears an even number of times, so only one more 2 is needed.
        Check: $72\times2=144=12^2$.
      answer: "2"
