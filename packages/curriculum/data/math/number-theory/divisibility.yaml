gradeBand: P5-J1
zh:
  name: 整除的特征
  idea: 2和5的倍数看个位，4的倍数看末两位，3和9的倍数看各位数字之和。
  example: 738的数字和是 $7+3+8=18$，所以738能被3和9整除。
  slip: 个位是3、6、9的数不一定是3的倍数，如13、26。
  keywords: 整除，整除特征，能被，3的倍数，9的倍数，5的倍数，倍数的特征，被整除
en:
  name: Divisibility rules
  idea: Test the last digit for 2 and 5, the last two digits for 4, and the sum of the digits for 3 and 9.
  example: The digits of 738 add up to $7+3+8=18$, so 738 is divisible by 3 and by 9.
  slip: "Ending in 3, 6 or 9 does not make a number a multiple of 3: look at 13 and 26."
  keywords: divisible, divisibility, division without remainders, divides, evenly divisible

questions:
  - id: missing-digit-for-nine
    zh:
      stem: 四位数52□4能被9整除，□里应填几？
      steps: |
        能被9整除的数，各位数字之和是9的倍数。
        已知数字的和是 $5+2+4=11$，再加一个一位数，只能凑成18。
        所以□里填 $18-11=7$。验算：$5274\div9=586$。
      answer: "7"
    en:
      stem: The four-digit number 52□4 is divisible by 9. What is the missing digit?
      steps: |
        The digits of a multiple of 9 add up to a multiple of 9.
        The known digits give $5+2+4=11$, and one more digit can only bring that to 18.
        So the digit is $18-11=7$. Check: $5274\div9=586$.
      answer: "7"
