gradeBand: S1-S2
zh:
  name: 正弦定理与余弦定理
  idea: 正弦定理：$\frac{a}{\sin A}=\frac{b}{\sin B}$；余弦定理：$c^2=a^2+b^2-2ab\cos C$。已知两边及夹角或三边时用余弦定理。
  example: $a=3$，$b=8$，$C=60^\circ$，则 $c^2=9+64-24=49$，$c=7$。
  slip: 用正弦定理求角可能有两解，要用“大边对大角”检验。
  keywords: 正弦定理，余弦定理，解三角形，的对边分别为，三角形中的问题，内角A
en:
  name: The sine and cosine rules
  idea: The sine rule is $\frac{a}{\sin A}=\frac{b}{\sin B}$. The cosine rule, $c^2=a^2+b^2-2ab\cos C$, fits two sides with their included angle, or three sides.
  example: With $a=3$, $b=8$ and $C=60^\circ$, $c^2=9+64-24=49$, so $c=7$.
  slip: The sine rule can give two possible angles; check each.
  keywords: law of sines, law of cosines, sine rule, cosine rule, included angle

families:
  - id: third-side-by-cosine-rule
    variants:
      acute:
        angle: 60
        cosine: 0.5
      obtuse:
        angle: 120
        cosine: -0.5
    given:
      a: integer 1..1000
      b: integer 1..1000
    let:
      square: a^2 + b^2 - 2 * a * b * cosine
    check:
      - square == (a - b * cosine)^2 + b^2 * 3 / 4
    bank:
      a: 2..9
      b: 3..12
    bankFilter:
      - a < b
    zh:
      stem: 在 $\triangle ABC$ 中，$a=<a>$，$b=<b>$，$C=<angle>^\circ$，求边 $c$ 的长。
      steps: |
        已知两边及其夹角，用余弦定理 $c^2=a^2+b^2-2ab\cos C$，其中 $\cos<angle>^\circ=<cosine>$。
        代入得 $c^2=<a^2>+<b^2><-2*a*b*cosine|term>=<square>$，所以 $c=<square|root>$。
      answer: $c=<square|root>$
    en:
      stem: In $\triangle ABC$, $a=<a>$, $b=<b>$ and $C=<angle>^\circ$. Find the length of side $c$.
      steps: |
        Two sides and their included angle call for the cosine rule, $c^2=a^2+b^2-2ab\cos C$, with $\cos<angle>^\circ=<cosine>$.
        So $c^2=<a^2>+<b^2><-2*a*b*cosine|term>=<square>$ and $c=<square|root>$.
      answer: $c=<square|root>$
