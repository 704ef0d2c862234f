gradeBand: P1
zh:
  name: 20以内的加减法
  idea: 进位加法先凑成十再加剩下的；退位减法把十几分成十和几，先从十里减。
  example: $8+5$：把5分成2和3，$8+2=10$，$10+3=13$。
  slip: 凑十时已经拿走了2，后面只能加剩下的3，不能再加5。
  keywords: 凑十，破十，20以内，进位加法，退位减法，想加算减
en:
  name: Adding and subtracting within 20
  idea: To add, make a ten first and then add what is left. To subtract, split the teen number and take away from its ten.
  example: For $8+5$, split 5 into 2 and 3. Then $8+2=10$ and $10+3=13$.
  slip: Once 2 has gone to make the ten, add only the 3 that is left, not all 5.
  keywords: make ten, number bond, within 20, count on, count back

families:
  - id: make-ten
    variants:
      birds:
        where: { zh: 树上, en: in a tree }
        animals: { zh: 小鸟, en: birds }
        arrive: { zh: 飞来, en: fly in }
      ducks:
        where: { zh: 池塘里, en: on a pond }
        animals: { zh: 鸭子, en: ducks }
        arrive: { zh: 游来, en: swim over }
    given:
      a: integer 2..9
      b: integer 2..9
    let:
      big: max(a, b)
      small: min(a, b)
      gap: 10 - big
      rest: small - gap
      total: 10 + rest
    require:
      - rest > 0
    check:
      - total - b == a
    bank:
      a: 2..9
      b: 2..9
    zh:
      stem: <where>有<a>只<animals>，又<arrive><b>只。现在一共有多少只<animals>？
      steps: |
        把原有的和又来的合起来，用加法：$<a>+<b>$。
        <big>和<gap>凑成10，所以把<small>分成<gap>和<rest>。
        先算 $<big>+<gap>=10$，再算 $10+<rest>=<total>$。
      answer: <total>只
    en:
      stem: There are <a> <animals> <where>. Then <b> more <arrive>. How many <animals> are there now?
      steps: |
        The two groups are put together, so add: $<a>+<b>$.
        <big> needs <gap> more to make 10, so split <small> into <gap> and <rest>.
        First $<big>+<gap>=10$, then $10+<rest>=<total>$.
      answer: <total> <animals>

  - id: break-ten
    given:
      total: integer 11..18
      eaten: integer 2..9
    let:
      ones: total - 10
      part: 10 - eaten
      left: part + ones
    require:
      - eaten > ones
    check:
      - left + eaten == total
    bank:
      total: 11..18
      eaten: 2..9
    zh:
      stem: 盘子里有<total>个草莓，吃了<eaten>个，还剩多少个？
      steps: |
        从总数里去掉吃了的，用减法：$<total>-<eaten>$。
        个位上的<ones>不够减<eaten>，把<total>分成10和<ones>。
        先算 $10-<eaten>=<part>$，再算 $<part>+<ones>=<left>$。
      answer: <left>个
    en:
      stem: There are <total> strawberries on a plate. Mia eats <eaten> of them. How many are left?
      steps: |
        Some are taken away, so subtract: $<total>-<eaten>$.
        We cannot take <eaten> from <ones>, so split <total> into 10 and <ones>.
        First $10-<eaten>=<part>$, then $<part>+<ones>=<left>$.
      answer: <left> strawberries
