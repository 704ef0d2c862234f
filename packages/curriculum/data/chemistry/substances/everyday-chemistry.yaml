gradeBand: J3-S3
zh:
  name: 化学与生活
  idea: 物质的性质决定它的用途。解释生活现象时，先找出主要成分，再想它发生了什么反应。
  example: 水垢的主要成分之一是碳酸钙，能与醋酸反应，所以食醋可以除水垢。
  slip: 含氯消毒液不能与洁厕灵混用，否则会放出有毒的氯气。
  keywords: 化学与生活，生活密切相关，生产生活，环境保护，合成材料，食品，污染，硬水，消毒，传统文化
en:
  name: Chemistry in daily life
  idea: A substance's uses follow from its properties. To explain an everyday effect, identify the main ingredient and its reaction.
  example: Limescale is mostly calcium carbonate, which reacts with the acid in vinegar.
  slip: "Never mix bleach with an acidic cleaner: it releases poisonous chlorine."
  keywords: everyday chemistry, household, hard water, plastics, pollution, disinfectant

questions:
  - id: iron-powder-in-food-packs
    correct: C
    zh:
      stem: 月饼包装里常放一小包铁粉，它的主要作用是什么？
      options:
        - 给食品补充铁元素
        - 吸收二氧化碳
        - 吸收氧气，防止食品变质
        - 增加食品的香味
      steps: |
        铁生锈时会消耗包装内的氧气和水蒸气。
        缺少氧气，油脂不易被氧化，霉菌也难以生长。
    en:
      stem: Some food packs contain a sealed sachet of iron powder. What is it for?
      options:
        - To add iron to the food
        - To absorb carbon dioxide
        - To absorb oxygen and keep the food fresh
        - To improve the smell
      steps: |
        As iron rusts, it uses up the oxygen in the pack.
        Without oxygen, fats do not go rancid and mold cannot grow.
