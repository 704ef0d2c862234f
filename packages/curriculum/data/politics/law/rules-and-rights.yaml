gradeBand: P5-J2
zh:
  name: 宪法与公民的权利、义务
  idea: 宪法是国家的根本法，具有最高的法律效力。公民既享有权利，也要履行义务，行使权利不能损害他人的合法权益。
  example: 受教育既是公民的基本权利，也是基本义务。
  slip: 言论自由不等于想说什么就说什么，造谣、诽谤要承担法律责任。
  keywords: 宪法，根本法，基本权利，基本义务，受教育，权利和义务，依法治国
en:
  name: The constitution, rights and duties
  idea: A constitution is a country's highest law. Citizens have both rights and duties, and one person's rights stop where they would harm another's.
  example: In China, education is both a right and a duty.
  slip: Freedom of speech does not cover spreading lies that damage someone.
  keywords: constitution, rights and duties, rule of law, citizen, freedom of speech

questions:
  - id: highest-legal-authority
    correct: B
    zh:
      stem: 在我国的法律体系中，具有最高法律效力的是哪一部？
      options:
        - 民法典
        - 宪法
        - 刑法
        - 教育法
      steps: |
        宪法规定国家生活中最根本的问题，是制定其他法律的依据。
        任何法律都不得同宪法相抵触。
    en:
      stem: Which law has the highest authority in China's legal system?
      options:
        - The Civil Code
        - The Constitution
        - The Criminal Law
        - The Education Law
      steps: |
        The Constitution settles the most basic matters of the state, and other laws are based on it.
        No other law may conflict with it.

  - id: loud-music-at-night
    zh:
      stem: 小刚深夜在家大声放音乐，还说“在自己家里是我的自由”。他的说法对吗？为什么？
      steps: |
        公民有安排自己生活的自由，但邻居也有休息和生活安宁的权利。
        行使自由和权利时，不得损害其他公民合法的自由和权利。
      answer: 不对，行使权利不能损害他人的合法权利
    en:
      stem: Leo plays loud music late at night and says, "In my own home, I am free to." Is he right, and why?
      steps: |
        He may run his own life, but his neighbors also have a right to rest.
        A freedom may not be used in a way that violates the lawful rights of others.
      answer: No, because his freedom is limited by his neighbors' rights
