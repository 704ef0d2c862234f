gradeBand: P4-J1
zh:
  name: 一般现在时与现在进行时
  idea: 经常发生的事用一般现在时，主语是第三人称单数时动词加-s或-es；此刻正在发生的事用am/is/are加动词-ing形式。
  example: She walks to school every day, but now she is riding a bike.
  slip: 用了does或doesn't以后，动词要恢复原形。
  keywords: 一般现在时，现在进行时，第三人称单数，主谓一致，be动词
en:
  name: The simple present and present continuous
  idea: Use the simple present for habits, adding -s after he, she or it. Use am, is or are with -ing for what is happening now.
  example: She walks to school every day, but now she is riding a bike.
  slip: After "does" or "doesn't", the main verb loses its -s.
  keywords: simple present, present continuous, third person, subject-verb agreement

questions:
  - id: third-person-watch
    zh:
      stem: 用括号中动词的一般现在时填空：My father ____ (watch) the news every evening.
      steps: |
        主语my father是第三人称单数，动词要变形。
        watch以ch结尾，加-es。
      answer: watches
    en:
      stem: "Put the verb in the simple present: My father ____ (watch) the news every evening."
      steps: |
        "My father" is third person singular, so the verb needs an ending.
        Verbs that end in -ch add -es.
      answer: watches

  - id: listen-is-singing
    correct: D
    zh:
      stem: 选择填空：Listen! Someone ____ in the next room.
      options:
        - sing
        - are singing
        - sang
        - is singing
      steps: |
        Listen! 提示动作此刻正在发生，用现在进行时。
        someone作主语时看作单数，be动词用is。
    en:
      stem: "Choose the correct form: Listen! Someone ____ in the next room."
      options:
        - sing
        - are singing
        - sang
        - is singing
      steps: |
        "Listen!" shows that it is happening now, so use the present continuous.
        "Someone" takes a singular verb.
