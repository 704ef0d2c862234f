gradeBand: P3-P5
zh:
  name: 还原问题
  idea: 从最后的结果出发，倒着一步步做相反的运算：加变减，乘变除。
  example: 一个数加5再乘3得36，这个数是 $36\div3-5=7$。
  slip: 不仅运算要相反，顺序也要倒过来。
  keywords: 还原问题，倒推，逆推，逆运算，错中求解，看错，一半多
en:
  name: Working backward
  idea: Start from the result and undo each step with its opposite operation.
  example: Adding 5 to a number and multiplying by 3 gives 36, so the number is $36\div3-5=7$.
  slip: Reverse the order of the steps as well as the operations.
  keywords: working backwards, work backward, inverse operation, thinks of a number, original number, at first, originally

families:
  - id: undo-three-steps
    given:
      a: decimal 1..100000
      c: decimal 1..100000
      result: decimal 1..100000
      b: integer 2..100
    let:
      number: (result + c) / b - a
    require:
      - number > 0
    check:
      - (number + a) * b - c == result
    bank:
      number: 4..30
      a: 3..15
      b: 2..8
      c: 4..20
      result: (number + a) * b - c
    zh:
      stem: 一个数加上<a>，再乘<b>，然后减去<c>，结果是<result>。这个数是多少？
      steps: |
        从结果倒着想。减去<c>之前是 $<result>+<c>=<result+c>$。
        乘<b>之前是 $<result+c>\div<b>=<number+a>$。
        加上<a>之前是 $<number+a>-<a>=<number>$。
      answer: <number>
    en:
      stem: Mia thinks of a number. She adds <a>, multiplies the result by <b> and then subtracts <c>. She gets <result>. What is her number?
      steps: |
        Undo the last step first. Before subtracting <c>, she had $<result>+<c>=<result+c>$.
        Before multiplying by <b>, she had $<result+c>\div<b>=<number+a>$.
        Before adding <a>, she had $<number+a>-<a>=<number>$.
      answer: <number>
