gradeBand: P3-P6
zh:
  name: 周期问题
  idea: 先找出几个一组重复出现，再用总数除以每组的个数，看余数确定位置。
  example: 彩灯按红、黄、蓝重复排列，$20=3\times6+2$，所以第20盏是一组里的第2盏，黄色。
  slip: 余数是0时，对应的是一组里的最后一个，不是第一个。
  keywords: 周期问题，星期几，循环，重复出现，依次排列，一个周期，的顺序排列，是星期，星期日，星期一，周期
en:
  name: Repeating cycles
  idea: Find the length of the repeating block, divide by it, and use the remainder to locate the item.
  example: 'Lights repeat red, yellow, blue. Since $20=3\times6+2$, the 20th is the second in its block: yellow.'
  slip: A remainder of 0 means the last item of the block, not the first.
  keywords: periodic problems, day of the week, repeating pattern, repeats, cycle, what day, Sunday, Monday, Wednesday, Friday, which day, in a row

families:
  - id: red-beads-in-cycle
    given:
      red: integer 1..20
      white: integer 1..20
      n: integer 5..2000
    let:
      size: red + white
      groups: floor(n / size)
      rest: n % size
      extra: min(rest, red)
      total: groups * red + extra
    require:
      - groups > 0
    check:
      - total == count(k, 0, n - 1, k % size < red)
    bank:
      red: 2..5
      white: 2..4
      n: 30..100
    zh:
      stem: 一串珠子按<red>颗红珠、<white>颗白珠的顺序重复排列。前<n>颗珠子中有多少颗红珠？
      steps: |
        每 $<red>+<white>=<size>$（颗）为一组。$<n>\div<size>$ 的商是<groups>，余数是<rest>。
        完整的<groups>组里有红珠 $<red>\times<groups>=<red*groups>$（颗）。
        [if rest > 0] 余下的<rest>颗从红珠排起，其中有<extra>颗红珠，共 $<red*groups>+<extra>=<total>$（颗）。
      answer: <total>颗
    en:
      stem: Beads are threaded in a repeating pattern of <red> red and then <white> white. How many of the first <n> beads are red?
      steps: |
        One block has $<red>+<white>=<size>$ beads, and $<n>\div<size>$ is <groups> with a remainder of <rest>.
        The complete blocks hold $<red>\times<groups>=<red*groups>$ red bead[s].
        [if rest > 0] The unfinished block starts with red and adds <extra> more: $<red*groups>+<extra>=<total>$.
      answer: <total> red bead[s]
