gradeBand: S1-S2
zh:
  name: 算法与程序框图
  idea: 读程序框图时，按箭头顺序逐步执行，用表格记下每一轮循环后各变量的值。
  example: 从 $S=0$ 起，对 $i=1,2,3$ 依次执行 $S=S+i$，$S$ 依次变为1、3、6。
  slip: 注意先判断还是先执行，以及条件中有没有等号，否则会多算或少算一轮。
  keywords: 程序框图，算法，循环结构，执行如图，输出的，判断框，流程图
en:
  name: Algorithms and flowcharts
  idea: Follow a flowchart one step at a time, recording every variable after each pass through the loop.
  example: Starting from $S=0$ and adding $i=1,2,3$ in turn makes $S$ equal to 1, 3 and 6.
  slip: Check exactly when the loop stops, or you will run one pass too many or too few.
  keywords: flowchart, algorithm, loop, output, program

questions:
  - id: trace-a-loop
    zh:
      stem: 某程序先令 $S=0$，$i=1$；只要 $S<10$，就把 $S$ 增加 $i$，再把 $i$ 增加2；循环结束后输出 $i$。输出的值是多少？
      steps: |
        逐轮记录 $(S,i)$：$(1,3)$，$(4,5)$，$(9,7)$。
        此时 $S=9$ 仍小于10，还要再执行一轮，得到 $(16,9)$，循环结束。
      answer: "9"
    en:
      stem: A program sets $S=0$ and $i=1$. While $S<10$, it adds $i$ to $S$ and then adds 2 to $i$. It then prints $i$. What does it print?
      steps: |
        Record $(S,i)$ after each pass: $(1,3)$, $(4,5)$, $(9,7)$.
        $S=9$ is still below 10, so one more pass gives $(16,9)$ and the loop ends.
      answer: "9"
