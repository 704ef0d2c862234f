gradeBand: S2-S3
zh:
  name: 极坐标与参数方程
  idea: 极坐标与直角坐标的关系是 $x=\rho\cos\theta$，$y=\rho\sin\theta$，$\rho^2=x^2+y^2$；参数方程消去参数就得到普通方程。
  example: $x=2\cos t$，$y=2\sin t$ 消去 $t$，得 $x^2+y^2=4$。
  slip: 消去参数后，要保留参数对 $x$、$y$ 取值范围的限制。
  keywords: 极坐标，参数方程，极轴，坐标系与参数方程，普通方程，为参数
en:
  name: Polar and parametric equations
  idea: Polar and Cartesian coordinates are linked by $x=r\cos\theta$, $y=r\sin\theta$ and $r^2=x^2+y^2$. Eliminating a parameter gives an ordinary equation.
  example: Eliminating $t$ from $x=2\cos t$, $y=2\sin t$ gives $x^2+y^2=4$.
  slip: Keep any limits that the parameter puts on $x$ and $y$.
  keywords: polar coordinates, polar equation, parametric, parameter, Cartesian equation

questions:
  - id: polar-circle
    zh:
      stem: 把极坐标方程 $\rho=4\cos\theta$ 化成直角坐标方程。
      steps: |
        两边同乘 $\rho$，得 $\rho^2=4\rho\cos\theta$。
        代入 $\rho^2=x^2+y^2$，$\rho\cos\theta=x$，得 $x^2+y^2=4x$，再配方。
      answer: $(x-2)^2+y^2=4$
    en:
      stem: Write the polar equation $r=4\cos\theta$ in Cartesian form.
      steps: |
        Multiply both sides by $r$: $r^2=4r\cos\theta$.
        Substitute $r^2=x^2+y^2$ and $r\cos\theta=x$ to get $x^2+y^2=4x$, then complete the square.
      answer: $(x-2)^2+y^2=4$
