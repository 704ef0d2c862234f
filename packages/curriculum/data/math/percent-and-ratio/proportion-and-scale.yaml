gradeBand: P6
zh:
  name: 比例与比例尺
  idea: 比值一定的两个量成正比例，乘积一定的两个量成反比例。比例尺＝图上距离∶实际距离。
  example: 比例尺是 $1:200000$，图上3厘米表示600000厘米，也就是6千米。
  slip: 比例尺前后项的单位相同，算出的厘米数要除以100000才是千米数。
  keywords: 比例尺，正比例，反比例关系，成反比例，解比例，内项，外项，图上距离，实际距离
en:
  name: Proportion and scale
  idea: Amounts in direct proportion keep the same ratio; amounts in inverse proportion keep the same product. A scale is map distance to real distance.
  example: At a scale of $1:200000$, 3 cm stands for 600,000 cm, which is 6 km.
  slip: Both sides of a scale use the same unit, so convert only after multiplying.
  keywords: proportion, proportions, proportional, inversely, scale, map, scale drawing, actual distance

families:
  - id: map-distance
    given:
      scale: integer 1000..100000000
      length: decimal 0.1..100
    let:
      real: length * scale / 100000
    check:
      - length / (real * 1000 * 100) == 1 / scale
    bank:
      scale: [50000, 200000, 500000, 2000000, 3000000, 5000000]
      length: 2..12 by 0.5
    zh:
      stem: 在比例尺是 $1:<scale>$ 的地图上，量得两地的距离是<length>厘米。两地的实际距离是多少千米？
      steps: |
        图上1厘米表示实际<scale>厘米，所以实际距离是 $<length>\times<scale>=<length*scale>$（厘米）。
        1千米＝100000厘米，化成千米：$<length*scale>\div100000=<real>$（千米）。
      answer: <real>千米
    en:
      stem: On a map with a scale of $1:<scale>$, two towns are <length> cm apart. What is the actual distance in kilometers?
      steps: |
        Each centimeter stands for <scale> cm, so the distance is $<length>\times<scale>=<length*scale>$ cm.
        A kilometer is 100000 cm, so divide: $<length*scale>\div100000=<real>$.
      answer: <real> km

  - id: height-from-shadow
    given:
      pole: decimal 0.2..10
      short: decimal 0.2..10
      long: decimal 0.5..100
    let:
      height: pole * long / short
    require:
      - height <= 120
    check:
      - height / long == pole / short
    bank:
      pole: [1.5, 2, 2.5, 3]
      short: [0.8, 1.2, 1.6, 2.4]
      k: 2..7
      long: short * k
    zh:
      stem: 一根<pole>米高的竹竿直立在地上，影长<short>米。同一时刻，旁边一棵树的影长是<long>米。这棵树高多少米？
      steps: |
        同一时刻、同一地点，物体的高度和影长成正比例。设树高 $x$ 米，则 $x:<long>=<pole>:<short>$。
        两外项之积等于两内项之积：$<short|lead x>=<pole>\times<long>$。
        解得 $x=<height>$。
      answer: <height>米
    en:
      stem: An upright pole <pole> m tall casts a shadow <short> m long. At the same time, a nearby tree casts a shadow <long> m long. How tall is the tree?
      steps: |
        At one time and place, height is proportional to shadow. If the tree is $x$ m tall, $x:<long>=<pole>:<short>$.
        Cross-multiply: $<short|lead x>=<pole>\times<long>$.
        So $x=<height>$.
      answer: <height> m
