gradeBand: S2-S3
zh:
  name: 导数与函数的单调性、极值
  idea: 在一个区间上 $f'(x)>0$，函数递增；$f'(x)<0$，函数递减。导数由正变负处取极大值，由负变正处取极小值。
  example: $f(x)=x^3-3x$ 的导数是 $3(x+1)(x-1)$，极大值是 $f(-1)=2$，极小值是 $f(1)=-2$。
  slip: 导数为0的点不一定是极值点，如 $y=x^3$ 在 $x=0$ 处。
  keywords: 导数，极值，极大值，极小值，极值点，单调区间，利用导数，导数模块
en:
  name: Increasing functions and extrema
  idea: A function rises where $f'(x)>0$ and falls where $f'(x)<0$. It has a local extreme where the derivative changes sign.
  example: $f(x)=x^3-3x$ has $f'(x)=3(x+1)(x-1)$, a local maximum $f(-1)=2$ and a local minimum $f(1)=-2$.
  slip: "A zero derivative is not enough: $y=x^3$ has no extreme at $x=0$."
  keywords: local maximum, local minimum, stationary point, critical point, extremum

families:
  - id: extrema-of-cubic
    given:
      a: integer 1..10000
      c: integer -1000..1000
    let:
      t: sqrt(a / 3)
      high: 2 * t^3 + c
      low: c - 2 * t^3
    require:
      - c != 0
    check:
      - all(x, 0, 3, x^3 - a * x + c - high == (x + t)^2 * (x - 2 * t))
      - all(x, 0, 3, x^3 - a * x + c - low == (x - t)^2 * (x + 2 * t))
    bank:
      a: [3, 12, 27, 48]
      c: "-9..10"
    zh:
      stem: 求函数 $f(x)=x^3-<a>x<c|term>$ 的极大值和极小值。
      steps: |
        求导得 $f'(x)=3x^2-<a>=3(x+<t>)(x-<t>)$，它在 $x=\pm<t>$ 处为0。
        导数在两根之间为负，在两根之外为正，所以函数先增、再减、再增。
        极大值是 $f(-<t>)=<high>$，极小值是 $f(<t>)=<low>$。
      answer: 极大值是 $<high>$，极小值是 $<low>$
    en:
      stem: Find the local maximum and local minimum values of $f(x)=x^3-<a>x<c|term>$.
      steps: |
        The derivative $f'(x)=3x^2-<a>=3(x+<t>)(x-<t>)$ is zero at $x=\pm<t>$.
        It is negative between these points and positive outside them, so $f$ rises, falls and rises again.
        The local maximum is $f(-<t>)=<high>$ and the local minimum is $f(<t>)=<low>$.
      answer: "Local maximum: $<high>$; local minimum: $<low>$"
