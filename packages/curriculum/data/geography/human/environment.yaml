gradeBand: J2-S3
zh:
  name: 自然环境与可持续发展
  idea: 气候、水、土壤和植被相互影响，一个要素改变会牵动其他要素。开发资源不能超过环境的承受能力。
  example: 在陡坡上退耕还林，植被能拦蓄雨水、固定土壤，减少水土流失。
  slip: 可再生资源如果利用过度，同样会枯竭。
  keywords: 水土流失，荒漠化，可持续发展，植被，生态，全球变暖，自然资源，湿地，土壤，自然带，旅游
en:
  name: Environment and sustainability
  idea: Climate, water, soil and plants affect one another, so changing one changes the rest. Sustainable use stays within what nature can replace.
  example: Replanting steep slopes slows the runoff and holds the soil.
  slip: A renewable resource can still run out if it is used faster than it recovers.
  keywords: soil erosion, desertification, sustainable, vegetation, global warming, renewable resource, wetland

questions:
  - id: nonrenewable-resource
    correct: D
    zh:
      stem: 下列自然资源中，属于非可再生资源的是哪一种？
      options:
        - 森林
        - 太阳能
        - 水能
        - 煤炭
      steps: |
        煤炭的形成需要千百万年，用掉一些就少一些。
        其余三种能在较短时间内更新、再生或循环使用。
    en:
      stem: Which of these is a nonrenewable resource?
      options:
        - Forests
        - Sunlight
        - Water power
        - Coal
      steps: |
        Coal takes millions of years to form, so what is burned is not replaced.
        The other three regrow or are renewed continually.

  - id: loess-erosion-remedy
    correct: D
    zh:
      stem: 治理黄土高原的水土流失，下列哪项措施是合理的？
      options:
        - 开垦陡坡，扩大耕地
        - 增加放牧的牲畜数量
        - 顺着山坡的方向耕作
        - 陡坡退耕，植树种草
      steps: |
        黄土疏松，夏季多暴雨，缺少植被时极易被冲走。
        林草能减缓水流、固定土壤，其余做法都会加重侵蚀。
    en:
      stem: Which measure reduces soil erosion on the Loess Plateau?
      options:
        - Plowing more steep slopes
        - Grazing more animals
        - Plowing straight down the hillsides
        - Planting trees and grass on steep slopes
      steps: |
        The loose soil washes away easily in summer storms when it is bare.
        Plants slow the water and bind the soil; the other choices make erosion worse.
