gradeBand: P2-P5
zh:
  name: 两步及多步应用题
  idea: 从问题出发，想清楚需要哪两个条件；缺哪个就先求哪个，每一步都写明求出的是什么。
  example: 一本书100页，每天看12页，看了5天，还剩 $100-12\times5=40$（页）。
  slip: 算出中间结果不等于做完，最后要回头看题目问的是什么。
  keywords: 两步计算，多步，分步计算，已经看了，剩下的每天，还要几天，先求，再求
en:
  name: Multi-step word problems
  idea: Start from the question and ask what you need to answer it. Find each missing amount in turn, and say what it stands for.
  example: After reading 12 pages a day for 5 days, a 100-page book has $100-12\times5=40$ pages to go.
  slip: A middle result is not the answer. Reread the question before you stop.
  keywords: in total, total number, remaining, the rest, first day, second day, pages, combined, how many are left

families:
  - id: pages-remaining
    gradeBand: P3
    given:
      pages: integer 10..3000
      daily: integer 2..200
      days: integer 2..100
    let:
      read: daily * days
      left: pages - read
    require:
      - left > 0
    check:
      - (pages - left) / days == daily
    bank:
      pages: 120..320 by 4
      daily: 8..25
      days: 3..9
    zh:
      stem: 一本故事书有<pages>页，小明每天看<daily>页，已经看了<days>天。还剩多少页没有看？
      steps: |
        先求已经看了多少页：$<daily>\times<days>=<read>$（页）。
        再从总页数里去掉看过的：$<pages>-<read>=<left>$（页）。
      answer: <left>页
    en:
      stem: A storybook has <pages> pages. Max has read <daily> pages a day for <days> days. How many pages does he still have to read?
      steps: |
        First find the pages he has read: $<daily>\times<days>=<read>$.
        Take them away from the whole book: $<pages>-<read>=<left>$.
      answer: <left> page[s]
