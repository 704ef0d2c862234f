gradeBand: J1
zh:
  name: 数轴、相反数与绝对值
  idea: 绝对值是数轴上的点到原点的距离，不会是负数；$|a-b|$ 是表示 $a$、$b$ 的两点之间的距离。
  example: $|x-1|=3$ 表示 $x$ 与1相距3，所以 $x=4$ 或 $x=-2$。
  slip: 绝对值等于一个正数的数有两个；$-a$ 不一定是负数。
  keywords: 绝对值，数轴，相反数，到原点的距离，非负性，零点分段
en:
  name: The number line and absolute value
  idea: Absolute value is distance from zero, so it is never negative. $|a-b|$ is the distance between $a$ and $b$.
  example: $|x-1|=3$ says that $x$ is 3 away from 1, so $x=4$ or $x=-2$.
  slip: Two numbers share each positive absolute value, and $-a$ need not be negative.
  keywords: absolute value, number line, opposite number, distance from zero

families:
  - id: points-at-distance
    given:
      a: decimal -1000..1000
      d: decimal 0.1..1000
    let:
      left: a - d
      right: a + d
    check:
      - abs(left - a) == d
      - abs(right - a) == d
      - left < right
    bank:
      a: "-9..7"
      d: 2..9
    zh:
      stem: 数轴上点A表示的数是 $<a>$，点B与点A相距<d>个单位长度。点B表示的数是多少？
      steps: |
        题目没有说方向，点B可能在点A的左边，也可能在右边。
        在左边时是 $<a>-<d>=<left>$；在右边时是 $<a>+<d>=<right>$。
      answer: $<left>$ 或 $<right>$
    en:
      stem: Point A is at $<a>$ on a number line. Point B is <d> unit[s] away from A. What numbers could B represent?
      steps: |
        No direction is given, so B can lie on either side of A.
        On the left it is $<a>-<d>=<left>$; on the right it is $<a>+<d>=<right>$.
      answer: $<left>$ or $<right>$
