gradeBand: P4-P6
zh:
  name: 相遇问题
  idea: 两人同时相向而行，每个单位时间靠近的路程是速度和。总路程＝速度和×相遇时间。
  example: 两地相距300千米，两车每小时分别行60千米和40千米，$300\div(60+40)=3$（小时）后相遇。
  slip: 一方先出发时，要先减去他单独走的路程，剩下的才是两人共同走的。
  keywords: 相遇，相向而行，相对开出，速度和，同时出发，两地相距，多次相遇，直线型行程
en:
  name: Meeting problems
  idea: When two travelers head toward each other, the gap closes at the sum of their speeds.
  example: Cars 300 km apart drive at 60 km/h and 40 km/h. They meet after $300\div(60+40)=3$ hours.
  slip: If one starts earlier, first take away the distance that it covers alone.
  keywords: toward each other, towards each other, meet, opposite directions, combined speed, encounter

families:
  - id: meeting-time
    given:
      distance: decimal 1..5000
      first: decimal 10..150
      second: decimal 10..150
    let:
      closing: first + second
      time: distance / closing
    check:
      - first * time + second * time == distance
    bank:
      first: 45..95 by 5
      second: 40..90 by 2
      time: 2..6
      distance: (first + second) * time
    bankFilter:
      - first != second
    zh:
      stem: 甲、乙两地相距<distance>千米。一辆客车和一辆货车同时从两地相对开出，客车每小时行<first>千米，货车每小时行<second>千米。经过几小时两车相遇？
      steps: |
        两车相向而行，每小时靠近 $<first>+<second>=<closing>$（千米）。
        相遇时两车合起来正好行完全程，相遇时间＝总路程÷速度和：$<distance>\div<closing>=<time>$（小时）。
      answer: <time>小时
    en:
      stem: Two towns are <distance> km apart. A bus and a truck leave them at the same time and drive toward each other. The bus travels at <first> km/h and the truck at <second> km/h. After how many hours do they meet?
      steps: |
        They drive toward each other, so each hour the gap shrinks by $<first>+<second>=<closing>$ km.
        They meet when the whole gap is gone: $<distance>\div<closing>=<time>$.
      answer: <time> hour[s]
