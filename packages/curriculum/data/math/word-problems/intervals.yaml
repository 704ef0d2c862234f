gradeBand: P3-P5
zh:
  name: 植树与间隔问题
  idea: 先求间隔数＝总长÷间距。两端都栽，棵数比间隔数多1；两端都不栽，少1；封闭路线上两者相等。
  example: 100米的路一侧每隔5米栽一棵，两端都栽，共 $100\div5+1=21$（棵）。
  slip: 锯成5段只锯4次，从1楼到5楼只走4层，要数的是间隔。
  keywords: 植树问题，间隔问题，间隔，每隔，两端都，锯木，锯成，爬楼，敲钟，方阵，楼梯
en:
  name: Interval problems
  idea: Divide the length by the spacing to count the gaps. A line with both ends used has one more post than gaps; a loop has equally many.
  example: Trees every 5 m along a 100 m road, with one at each end, number $100\div5+1=21$.
  slip: "Count the gaps, not the objects: 5 pieces take only 4 cuts."
  keywords: interval problems, intervals, planting trees, both ends, fence posts, lamp posts, equally spaced, cuts, floors, floor, stairs, one side of

families:
  - id: trees-along-road
    given:
      length: integer 2..100000
      gap: decimal 1..100
    let:
      gaps: length / gap
      trees: gaps + 1
    require:
      - isCount(gaps)
    check:
      - (trees - 1) * gap == length
    bank:
      gap: [3, 4, 5, 6, 8, 10]
      gaps: 15..80 by 5
      length: gap * gaps
    zh:
      stem: 在一条长<length>米的小路一侧植树，每隔<gap>米栽一棵，两端都要栽。一共要栽多少棵？
      steps: |
        先求有多少个间隔：$<length>\div<gap>=<gaps>$（个）。
        每个间隔的末端栽一棵，起点还有一棵，所以棵数比间隔数多1：$<gaps>+1=<trees>$（棵）。
      answer: <trees>棵
    en:
      stem: Trees are planted every <gap> m along one side of a path <length> m long, with a tree at each end. How many trees are planted?
      steps: |
        First count the gaps: $<length>\div<gap>=<gaps>$.
        Each gap ends in a tree, and one more stands at the start: $<gaps>+1=<trees>$.
      answer: <trees> trees

  - id: sawing-a-log
    given:
      pieces: integer 2..100
      more: integer 2..100
      minutes: decimal 1..600
    let:
      each: minutes / (pieces - 1)
      total: each * (more - 1)
    require:
      - pieces != more
    check:
      - total / minutes == (more - 1) / (pieces - 1)
    bank:
      pieces: 3..5
      each: 2..6
      more: 6..12
      minutes: each * (pieces - 1)
    zh:
      stem: 把一根木头锯成<pieces>段需要<minutes>分钟。照这样计算，把同样的一根木头锯成<more>段需要多少分钟？
      steps: |
        锯的次数比段数少1，锯成<pieces>段要锯<pieces-1>次，每次用 $<minutes>\div<pieces-1>=<each>$（分）。
        锯成<more>段要锯<more-1>次：$<each>\times<more-1>=<total>$（分）。
      answer: <total>分钟
    en:
      stem: Sawing a log into <pieces> pieces takes <minutes> minute[s]. At this rate, how long does it take to saw an identical log into <more> pieces?
      steps: |
        Making <pieces> pieces takes only <pieces-1> cut[s], so one cut takes $<minutes>\div<pieces-1>=<each>$ minute[s].
        Making <more> pieces takes <more-1> cut[s]: $<each>\times<more-1>=<total>$.
      answer: <total> minute[s]
