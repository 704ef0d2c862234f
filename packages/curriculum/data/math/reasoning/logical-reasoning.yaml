gradeBand: P2-P6
zh:
  name: 逻辑推理
  idea: 用列表排除不可能的情况；或者先作一个假设，推出矛盾就说明这个假设不成立。
  example: 甲、乙、丙分获前三名，甲不是第一，乙是第三，那么甲是第二，丙是第一。
  slip: 找到一种符合条件的情况后，还要确认其他情况都不成立。
  keywords: 逻辑推理，推理，真话，假话，说谎，猜对，名次，排除法，体育比赛，只有一人，赛一场，矛盾，四人
en:
  name: Logical reasoning
  idea: Rule out cases in a table, or assume one case and see whether it leads to a contradiction.
  example: Ann, Ben and Cal take the top three places. Ann is not first and Ben is third, so Ann is second and Cal is first.
  slip: After finding a case that fits, make sure that the other cases fail.
  keywords: logical reasoning, reasoning, telling the truth, lying, liar, statements, who is, must be true, contradiction

questions:
  - id: who-broke-the-window
    zh:
      stem: 甲、乙、丙中有一人打破了玻璃。甲说：“是乙。”乙说：“不是我。”丙说：“不是我。”三人中只有一人说真话。是谁打破的？
      steps: |
        甲和乙的话正好相反，必定一真一假，唯一的真话就在他们两人之中。
        所以丙说的是假话，玻璃是丙打破的。此时只有乙说真话，符合条件。
      answer: 丙
    en:
      stem: One of Ann, Ben and Cal broke a window. Ann says, "Ben did it." Ben says, "I did not." Cal says, "I did not." Only one of them is telling the truth. Who broke the window?
      steps: |
        Ann and Ben contradict each other, so the one true statement is one of theirs.
        Cal's statement is therefore false, and he broke it. Then only Ben tells the truth, as required.
      answer: Cal
