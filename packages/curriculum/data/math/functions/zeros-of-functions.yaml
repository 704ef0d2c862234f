gradeBand: S1
zh:
  name: 函数的零点
  idea: 函数的零点就是方程 $f(x)=0$ 的实根。图象连续且 $f(a)f(b)<0$ 时，$(a,b)$ 内至少有一个零点。
  example: $f(x)=x^3+x-1$ 满足 $f(0)<0$，$f(1)>0$，所以在 $(0,1)$ 内有零点。
  slip: 零点是数而不是点；两端同号时，区间内也可能有零点。
  keywords: 零点，零点个数，二分法，函数与方程，零点存在
en:
  name: Zeros of functions
  idea: A zero of $f$ is a solution of $f(x)=0$. A continuous function that changes sign on an interval has a zero inside it.
  example: $f(x)=x^3+x-1$ has $f(0)<0$ and $f(1)>0$, so it has a zero between 0 and 1.
  slip: Equal signs at the ends do not rule out a zero in between.
  keywords: zero of the function, zeros, bisection, intermediate value, sign change

questions:
  - id: interval-with-a-zero
    correct: C
    zh:
      stem: 函数 $f(x)=2^x+x-4$ 的零点在下列哪个区间内？
      options:
        - $(-1,0)$
        - $(0,1)$
        - $(1,2)$
        - $(2,3)$
      steps: |
        $f(1)=-1<0$，$f(2)=2>0$，函数连续，所以在1和2之间有零点。
        函数单调递增，零点只有这一个。
    en:
      stem: Which interval contains the zero of $f(x)=2^x+x-4$?
      options:
        - $(-1,0)$
        - $(0,1)$
        - $(1,2)$
        - $(2,3)$
      steps: |
        $f(1)=-1$ and $f(2)=2$. The function is continuous and changes sign, so it has a zero between 1 and 2.
        It is increasing, so there is no other zero.
