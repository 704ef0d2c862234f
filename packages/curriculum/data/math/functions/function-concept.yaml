gradeBand: S1
zh:
  name: 函数的概念与表示
  idea: 函数把定义域中的每个 $x$ 对应到唯一的 $y$。求定义域时，分母不为0，偶次根号下非负，对数的真数为正。
  example: $f(x)=\frac{\sqrt{x}}{x-1}$ 的定义域是 $x\ge0$ 且 $x\ne1$。
  slip: 要在化简之前求定义域；分段函数求值先看自变量在哪一段。
  keywords: 函数的概念，定义域，值域，分段函数，函数的解析式，映射，反函数
en:
  name: Functions, domain and range
  idea: A function gives one output for each input in its domain. Denominators must be nonzero, square roots need nonnegative inputs, and logarithms positive ones.
  example: $f(x)=\frac{\sqrt{x}}{x-1}$ is defined for $x\ge0$ with $x\ne1$.
  slip: Find the domain before simplifying the formula.
  keywords: domain, range of the function, piecewise, inverse function, function notation

questions:
  - id: domain-of-root-and-fraction
    zh:
      stem: 求函数 $f(x)=\sqrt{x+2}+\frac{1}{x-3}$ 的定义域。
      steps: |
        根号下不能为负：$x+2\ge0$，即 $x\ge-2$。
        分母不能为0：$x\ne3$。两个条件要同时满足。
      answer: $[-2,3)\cup(3,+\infty)$
    en:
      stem: Find the domain of $f(x)=\sqrt{x+2}+\frac{1}{x-3}$.
      steps: |
        The square root needs $x+2\ge0$, so $x\ge-2$.
        The denominator needs $x\ne3$. Both conditions must hold.
      answer: $[-2,3)\cup(3,+\infty)$
