gradeBand: S1
zh:
  name: 三角恒等变换
  idea: $\sin^2\alpha+\cos^2\alpha=1$，$\sin2\alpha=2\sin\alpha\cos\alpha$，$\cos2\alpha=1-2\sin^2\alpha$。先看角之间的关系，再选公式。
  example: $\sin\alpha=\frac{1}{3}$ 时，$\cos2\alpha=1-\frac{2}{9}=\frac{7}{9}$。
  slip: 开平方求三角函数值时，符号要由角所在的象限确定。
  keywords: 三角恒等变换，二倍角，两角和，两角差，辅助角，同角三角函数，和差化积，倍角公式
en:
  name: Trigonometric identities
  idea: $\sin^2\alpha+\cos^2\alpha=1$, $\sin2\alpha=2\sin\alpha\cos\alpha$ and $\cos2\alpha=1-2\sin^2\alpha$. See how the angles are related, then choose the identity.
  example: If $\sin\alpha=\frac{1}{3}$, then $\cos2\alpha=1-\frac{2}{9}=\frac{7}{9}$.
  slip: After taking a square root, let the quadrant decide the sign.
  keywords: trigonometric identity, double angle, compound angle, angle addition, sin, cos, tan

families:
  - id: tangent-of-sum
    given:
      a: integer -100..100
      b: integer -100..100
    let:
      value: (a + b) / (1 - a * b)
    check:
      - value - b == a * (1 + value * b)
    bank:
      a: 2..7
      b: "-7..7"
    bankFilter:
      - b != 0
      - a + b != 0
    zh:
      stem: 已知 $\tan\alpha=<a>$，$\tan\beta=<b>$，求 $\tan(\alpha+\beta)$ 的值。
      steps: |
        由两角和的正切公式，$\tan(\alpha+\beta)=\frac{\tan\alpha+\tan\beta}{1-\tan\alpha\tan\beta}$。
        代入得 $\frac{<a>+<b|paren>}{1-<a|paren>\times<b|paren>}=<value|frac>$。
      answer: $<value|frac>$
    en:
      stem: Given that $\tan\alpha=<a>$ and $\tan\beta=<b>$, find $\tan(\alpha+\beta)$.
      steps: |
        The addition formula is $\tan(\alpha+\beta)=\frac{\tan\alpha+\tan\beta}{1-\tan\alpha\tan\beta}$.
        Substituting gives $\frac{<a>+<b|paren>}{1-<a|paren>\times<b|paren>}=<value|frac>$.
      answer: $<value|frac>$
