gradeBand: P5-J1
zh:
  name: 进位制
  idea: 几进制就是满几进一，从右往左每一位的单位依次乘这个数。
  example: 二进制数1101表示 $8+4+0+1=13$。
  slip: 最右边一位的单位是1；二进制中不会出现数字2。
  keywords: 进制，二进制，十进制，八进制，进位制
en:
  name: Number bases
  idea: In base $b$, each place is worth $b$ times the place to its right.
  example: Binary 1101 stands for $8+4+0+1=13$.
  slip: The rightmost place is worth 1, and the digit 2 never appears in binary.
  keywords: binary, base two, base ten, base-2, base 8, hexadecimal, numeral system

questions:
  - id: binary-to-decimal
    zh:
      stem: 把二进制数10110化成十进制数。
      steps: |
        二进制各位的单位从右往左依次是1、2、4、8、16。
        把数字为1的各位的单位相加：$16+4+2=22$。
      answer: "22"
    en:
      stem: Write the binary number 10110 in base ten.
      steps: |
        From the right, the binary places are worth 1, 2, 4, 8 and 16.
        Add the places that hold a 1: $16+4+2=22$.
      answer: "22"
