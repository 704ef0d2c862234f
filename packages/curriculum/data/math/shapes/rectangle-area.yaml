gradeBand: P3-P4
zh:
  name: 长方形和正方形的面积
  idea: 面积是图形里包含的面积单位的个数。长方形的面积＝长×宽，正方形的面积＝边长×边长。
  example: 长8米、宽5米的菜地，面积是 $8\times5=40$（平方米）。
  slip: 面积用平方米等面积单位，周长用米等长度单位，两者不能混用，也不能比大小。
  keywords: 长方形的面积，正方形的面积，面积，平方米，平方厘米，铺地砖，长方形
en:
  name: Area of rectangles and squares
  idea: Area counts the unit squares that cover a shape. For a rectangle it is length times width; for a square, side times side.
  example: A plot 8 m long and 5 m wide has an area of $8\times5=40$ square meters.
  slip: Area is measured in square units. Adding the sides gives the perimeter, which is a length.
  keywords: area of a rectangle, area of the square, area, square feet, square meters, square inches, tiles, carpet

families:
  - id: rectangle-area
    given:
      length: decimal 0.1..10000
      width: decimal 0.1..10000
    let:
      area: length * width
    require:
      - length >= width
    check:
      - area / width == length
    bank:
      length: 8..45
      width: 4..25
    bankFilter:
      - length > width
    zh:
      stem: 一块长方形菜地，长<length>米，宽<width>米。这块菜地的面积是多少平方米？
      steps: |
        求菜地有多大，就是求长方形的面积，长方形的面积＝长×宽。
        代入长和宽：$<length>\times<width>=<area>$（平方米）。
      answer: <area>平方米
    en:
      stem: A rectangular vegetable garden is <length> m long and <width> m wide. What is its area in square meters?
      steps: |
        The area of a rectangle is its length times its width.
        Put in the two sides: $<length>\times<width>=<area>$.
      answer: <area> square meter[s]
