gradeBand: P3-S3
zh:
  name: 情景交际
  idea: 先判断对方是在感谢、道歉、邀请还是请求，再按英语的习惯礼貌地回应。
  example: 回应Thank you可以说You're welcome；回应Sorry可以说That's all right。
  slip: 受到称赞时说Thank you，不要按汉语习惯说No, no。
  keywords: 情景交际，交际用语，日常用语，补全对话，考查交际
en:
  name: Everyday conversation
  idea: Decide whether the speaker is thanking, apologizing, inviting or asking, and give the usual polite reply.
  example: '"Thank you" is answered with "You''re welcome", and "Sorry" with "That''s all right".'
  slip: To agree to "Would you mind …?", say "Not at all", not "Yes".
  keywords: dialogue, polite reply, greeting, invitation, apology

questions:
  - id: reply-to-would-you-mind
    correct: B
    zh:
      stem: 选择恰当的答语：“Would you mind opening the window?” “____ It is hot in here.”
      options:
        - You're welcome.
        - Not at all.
        - Yes, please.
        - Never mind.
      steps: |
        Would you mind …? 问的是“你介意吗”，由“这里很热”可知回答的人愿意开窗。
        表示不介意用Not at all；Never mind用来回应道歉。
    en:
      stem: 'Choose the best reply: "Would you mind opening the window?" "____ It is hot in here."'
      options:
        - You're welcome.
        - Not at all.
        - Yes, please.
        - Never mind.
      steps: |
        The second speaker is hot too, and so is willing to open it.
        "Not at all" means "I do not mind".

  - id: reply-to-bad-news
    correct: D
    zh:
      stem: 选择恰当的答语：“My grandmother is ill in hospital.” “____”
      options:
        - That's all right.
        - Congratulations!
        - It's my pleasure.
        - I'm sorry to hear that.
      steps: |
        听到别人的坏消息，应当表示同情。
        这里的sorry表示难过，不是道歉。
    en:
      stem: 'Choose the best reply: "My grandmother is ill in hospital." "____"'
      options:
        - That's all right.
        - Congratulations!
        - It's my pleasure.
        - I'm sorry to hear that.
      steps: |
        Bad news calls for sympathy.
        "Sorry" here expresses sadness, not an apology.
