gradeBand: P4-J1
zh:
  name: 角、相交线与平行线
  idea: 互余的两角之和是 $90^\circ$，互补的是 $180^\circ$。两直线平行时，同位角相等，内错角相等，同旁内角互补。
  example: $35^\circ$ 角的余角是 $55^\circ$，补角是 $145^\circ$。
  slip: 只有两直线平行，同位角和内错角才相等。
  keywords: 余角，补角，对顶角，同位角，内错角，同旁内角，平行线，角平分线，线段的中点
en:
  name: Angles and parallel lines
  idea: Complementary angles add up to $90^\circ$ and supplementary angles to $180^\circ$. Parallel lines make equal corresponding and alternate angles.
  example: An angle of $35^\circ$ has a complement of $55^\circ$ and a supplement of $145^\circ$.
  slip: Corresponding and alternate angles are equal only when the lines are parallel.
  keywords: complementary, supplementary, vertical angles, alternate angles, corresponding angles, parallel lines, transversal

families:
  - id: supplement-from-complement
    gradeBand: J1
    given:
      complement: decimal 1..89
    let:
      angle: 90 - complement
      supplement: 180 - angle
    check:
      - supplement - complement == 90
    bank:
      complement: 11..82
    zh:
      stem: 一个角的余角是 $<complement>^\circ$，这个角的补角是多少度？
      steps: |
        互余的两个角之和是90度，所以这个角是 $90-<complement>=<angle>$（度）。
        互补的两个角之和是180度，所以补角是 $180-<angle>=<supplement>$（度）。
      answer: $<supplement>^\circ$
    en:
      stem: The complement of an angle is $<complement>^\circ$. What is the supplement of the angle?
      steps: |
        Complementary angles add up to 90 degrees, so the angle is $90-<complement>=<angle>$.
        Supplementary angles add up to 180 degrees, so its supplement is $180-<angle>=<supplement>$.
      answer: $<supplement>^\circ$
