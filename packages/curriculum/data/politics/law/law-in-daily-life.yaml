gradeBand: P5-J3
zh:
  name: 生活中的法律与自我保护
  idea: 违法行为分为民事违法、行政违法和刑事违法，其中刑事违法就是犯罪。权益受到侵害时，要保留证据，依法求助。
  example: 买到不合格的商品，可以凭购物凭证与商家协商，或向有关部门投诉。
  slip: 犯罪一定违法，违法不一定是犯罪。
  keywords: 未成年人，违法行为，犯罪，民事，刑罚，消费者权益，隐私，网络诈骗，诉讼，合同
en:
  name: Law in daily life
  idea: Breaking the law can be a civil, administrative or criminal matter. If your rights are harmed, keep the evidence and seek lawful help.
  example: With a receipt, you can ask a shop to replace faulty goods or complain to the authorities.
  slip: Every crime breaks the law, but not every breach of the law is a crime.
  keywords: minors, crime, civil law, consumer rights, privacy, online scam, contract

questions:
  - id: prize-message-code
    correct: D
    zh:
      stem: 陌生人发来消息说你中了奖，要你提供家长手机收到的验证码。正确的做法是什么？
      options:
        - 马上提供，以免错过领奖
        - 先问清奖品再提供
        - 转发给同学一起领奖
        - 不提供，并告诉家长
      steps: |
        验证码可以用来登录账户或转走钱款，正规的领奖不会索要它。
        遇到可疑信息应拒绝并告诉家长，必要时报警。
    en:
      stem: A stranger messages that you have won a prize and asks for a code sent to your parent's phone. What should you do?
      options:
        - Send it at once so as not to miss the prize
        - Ask what the prize is and then send it
        - Forward the message to your classmates
        - Refuse and tell your parent
      steps: |
        Such a code can unlock an account or approve a payment, and no real prize needs it.
        Refuse, and tell an adult who can report the scam.

  - id: mark-of-a-crime
    correct: A
    zh:
      stem: 犯罪区别于一般违法行为的最本质特征是什么？
      options:
        - 具有严重的社会危害性
        - 违反了道德
        - 造成了财产损失
        - 受到了舆论批评
      steps: |
        一般违法行为也有社会危害性，但情节较轻。
        危害严重到触犯刑法、应受刑罚处罚的程度，才是犯罪。
    en:
      stem: What most basically separates a crime from a lesser breach of the law?
      options:
        - It does serious harm to society
        - It is immoral
        - It causes a loss of property
        - It is criticized in public
      steps: |
        Lesser breaches can also be immoral or costly.
        An act is a crime when its harm is serious enough for the criminal law to punish it.
