gradeBand: P2-P3
zh:
  name: 乘法的意义与乘法口诀
  idea: 求几个相同加数的和，用乘法比较简便：每份数×份数＝总数。
  example: 每盘4个桃，3盘共有 $4+4+4=4\times3=12$（个），口诀是“三四十二”。
  slip: “3个4相加”是 $4\times3$，“3和4相加”是 $3+4$，意思不同。
  keywords: 乘法口诀，几个几，表内乘法，每排，每盒，每组，每行，乘法应用
en:
  name: Multiplication as equal groups
  idea: "Multiplication adds equal groups quickly: the size of one group times the number of groups gives the total."
  example: Three plates with 4 peaches each hold $4+4+4=4\times3=12$ peaches.
  slip: '"3 groups of 4" is $4\times3$, but "3 and 4" is $3+4$.'
  keywords: times table, equal groups, in each, each box, rows of, packs of, per day, every day, each week, dozen

families:
  - id: rows-of-plants
    gradeBand: P2
    variants:
      flowers:
        place: { zh: 花坛里, en: A flower bed }
        plants: { zh: 月季, en: rose bushes }
      orchard:
        place: { zh: 果园里, en: An orchard }
        plants: { zh: 桃树, en: peach trees }
    given:
      rows: integer 2..100
      each: integer 2..100
    let:
      total: rows * each
    check:
      - sum(k, 1, rows, each) == total
    bank:
      rows: 2..9
      each: 3..9
    zh:
      stem: <place>种了<rows>行<plants>，每行<each>棵。一共种了多少棵？
      steps: |
        每行的棵数相同，求一共有多少棵，就是求<rows>个<each>的和。
        用乘法计算：$<each>\times<rows>=<total>$（棵）。
      answer: <total>棵
    en:
      stem: <place> has <rows> rows of <plants> with <each> in each row. How many <plants> are there in all?
      steps: |
        Every row is the same size, so there are <rows> equal groups of <each>.
        Multiply to add equal groups: $<each>\times<rows>=<total>$.
      answer: <total> <plants>
