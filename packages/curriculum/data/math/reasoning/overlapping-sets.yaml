gradeBand: P3-P6
zh:
  name: 重叠问题（容斥原理）
  idea: 两部分有重叠时，总数＝两部分之和－重叠的部分。
  example: 会游泳的20人，会滑冰的15人，两样都会的6人，至少会一样的有 $20+15-6=29$（人）。
  slip: 两样都不参加的人不在两个圈里，要另外考虑。
  keywords: 容斥，重叠问题，韦恩图，两项都，都参加，都不，既会，两种都
en:
  name: Overlapping groups
  idea: When two groups overlap, add them and subtract the overlap, which was counted twice.
  example: If 20 children swim, 15 skate and 6 do both, then $20+15-6=29$ do at least one.
  slip: Those in neither group lie outside both circles and must be counted separately.
  keywords: inclusion-exclusion, Venn diagram, both, neither, overlap, at least one of

families:
  - id: members-of-both-clubs
    given:
      total: integer 2..2000
      a: integer 2..2000
      b: integer 2..2000
    let:
      both: a + b - total
    require:
      - both > 0
      - a <= total
      - b <= total
    check:
      - (a - both) + both + (b - both) == total
    bank:
      total: 36..52
      a: 22..35
      b: 20..33
    zh:
      stem: 某班有<total>人，每人至少参加美术、音乐两个小组中的一个。参加美术小组的有<a>人，参加音乐小组的有<b>人。两个小组都参加的有多少人？
      steps: |
        把两个小组的人数相加：$<a>+<b>=<a+b>$（人），两个小组都参加的人被算了两次。
        比全班多出来的就是重复计算的人数：$<a+b>-<total>=<both>$（人）。
      answer: <both>人
    en:
      stem: Each of the <total> students in a class is in the art club, the music club or both. The art club has <a> of them and the music club has <b>. How many are in both clubs?
      steps: |
        Adding the clubs gives $<a>+<b>=<a+b>$, which counts those in both clubs twice.
        The excess over the class is the number counted twice: $<a+b>-<total>=<both>$.
      answer: <both> student[s]
