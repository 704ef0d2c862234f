gradeBand: S2
zh:
  name: 唯物论与认识论
  idea: 物质决定意识，意识又有能动作用，所以既要尊重客观规律，又要发挥主观能动性。实践是认识的来源，也是检验真理的唯一标准。
  example: “拔苗助长”违背了作物生长的规律，愿望再好也会失败。
  slip: 规律可以被认识和利用，但不能被创造或消灭。
  keywords: 物质决定意识，意识，客观规律，主观能动性，实践，认识，真理，一切从实际出发，唯物主义，唯心主义，认识论
en:
  name: Materialism and knowledge
  idea: Materialism holds that the world exists independently of our ideas, and that knowledge comes from practice and is tested by it.
  example: The farmer who pulled up his seedlings to help them grow ignored how plants really develop.
  slip: People can discover and use natural laws but cannot create or abolish them.
  keywords: materialism, idealism, practice, objective law, theory of knowledge, truth

questions:
  - id: pulling-up-seedlings
    correct: B
    zh:
      stem: “拔苗助长”的故事主要说明了什么哲理？
      options:
        - 人在规律面前无能为力
        - 发挥主观能动性必须尊重客观规律
        - 规律可以被人改变
        - 量变必然引起质变
      steps: |
        农夫有良好的愿望，也付出了努力，却违背了禾苗生长的规律。
        人可以利用规律，如合理施肥，但不能违背规律。
    en:
      stem: A farmer pulls his seedlings upward to make them grow, and they die. What does the story teach?
      options:
        - People can do nothing about nature
        - Effort must respect objective laws
        - People can change natural laws
        - Small changes always add up to a large one
      steps: |
        He meant well and worked hard, but he acted against the way plants grow.
        He could have helped by using those laws, for example by watering and feeding.

  - id: knowledge-from-practice
    zh:
      stem: “纸上得来终觉浅，绝知此事要躬行”强调了什么认识论道理？
      steps: |
        “纸上得来”指从书本获得的间接经验，“躬行”指亲身实践。
        诗句并不否定读书，而是说认识要在实践中得到深化和检验。
      answer: 实践是认识的基础
    en:
      stem: The poet Lu You wrote that what is learned from paper stays shallow until you do it yourself. What view of knowledge is this?
      steps: |
        Books pass on other people's experience, which is useful but secondhand.
        Understanding is deepened and tested by acting on it.
      answer: Practice is the basis of knowledge
