gradeBand: S1
zh:
  name: 命题与充分、必要条件
  idea: 若 $p$ 能推出 $q$，则 $p$ 是 $q$ 的充分条件，$q$ 是 $p$ 的必要条件。小范围能推出大范围。
  example: $x>2$ 能推出 $x>1$，反之不能，所以 $x>2$ 是 $x>1$ 的充分不必要条件。
  slip: 否定含量词的命题时，既要改量词，又要否定结论。
  keywords: 充分条件，必要条件，充要条件，充分不必要，必要不充分，命题，常用逻辑用语，全称量词，真命题
en:
  name: Necessary and sufficient conditions
  idea: If $p$ implies $q$, then $p$ is sufficient for $q$ and $q$ is necessary for $p$.
  example: $x>2$ implies $x>1$ but not the reverse, so it is sufficient and not necessary.
  slip: To negate "all are", say "at least one is not", rather than "none is".
  keywords: sufficient condition, necessary condition, if and only if, proposition, negation, contrapositive

questions:
  - id: condition-for-square
    correct: A
    zh:
      stem: 设 $x$ 是实数，“$x=2$”是“$x^2=4$”的什么条件？
      options:
        - 充分不必要条件
        - 必要不充分条件
        - 充要条件
        - 既不充分也不必要条件
      steps: |
        $x=2$ 时一定有 $x^2=4$，充分性成立。
        $x^2=4$ 时 $x$ 还可能是 $-2$，必要性不成立。
    en:
      stem: For a real number $x$, what kind of condition is $x=2$ for $x^2=4$?
      options:
        - Sufficient but not necessary
        - Necessary but not sufficient
        - Necessary and sufficient
        - Neither necessary nor sufficient
      steps: |
        If $x=2$, then $x^2=4$, so the condition is sufficient.
        $x^2=4$ also holds for $x=-2$, so it is not necessary.
