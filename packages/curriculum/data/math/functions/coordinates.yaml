gradeBand: J1-J2
zh:
  name: 平面直角坐标系
  idea: 点的坐标先写横坐标，再写纵坐标。左右平移改变横坐标（右加左减），上下平移改变纵坐标（上加下减）。
  example: 点 $(-2,3)$ 在第二象限，向右平移5个单位得到 $(3,3)$。
  slip: 点到 $x$ 轴的距离是纵坐标的绝对值，不是横坐标的。
  keywords: 平面直角坐标系，象限，横坐标，纵坐标，点的坐标，有序数对
en:
  name: The coordinate plane
  idea: A point is given by its $x$-coordinate and then its $y$-coordinate. Moving sideways changes $x$; moving up or down changes $y$.
  example: $(-2,3)$ lies in the second quadrant. Moving it 5 units right gives $(3,3)$.
  slip: The distance from the $x$-axis is given by the $y$-coordinate.
  keywords: coordinate plane, coordinates, quadrant, x-axis, y-axis, ordered pair

families:
  - id: translate-point
    given:
      a: integer -100..100
      b: integer -100..100
      right: integer 1..100
      down: integer 1..100
    let:
      x: a + right
      y: b - down
    check:
      - x - a == right
      - b - y == down
    bank:
      a: "-7..5"
      b: "-5..7"
      right: 2..6
      down: 1..6
    zh:
      stem: 把点 $P(<a>,<b>)$ 先向右平移<right>个单位长度，再向下平移<down>个单位长度，求所得的点的坐标。
      steps: |
        向右平移，横坐标增加：$<a>+<right>=<x>$。
        向下平移，纵坐标减少：$<b>-<down>=<y>$。
      answer: $(<x>,<y>)$
    en:
      stem: The point $P(<a>,<b>)$ is moved <right> unit[s] to the right and then <down> unit[s] down. Find its new coordinates.
      steps: |
        Moving right increases the $x$-coordinate: $<a>+<right>=<x>$.
        Moving down decreases the $y$-coordinate: $<b>-<down>=<y>$.
      answer: $(<x>,<y>)$
