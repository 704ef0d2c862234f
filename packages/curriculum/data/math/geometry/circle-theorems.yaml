gradeBand: J3
zh:
  name: 圆的性质
  idea: 同弧所对的圆周角是圆心角的一半；垂直于弦的直径平分这条弦；切线垂直于过切点的半径。
  example: 半径为5的圆中，长为8的弦到圆心的距离是 $\sqrt{25-16}=3$。
  slip: 用勾股定理时要取弦长的一半；一条弦所对的圆周角有两种，它们互补。
  keywords: 圆周角，圆心角，垂径定理，切线长，弦，弧长，扇形，内切圆，外接圆，⊙O
en:
  name: Circle theorems
  idea: An inscribed angle is half the central angle on the same arc. A perpendicular from the center bisects a chord, and a tangent is perpendicular to its radius.
  example: In a circle of radius 5, a chord of length 8 is $\sqrt{25-16}=3$ from the center.
  slip: Use half of the chord in the right triangle.
  keywords: inscribed angle, central angle, chord, tangent to the circle, arc, sector

families:
  - id: chord-length
    given:
      r: integer 1..1000
      d: integer 1..1000
    let:
      half: r^2 - d^2
      square: 4 * half
    require:
      - r > d
    check:
      - square / 4 == (r - d) * (r + d)
    bank:
      r: 3..17
      d: 1..12
    zh:
      stem: 圆的半径是<r>，圆心到弦AB的距离是<d>，求弦AB的长。
      steps: |
        过圆心作弦的垂线，由垂径定理，垂足平分弦。半径、弦心距和半条弦构成直角三角形。
        半条弦的平方是 $<r>^2-<d>^2=<half>$，所以半条弦长 $<half|root>$。
        弦AB是它的2倍，即 $<square|root>$。
      answer: $<square|root>$
    en:
      stem: A circle has radius <r>, and chord AB is at distance <d> from its center. Find the length of AB.
      steps: |
        The perpendicular from the center bisects the chord and makes a right triangle with a radius.
        The square of half the chord is $<r>^2-<d>^2=<half>$, so half the chord is $<half|root>$.
        The whole chord is twice that: $<square|root>$.
      answer: $<square|root>$
