gradeBand: P4-J1
zh:
  name: 定义新运算
  idea: 新符号的意义由题目规定。把数按位置代入定义，化成普通的四则运算。
  example: 规定 $a\star b=2\times a+b$，则 $3\star4=2\times3+4=10$。
  slip: 新运算一般不满足交换律，两个数的位置不能互换。
  keywords: 定义新运算，新运算，规定运算，定义运算，新定义，规定一种
en:
  name: Newly defined operations
  idea: The question tells you what the new symbol means. Put the numbers into the definition, each in its own position.
  example: If $a\star b=2\times a+b$, then $3\star4=2\times3+4=10$.
  slip: 'The order usually matters: $a\star b$ need not equal $b\star a$.'
  keywords: new definition, operations with new definition, define the operation, new operation, is defined as, operation

questions:
  - id: nested-defined-operation
    zh:
      stem: 规定 $a\star b=a\times b-a+b$，求 $(4\star3)\star2$ 的值。
      steps: |
        先算括号里的，把4和3代入定义：$4\times3-4+3=11$。
        再把11和2代入定义：$11\times2-11+2=13$。
      answer: "13"
    en:
      stem: An operation is defined by $a\star b=a\times b-a+b$. Find $(4\star3)\star2$.
      steps: |
        Start with the bracket, putting 4 and 3 into the definition: $4\times3-4+3=11$.
        Now put in 11 and 2: $11\times2-11+2=13$.
      answer: "13"
