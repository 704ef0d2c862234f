gradeBand: S1
zh:
  name: 指数函数与对数函数
  idea: $a^x=N$ 与 $x=\log_a N$ 表示同一关系（$a>0$，$a\ne1$）。积的对数等于对数的和；底数大于1时两类函数都递增。
  example: $\log_2 12-\log_2 3=\log_2 4=2$。
  slip: $\log_a(M+N)$ 不能拆成两个对数之和；真数必须大于0。
  keywords: 对数，指数函数，对数函数，幂函数，基本初等函数，换底公式，log，lg
en:
  name: Exponentials and logarithms
  idea: $a^x=N$ and $x=\log_a N$ say the same thing. The logarithm of a product is the sum of the logarithms.
  example: $\log_2 12-\log_2 3=\log_2 4=2$.
  slip: $\log_a(M+N)$ does not split into a sum, and only positive numbers have logarithms.
  keywords: logarithm, logarithms, exponential function, log, change of base

families:
  - id: logarithmic-equation
    given:
      a: integer 2..10
      b: integer -1000..1000
      n: integer 1..10
    let:
      x: a^n - b
    require:
      - b != 0
    check:
      - (x + b) / a^(n - 1) == a
    bank:
      a: 2..5
      b: "-9..9"
      n: 2..4
    bankFilter:
      - a^n <= 130
    zh:
      stem: 解方程：$\log_{<a>}(x<b|term>)=<n>$。
      steps: |
        把对数式化成指数式：$x<b|term>=<a>^{<n>}=<a^n>$。
        解得 $x=<x>$。此时真数是<a^n>，大于0，符合要求。
      answer: $x=<x>$
    en:
      stem: Solve the equation $\log_{<a>}(x<b|term>)=<n>$.
      steps: |
        Rewrite it in exponential form: $x<b|term>=<a>^{<n>}=<a^n>$.
        So $x=<x>$. The logarithm's argument is then <a^n>, which is positive as required.
      answer: $x=<x>$
