gradeBand: P3-P6
zh:
  name: 数字谜与数阵
  idea: 从个位、最高位或进位等限制最多的地方入手，确定一个数字后再逐步推出其余的。
  example: □7＋2□＝63：个位 $7+6=13$，进1；十位 $3+2+1=6$，所以是 $37+26$。
  slip: 不要漏掉进位；最高位不能是0。
  keywords: 数字谜，竖式谜，算式谜，数阵，幻方，不同的汉字，不同的字母代表，填运算符号，数独
en:
  name: Digit puzzles
  idea: Start where there is least choice, often the ones column or the leading digit, and let each digit you find limit the next.
  example: In □7 + 2□ = 63, the ones give $7+6=13$ and carry 1, so the sum is $37+26$.
  slip: Remember the carries, and that a number cannot begin with 0.
  keywords: number puzzles, magic square, different letters represent, each letter, missing digit, sudoku, cryptarithm

questions:
  - id: two-letter-addition
    zh:
      stem: 在算式 AB＋B＝BA 中，A、B代表不同的数字，AB和BA都是两位数。两位数AB是多少？
      steps: |
        按位值展开：$10A+B+B=10B+A$，整理得 $9A=8B$。
        A、B都是1到9的数字，只能 $A=8$，$B=9$。验算：$89+9=98$。
      answer: "89"
    en:
      stem: In the addition AB + B = BA, the letters A and B are different digits, and AB and BA are two-digit numbers. What is AB?
      steps: |
        Use place value: $10A+B+B=10B+A$, which gives $9A=8B$.
        Both are digits from 1 to 9, so $A=8$ and $B=9$. Check: $89+9=98$.
      answer: "89"
