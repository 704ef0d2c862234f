gradeBand: P6
zh:
  name: 圆的周长和面积
  idea: 圆的周长 $C=\pi d=2\pi r$，面积 $S=\pi r^2$。小学计算时 $\pi$ 通常取3.14。
  example: 半径5厘米的圆，周长约31.4厘米，面积约 $3.14\times5^2=78.5$（平方厘米）。
  slip: $r^2$ 是 $r\times r$，不是 $r\times2$；已知直径求面积要先除以2。
  keywords: 圆的周长，圆的面积，圆周率，圆环，半圆，圆形，3.14
en:
  name: Circumference and area of a circle
  idea: A circle's circumference is $C=\pi d=2\pi r$ and its area is $A=\pi r^2$, where $\pi$ is about 3.14.
  example: A circle of radius 5 cm is about 31.4 cm around and covers about $3.14\times5^2=78.5$ square centimeters.
  slip: $r^2$ means $r\times r$, not $r\times2$. Halve a diameter before finding the area.
  keywords: circumference, area of a circle, area of the circle, radius, diameter, semicircle, circular

families:
  - id: circle-from-diameter
    given:
      d: decimal 0.1..1000
    let:
      r: d / 2
      around: 3.14 * d
      area: 3.14 * r^2
    check:
      - around / d == 3.14
      - area == around * d / 4
    bank:
      d: 2..40
    zh:
      stem: 一个圆形花坛的直径是<d>米。它的周长和面积各是多少？（π取3.14）
      steps: |
        周长＝圆周率×直径：$3.14\times<d>=<around>$（米）。
        求面积要用半径：$<d>\div2=<r>$（米）。
        面积＝圆周率×半径的平方：$3.14\times<r>^2=<area>$（平方米）。
      answer: 周长<around>米，面积<area>平方米
    en:
      stem: A circular flower bed has a diameter of <d> m. Find its circumference and its area. Use 3.14 for π.
      steps: |
        The circumference is π times the diameter: $3.14\times<d>=<around>$.
        The area needs the radius: $<d>\div2=<r>$.
        The area is π times the radius squared: $3.14\times<r>^2=<area>$.
      answer: "Circumference: <around> m; area: <area> m²"
