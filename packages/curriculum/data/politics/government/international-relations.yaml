gradeBand: J3-S2
zh:
  name: 国际关系与国际组织
  idea: 国家利益是影响国际关系的决定性因素：共同利益是合作的基础，利益对立是冲突的根源。主权国家在法律上一律平等。
  example: 气候变化影响所有国家，所以各国通过《巴黎协定》开展合作。
  slip: 联合国是主权国家组成的国际组织，不是“世界政府”。
  keywords: 国际关系，国家利益，联合国，外交政策，主权国家，和平与发展，人类命运共同体，国际组织，安理会，共同利益，外交
en:
  name: International relations
  idea: States cooperate where their interests meet and clash where they differ. In law, all sovereign states are equal.
  example: Climate change affects every country, so they cooperate through the Paris Agreement.
  slip: The United Nations is an organization of states, not a world government.
  keywords: United Nations, sovereignty, national interest, foreign policy, Security Council, diplomacy

questions:
  - id: security-council-member
    correct: B
    zh:
      stem: 下列国家中，哪一个是联合国安理会常任理事国？
      options:
        - 德国
        - 法国
        - 日本
        - 印度
      steps: |
        安理会有五个常任理事国：中国、法国、俄罗斯、英国和美国。
        这一安排形成于1945年，五国都是第二次世界大战的主要战胜国或其继承国。
    en:
      stem: Which of these countries is a permanent member of the UN Security Council?
      options:
        - Germany
        - France
        - Japan
        - India
      steps: |
        The five permanent members are China, France, Russia, the United Kingdom and the United States.
        The seats date from 1945 and went to the main victors of the Second World War.

  - id: basis-of-cooperation
    zh:
      stem: 社会制度不同的国家也能在防治传染病方面开展合作，根本原因是什么？
      steps: |
        传染病不分国界，任何国家都难以独自应对。
        合作对各方都有好处，而国家利益是国际关系的决定性因素。
      answer: 它们在这个问题上有共同利益
    en:
      stem: Why do countries with very different political systems still cooperate against epidemics?
      steps: |
        Diseases cross borders, and no country can stop them alone.
        States act on their interests, and here cooperation benefits each of them.
      answer: They have a common interest
