gradeBand: S2-S3
zh:
  name: 导数与切线
  idea: 导数 $f'(x_0)$ 是函数在 $x_0$ 处的瞬时变化率，也就是曲线在该点切线的斜率。
  example: $y=x^2$ 的导数是 $2x$，在点 $(1,1)$ 处的切线是 $y=2x-1$。
  slip: “在某点处”的切线以该点为切点；“过某点”的切线，该点不一定是切点。
  keywords: 切线方程，导数的几何意义，处的切线，导函数，求导，瞬时变化率，定积分
en:
  name: Derivatives and tangents
  idea: The derivative $f'(x_0)$ is the instantaneous rate of change, which is the slope of the tangent at $x_0$.
  example: $y=x^2$ has derivative $2x$, so its tangent at $(1,1)$ is $y=2x-1$.
  slip: Get the slope from the derivative, but the point's height from the original function.
  keywords: derivative, tangent line, differentiate, rate of change, integral

families:
  - id: tangent-to-cubic
    given:
      a: integer -100..100
      t: integer -20..20
    let:
      y: t^3 + a * t
      k: 3 * t^2 + a
      b: y - k * t
    require:
      - isNonZero(a, t, k)
    check:
      - all(x, 0, 3, x^3 + a * x - (k * x + b) == (x - t)^2 * (x + 2 * t))
    bank:
      a: "-9..9"
      t: [-3, -2, -1, 1, 2, 3]
    zh:
      stem: 求曲线 $y=x^3<a|term x>$ 在 $x=<t>$ 处的切线方程。
      steps: |
        把 $x=<t>$ 代入原函数，得切点 $(<t>,<y>)$。
        求导得 $y'=3x^2<a|term>$，切线的斜率是 $3\times<t|paren>^2<a|term>=<k>$。
        切线过切点，所以截距是 $<y>-<k|paren>\times<t|paren>=<b>$。
      answer: $y=<k|lead x><b|term>$
    en:
      stem: Find the equation of the tangent to the curve $y=x^3<a|term x>$ at $x=<t>$.
      steps: |
        The curve's own equation gives the point of contact, $(<t>,<y>)$.
        The derivative is $y'=3x^2<a|term>$, so the slope is $3\times<t|paren>^2<a|term>=<k>$.
        The tangent passes through that point, so its intercept is $<y>-<k|paren>\times<t|paren>=<b>$.
      answer: $y=<k|lead x><b|term>$
