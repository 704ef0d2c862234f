gradeBand: J2-S1
zh:
  name: 政府与公民的政治参与
  idea: 政府要依法行政、为人民服务并接受监督。公民可以通过选举、听证、提出建议和基层自治参与公共事务。
  example: 调整水价前召开听证会，是公民参与民主决策的一种方式。
  slip: 村委会和居委会是基层群众性自治组织，不是国家机关。
  keywords: 政府职能，依法行政，民主监督，民主决策，政治参与，听证会，村民委员会，居委会，基层群众自治，服务型政府，政务公开
en:
  name: Government and participation
  idea: A government must act within the law and accept oversight. Citizens take part through voting, hearings, suggestions and local self-government.
  example: A public hearing before water prices change lets residents influence the decision.
  slip: China's village and neighborhood committees are self-governing bodies, not levels of government.
  keywords: public hearing, local government, participation, accountability, village committee, public services

questions:
  - id: nature-of-village-committee
    correct: A
    zh:
      stem: 在我国，村民委员会的性质是什么？
      options:
        - 基层群众性自治组织
        - 基层行政机关
        - 地方国家权力机关
        - 基层审判机关
      steps: |
        村民委员会由村民选举产生，实行自我管理、自我教育、自我服务。
        我国最基层的行政机关是乡镇人民政府，村委会不属于国家机关。
    en:
      stem: Under Chinese law, what kind of body is a village committee?
      options:
        - A self-governing organization of residents
        - The lowest administrative organ
        - A local legislature
        - A local court
      steps: |
        Villagers elect it to manage the village's own affairs.
        The lowest level of government is the township, so the committee is not a state organ.

  - id: why-publish-budgets
    zh:
      stem: 政府为什么要向社会公开财政预算和办事程序？
      steps: |
        政府的权力来自人民，花的是公共资金，公民有权知道它怎样使用。
        信息公开了，公众才能发现问题、提出意见，防止权力被滥用。
      answer: 为了保障公民的知情权和监督权，促进依法行政
    en:
      stem: Why should a government publish its budgets and procedures?
      steps: |
        It spends public money, so people are entitled to know how.
        Only with that information can they spot problems and prevent abuses.
      answer: So that citizens can know what it does and hold it to account
