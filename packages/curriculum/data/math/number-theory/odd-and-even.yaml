gradeBand: P3-P6
zh:
  name: 奇数与偶数
  idea: 是2的倍数的整数是偶数，其余是奇数。和的奇偶只看其中奇数的个数；乘数中有一个偶数，积就是偶数。
  example: $1+3+5$ 是3个奇数相加，和9是奇数。
  slip: 0也是偶数；两个奇数的和是偶数，积却是奇数。
  keywords: 奇数与偶数，奇数，偶数，奇偶分析，单数，双数
en:
  name: Odd and even numbers
  idea: Even numbers are multiples of 2. A sum is odd when it has an odd number of odd terms; a product is even when any factor is even.
  example: $1+3+5$ has three odd terms, so its sum, 9, is odd.
  slip: Zero is even. Two odd numbers have an even sum but an odd product.
  keywords: odd and even, odd number, even number, odd numbers, even numbers, parity

questions:
  - id: parity-of-a-long-sum
    zh:
      stem: 不求出和，判断 $1+2+3+\cdots+49$ 的结果是奇数还是偶数。
      steps: |
        加上偶数不改变和的奇偶性，只需数奇数的个数。
        1到49中有25个奇数，两两配对后还多一个，所以和是奇数。
      answer: 奇数
    en:
      stem: Without adding it up, decide whether $1+2+3+\cdots+49$ is odd or even.
      steps: |
        Even terms do not change whether a sum is odd, so count only the odd terms.
        There are 25 odd numbers from 1 to 49. They pair off with one left over, so the sum is odd.
      answer: Odd
