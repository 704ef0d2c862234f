gradeBand: S1
zh:
  name: 函数的单调性、奇偶性与周期性
  idea: 定义域关于原点对称时，$f(-x)=f(x)$ 是偶函数，$f(-x)=-f(x)$ 是奇函数；$f(x+T)=f(x)$ 表示以 $T$ 为周期。
  example: $f(x)=x^3$ 是奇函数，且在实数集上单调递增。
  slip: 判断奇偶性要先看定义域；两个单调区间一般不能用并集符号连接。
  keywords: 奇函数，偶函数，奇偶性，单调性，增函数，减函数，周期函数，函数的性质，函数的图像与性质，图象大致，单调递增，单调递减
en:
  name: Monotonic, odd, even and periodic functions
  idea: An even function has $f(-x)=f(x)$, an odd function has $f(-x)=-f(x)$, and a function with period $T$ has $f(x+T)=f(x)$.
  example: $f(x)=x^3$ is odd and increases everywhere.
  slip: A function can be odd or even only if its domain is symmetric about zero.
  keywords: odd function, even function, increasing function, decreasing function, periodic function, monotonic

questions:
  - id: odd-periodic-value
    zh:
      stem: 定义在实数集上的奇函数 $f(x)$ 满足 $f(x+4)=f(x)$，且 $f(1)=2$，求 $f(7)$。
      steps: |
        周期是4，把自变量减去两个周期：$f(7)=f(-1)$。
        由奇函数的定义，$f(-1)=-f(1)=-2$。
      answer: $-2$
    en:
      stem: An odd function $f$ on the real numbers satisfies $f(x+4)=f(x)$ and $f(1)=2$. Find $f(7)$.
      steps: |
        The period is 4, so subtract two periods: $f(7)=f(-1)$.
        Because $f$ is odd, $f(-1)=-f(1)=-2$.
      answer: $-2$
