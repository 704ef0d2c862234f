gradeBand: P1-P6
zh:
  name: be动词与there be句型
  idea: I用am，单数的he、she、it用is，you和复数用are。表示某地有某物，用There is或There are。
  example: I am seven. There are two cats in the room.
  slip: “某地有”用there be，“某人有”用have，不能说there have。
  keywords: be动词，存在句，就近原则，某地有某物
en:
  name: '"Be" and "there is"'
  idea: Use "am" with I, "is" with he, she or it, and "are" with you and plurals. "There is" and "there are" say what is in a place.
  example: I am seven. There are two cats in the room.
  slip: Say "there is", never "there has", for what a place contains.
  keywords: verb to be, there is, there are, am is are

questions:
  - id: am-is-are
    zh:
      stem: 用am、is或are填空：I ____ a student. Tom and I ____ good friends.
      steps: |
        主语是I时，be动词用am。
        Tom and I是两个人，是复数，用are。
      answer: am；are
    en:
      stem: 'Fill in "am", "is" or "are": I ____ a student. Tom and I ____ good friends.'
      steps: |
        "I" on its own takes "am".
        "Tom and I" means two people, so it takes "are".
      answer: am; are

  - id: there-is-some-water
    correct: D
    zh:
      stem: 选择填空：There ____ some water in the bottle.
      options:
        - are
        - has
        - have
        - is
      steps: |
        表示某处有某物，用there be，不用have或has。
        water是不可数名词，即使前面有some，be动词也用is。
    en:
      stem: "Choose the correct word: There ____ some water in the bottle."
      options:
        - are
        - has
        - have
        - is
      steps: |
        To say what is somewhere, use "there" with a form of "be".
        "Water" is uncountable, so it takes "is", even after "some".
