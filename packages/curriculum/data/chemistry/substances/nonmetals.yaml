gradeBand: S1
zh:
  name: 常见非金属及其化合物
  idea: 从化合价看性质：元素处于最高价时只能被还原，处于最低价时只能被氧化，处于中间价时两者都可以。
  example: 二氧化硫中的硫是＋4价，既能被氯水氧化，也能被硫化氢还原。
  slip: 干燥的氯气没有漂白性，起漂白作用的是它与水生成的次氯酸。
  keywords: 氯气，二氧化硫，氨气，浓硫酸，硝酸，次氯酸，二氧化硅，漂白，氮氧化物
en:
  name: Nonmetals and their compounds
  idea: An element in its highest oxidation state can only be reduced, in its lowest only oxidized, and in between either.
  example: Sulfur is +4 in sulfur dioxide, so chlorine water oxidizes it and hydrogen sulfide reduces it.
  slip: Dry chlorine does not bleach; the bleach is the hypochlorous acid that it forms with water.
  keywords: chlorine, sulfur dioxide, ammonia, nitric acid, bleaching, silicon dioxide

questions:
  - id: gas-that-turns-litmus-blue
    correct: A
    zh:
      stem: 下列气体中，能使湿润的红色石蕊试纸变蓝的是哪一种？
      options:
        - 氨气
        - 氯气
        - 二氧化硫
        - 氯化氢
      steps: |
        红色石蕊试纸遇碱性溶液变蓝。
        氨气溶于水生成一水合氨，电离出氢氧根离子；其余三种气体的水溶液都显酸性。
    en:
      stem: Which gas turns damp red litmus paper blue?
      options:
        - Ammonia
        - Chlorine
        - Sulfur dioxide
        - Hydrogen chloride
      steps: |
        Red litmus turns blue in an alkaline solution.
        Ammonia dissolves to give hydroxide ions; the other three form acidic solutions.
