gradeBand: P4-P6
zh:
  name: 统筹、策略与最值
  idea: 安排事情时，把能同时做的同时做；对策问题从最后一步倒推；求最值时既要说明不能更好，也要给出做法。
  example: 烧水8分钟，洗杯子2分钟，拿茶叶1分钟。烧水时做另外两件事，共需8分钟。
  slip: 找到一种可行的办法，不等于它就是最好的办法。
  keywords: 操作与策略，统筹，最值问题，必胜，获胜，找次品，烙饼，最少需要，合理安排，最短时间，轮流，空瓶，积最大，天平
en:
  name: Strategy and optimizing
  idea: Do tasks at the same time where you can, and study a game from its last move. For a best value, show both a way to reach it and why nothing beats it.
  example: "Boiling water takes 8 minutes, washing cups 2 and fetching tea 1. Do the last two while the water boils: 8 minutes in all."
  slip: A plan that works is not always the best plan.
  keywords: strategies and operations, extreme values, winning strategy, least amount of time, greatest possible, smallest possible, weighings, fun problems, take turns, winner, at most, largest possible

questions:
  - id: find-the-light-coin
    zh:
      stem: 9枚外观相同的硬币中有1枚较轻。用没有砝码的天平，至少称几次才能保证找出它？
      steps: |
        平均分成3份，称其中两份：哪边轻就在哪边，平衡就在第三份里。
        对剩下的3枚用同样的方法再称1次，就能找出。
        称1次只有3种结果，分不清9种可能，所以至少要2次。
      answer: 2次
    en:
      stem: One of 9 identical-looking coins is lighter than the rest. What is the least number of weighings on a balance that is sure to find it?
      steps: |
        Make three groups of 3 and weigh two of them. The coin is on the lighter side, or in the third group if they balance.
        Weigh two of the 3 remaining coins in the same way.
        One weighing has only 3 outcomes, too few for 9 coins, so 2 is the least.
      answer: 2 weighings
