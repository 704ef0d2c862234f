gradeBand: J2
zh:
  name: 勾股定理
  idea: 直角三角形两条直角边的平方和等于斜边的平方：$a^2+b^2=c^2$。反过来也可以用它判定直角。
  example: 直角边是6和8，斜边是 $\sqrt{36+64}=10$。
  slip: 先分清哪条是斜边；求直角边时要用平方差。
  keywords: 勾股定理，直角三角形，斜边，直角边，勾股数
en:
  name: The Pythagorean theorem
  idea: "In a right triangle, the squares of the legs add up to the square of the hypotenuse: $a^2+b^2=c^2$."
  example: Legs of 6 and 8 give a hypotenuse of $\sqrt{36+64}=10$.
  slip: Identify the hypotenuse first. To find a leg, subtract the squares.
  keywords: Pythagorean, Pythagoras, hypotenuse, right triangle, right-angled triangle

families:
  - id: hypotenuse
    given:
      a: integer 1..1000
      b: integer 1..1000
    let:
      square: a^2 + b^2
    check:
      - square + 4 * (a * b / 2) == (a + b)^2
    bank:
      a: 2..12
      b: 3..16
    bankFilter:
      - a <= b
    zh:
      stem: 直角三角形的两条直角边长分别是<a>和<b>，求斜边的长。
      steps: |
        由勾股定理，斜边的平方等于两直角边的平方和：$<a>^2+<b>^2=<square>$。
        边长是正数，取算术平方根，得斜边长为 $<square|root>$。
      answer: $<square|root>$
    en:
      stem: The legs of a right triangle have lengths <a> and <b>. Find the length of the hypotenuse.
      steps: |
        By the Pythagorean theorem, the square of the hypotenuse is $<a>^2+<b>^2=<square>$.
        A length is positive, so take the positive square root: $<square|root>$.
      answer: $<square|root>$
