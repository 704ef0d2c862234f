gradeBand: S1
zh:
  name: 三角函数的图象与性质
  idea: $y=A\sin(\omega x+\varphi)+k$（$A>0$，$\omega>0$）的周期是 $\frac{2\pi}{\omega}$，值在 $k-A$ 与 $k+A$ 之间。
  example: $y=3\sin2x+1$ 的最小正周期是 $\pi$，最大值是4。
  slip: 左右平移只针对 $x$ 本身：$y=\sin2x$ 左移 $\frac{\pi}{6}$ 得 $y=\sin(2x+\frac{\pi}{3})$。
  keywords: 三角函数的图，最小正周期，正弦函数，余弦函数，三角函数的概念，诱导公式，弧度，终边，个单位长度得到，\omega
en:
  name: Graphs of trigonometric functions
  idea: For positive $A$ and $\omega$, $y=A\sin(\omega x+\varphi)+k$ has period $\frac{2\pi}{\omega}$ and runs from $k-A$ to $k+A$.
  example: $y=3\sin2x+1$ has period $\pi$ and maximum 4.
  slip: 'A shift acts on $x$ itself: moving $y=\sin2x$ left by $\frac{\pi}{6}$ gives $y=\sin(2x+\frac{\pi}{3})$.'
  keywords: amplitude, sine function, cosine function, radians, unit circle, phase shift

questions:
  - id: period-and-maximum
    zh:
      stem: 求函数 $y=2\sin(4x-\frac{\pi}{3})+1$ 的最小正周期和最大值。
      steps: |
        周期只由 $x$ 的系数决定：$T=\frac{2\pi}{4}=\frac{\pi}{2}$。
        正弦的最大值是1，所以 $y$ 的最大值是 $2\times1+1=3$。
      answer: 最小正周期是 $\frac{\pi}{2}$，最大值是3
    en:
      stem: Find the period and the maximum value of $y=2\sin(4x-\frac{\pi}{3})+1$.
      steps: |
        Only the coefficient of $x$ affects the period: $T=\frac{2\pi}{4}=\frac{\pi}{2}$.
        A sine is at most 1, so the maximum is $2\times1+1=3$.
      answer: 'Period: $\frac{\pi}{2}$; maximum: 3'
