gradeBand: P3-P4
zh:
  name: 长方形和正方形的周长
  idea: 封闭图形一周的长度是周长。长方形的周长＝（长＋宽）×2，正方形的周长＝边长×4。
  example: 长8米、宽5米的长方形，周长是 $(8+5)\times2=26$（米）。
  slip: 长加宽只是周长的一半；一面靠墙时，靠墙的那条边不用围。
  keywords: 周长，篱笆，围一圈，跑一圈，围成，巧求周长
en:
  name: Perimeter
  idea: The perimeter is the distance around a shape. For a rectangle it is twice the sum of the length and the width.
  example: A rectangle 8 m by 5 m has a perimeter of $(8+5)\times2=26$ m.
  slip: Length plus width is only halfway around.
  keywords: perimeter, fence, fencing, distance around, border, laps

families:
  - id: laps-of-playground
    given:
      length: decimal 1..1000
      width: decimal 1..1000
      laps: integer 2..50
    let:
      perimeter: (length + width) * 2
      total: perimeter * laps
    require:
      - length >= width
    check:
      - total / laps == length + width + length + width
    bank:
      length: 60..120 by 5
      width: 30..55 by 5
      laps: 2..5
    zh:
      stem: 一个长方形操场长<length>米，宽<width>米。小强沿着操场的边跑了<laps>圈，一共跑了多少米？
      steps: |
        跑一圈的长度就是长方形的周长：$(<length>+<width>)\times2=<perimeter>$（米）。
        跑了<laps>圈：$<perimeter>\times<laps>=<total>$（米）。
      answer: <total>米
    en:
      stem: A rectangular playground is <length> m long and <width> m wide. Sam runs <laps> laps around its edge. How far does he run?
      steps: |
        One lap is the perimeter of the rectangle: $(<length>+<width>)\times2=<perimeter>$ m.
        He runs <laps> laps: $<perimeter>\times<laps>=<total>$.
      answer: <total> m
