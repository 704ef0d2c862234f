gradeBand: S1
zh:
  name: 物质的跨膜运输
  idea: 顺浓度梯度的扩散不消耗能量；逆浓度梯度的主动运输需要载体蛋白和能量。水通过渗透作用进出细胞。
  example: 萝卜条放进浓盐水会变软，因为细胞失水。
  slip: 需要载体的不一定是主动运输，协助扩散也需要转运蛋白。
  keywords: 主动运输，自由扩散，协助扩散，渗透，质壁分离，跨膜运输，载体蛋白，胞吐，吸水
en:
  name: Transport across membranes
  idea: Diffusion runs down a concentration gradient and needs no energy. Active transport runs against it, using carrier proteins and energy.
  example: A strip of radish goes limp in strong brine because water leaves its cells by osmosis.
  slip: Using a carrier does not make transport active; facilitated diffusion uses one too.
  keywords: osmosis, diffusion, active transport, plasmolysis, carrier protein

questions:
  - id: red-cells-in-pure-water
    zh:
      stem: 把人的红细胞放入蒸馏水中，会出现什么现象？为什么？
      steps: |
        细胞内液体的浓度比蒸馏水高，水通过渗透作用进入细胞。
        红细胞没有细胞壁的限制，会不断膨胀。
      answer: 红细胞吸水膨胀，甚至涨破
    en:
      stem: What happens to human red blood cells placed in distilled water, and why?
      steps: |
        Their contents are more concentrated than the water, so water enters by osmosis.
        They have no cell wall to resist the swelling.
      answer: They take in water, swell and may burst

  - id: roots-need-oxygen-for-ions
    correct: A
    zh:
      stem: 土壤板结缺氧时，根吸收无机盐离子明显减少。这说明根吸收这些离子的主要方式是什么？
      options:
        - 主动运输
        - 自由扩散
        - 协助扩散
        - 渗透作用
      steps: |
        缺氧使有氧呼吸减弱，细胞得到的能量减少。
        四种方式中只有主动运输消耗能量，所以会受到影响。
    en:
      stem: Roots take up far fewer mineral ions when the soil lacks oxygen. How must they mainly absorb these ions?
      options:
        - By active transport
        - By simple diffusion
        - By facilitated diffusion
        - By osmosis
      steps: |
        Less oxygen means less respiration and so less energy.
        Of the four processes, only active transport needs energy.
