gradeBand: J1-S3
zh:
  name: 情态动词与虚拟语气
  idea: 情态动词后接动词原形，表示能力、许可、义务或推测。假设与现在的事实相反时，从句用过去式，主句用would加动词原形。
  example: If I had wings, I would fly.
  slip: mustn't表示“禁止”，“不必”要说needn't或don't have to。
  keywords: 情态动词，虚拟语气，表示推测，与事实相反，考查情态动词
en:
  name: Modal verbs and unreal conditions
  idea: A modal takes the bare verb and shows ability, permission, duty or likelihood. For an unreal present, use a past form after "if" and "would" in the main clause.
  example: If I had wings, I would fly.
  slip: '"Mustn''t" forbids; "don''t have to" only says that there is no need.'
  keywords: modal verb, subjunctive, second conditional, obligation, deduction

questions:
  - id: negative-deduction
    correct: C
    zh:
      stem: 选择填空：That ____ be Mary. She is in London this week, and I have just phoned her there.
      options:
        - must
        - needn't
        - can't
        - should
      steps: |
        玛丽人在伦敦，眼前的人不可能是她。
        有把握的否定推测用can't；must表示肯定的推测。
    en:
      stem: "Choose the correct word: That ____ be Mary. She is in London this week, and I have just phoned her there."
      options:
        - must
        - needn't
        - can't
        - should
      steps: |
        Mary is elsewhere, so the speaker is sure that this is someone else.
        "Can't" expresses certainty that something is not so.

  - id: if-i-were-you
    correct: A
    zh:
      stem: 选择填空：If I ____ you, I would ask the teacher for help.
      options:
        - were
        - am
        - will be
        - have been
      steps: |
        “我是你”与事实相反，主句又用了would，是虚拟语气。
        与现在事实相反的条件句中，be动词用were。
    en:
      stem: "Choose the correct form: If I ____ you, I would ask the teacher for help."
      options:
        - were
        - am
        - will be
        - have been
      steps: |
        I cannot really be you, and the main clause has "would", so the condition is unreal.
        An unreal present condition uses "were".
