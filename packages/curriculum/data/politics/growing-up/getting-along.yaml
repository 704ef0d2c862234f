gradeBand: P3-J2
zh:
  name: 诚信、责任与人际交往
  idea: 与人相处要诚实守信、尊重他人，对自己的行为负责。发生矛盾时先平复情绪，再站在对方的角度想一想。
  example: 弄坏了同学的书，主动承认并赔偿，就是承担责任。
  slip: 替朋友隐瞒错误不是真正的友谊；遇到欺凌时求助也不是软弱。
  keywords: 诚信，责任，友谊，情绪，尊重他人，换位思考，校园欺凌，挫折
en:
  name: Honesty, responsibility and friendship
  idea: Be honest, respect others and answer for what you do. In a quarrel, calm down first and then try to see the other side.
  example: If you damage a classmate's book, taking responsibility means owning up and replacing it.
  slip: Covering for a friend's wrongdoing is not loyalty, and asking for help against a bully is not weakness.
  keywords: honesty, responsibility, friendship, emotions, respect, bullying

questions:
  - id: friend-asks-to-copy
    correct: D
    zh:
      stem: 好朋友不会做作业，想抄你的。最恰当的做法是什么？
      options:
        - 给他抄，免得伤感情
        - 当众嘲笑他
        - 故意给他错误的答案
        - 不给他抄，但给他讲解思路
      steps: |
        抄作业不诚实，抄完以后他仍然不会。
        讲解思路既守住了原则，又真正帮助了朋友。
    en:
      stem: A good friend is stuck on homework and asks to copy yours. What is the best response?
      options:
        - Let them copy so as not to upset them
        - Make fun of them in class
        - Give them wrong answers on purpose
        - Say no, but explain how to do it
      steps: |
        Copying is dishonest, and your friend would still not understand the work.
        Explaining it is both honest and a real help.

  - id: respond-to-bullying
    zh:
      stem: 有人多次威胁你交出零花钱，还不许你告诉别人。你应该怎么做？
      steps: |
        这是欺凌，不是你的错；一直忍让，对方往往会变本加厉。
        当场先保证自己的安全，不要硬拼，事后尽快求助。
      answer: 先保证安全，再及时告诉家长或老师，必要时报警
    en:
      stem: Someone keeps threatening you for your pocket money and warns you not to tell. What should you do?
      steps: |
        This is bullying and is not your fault. Silence usually lets it get worse.
        Keep yourself safe at the time rather than fighting, and get help soon afterward.
      answer: Stay safe, then tell a parent or teacher, and the police if needed
