gradeBand: P1-P2
zh:
  name: 排队问题
  idea: “第几”包括自己，“前面有几人”不包括自己。画一画，看自己被数了几次。
  example: 小明从前数排第4，从后数排第6，这一队有 $4+6-1=9$（人）。
  slip: 从两头数“第几”时自己被数了两次，要减去1。
  keywords: 排队问题，排队，从前往后数，从后往前数，从左往右数，排第，前面有，后面有
en:
  name: Positions in a line
  idea: A position such as "4th" includes the person; "4 people in front" does not. Draw the line to see how often the person is counted.
  example: Max is 4th from the front and 6th from the back, so the line has $4+6-1=9$ people.
  slip: Counting positions from both ends counts the same person twice, so subtract 1.
  keywords: queuing, queue, in a line, from the front, from the back, in front of, behind

families:
  - id: position-from-both-ends
    given:
      front: integer 1..200
      back: integer 1..200
    let:
      total: front + back - 1
    require:
      - total > 1
    check:
      - (front - 1) + (back - 1) == total - 1
    bank:
      front: 3..12
      back: 3..12
    zh:
      stem: 同学们排成一队，从前往后数，小明排第<front>；从后往前数，小明排第<back>。这一队一共有多少人？
      steps: |
        从前数到小明有<front>人，从后数到小明有<back>人，小明被数了两次。
        所以相加后要减去1：$<front>+<back>-1=<total>$（人）。
      answer: <total>人
    en:
      stem: Some children stand in a line. Max is number <front> from the front and number <back> from the back. How many children are in the line?
      steps: |
        Both counts include Max, so adding them counts him twice.
        Add, then take 1 away: $<front>+<back>-1=<total>$.
      answer: <total> children
