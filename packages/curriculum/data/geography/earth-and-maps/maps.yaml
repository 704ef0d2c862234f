gradeBand: J1
zh:
  name: 地图与经纬网
  idea: 经纬度确定位置，比例尺、方向和图例是读图的基础。等高线越密集，坡度越陡。
  example: 山顶海拔800米，山脚海拔300米，相对高度是500米。
  slip: 图幅相同时，比例尺越大，表示的范围越小，内容越详细。
  keywords: 经度，纬度，经纬网，比例尺，等高线，图例，海拔，相对高度
en:
  name: Maps, latitude and longitude
  idea: Latitude and longitude fix a position, and scale, direction and legend let you read a map. Closer contour lines mean a steeper slope.
  example: A summit at 800 m stands 500 m above a valley at 300 m.
  slip: A large-scale map shows a small area in more detail.
  keywords: latitude, longitude, map scale, contour line, legend, altitude

questions:
  - id: close-contour-lines
    correct: C
    zh:
      stem: 在同一幅等高线地形图上，等高线越密集的地方表示什么？
      options:
        - 坡度越缓
        - 海拔越高
        - 坡度越陡
        - 气温越高
      steps: |
        同一幅图上，相邻两条等高线的高度差相同。
        线越密，说明在越短的水平距离内升高了同样的高度，坡就越陡。
    en:
      stem: On one contour map, what do closely spaced lines show?
      options:
        - A gentle slope
        - High ground
        - A steep slope
        - A warm area
      steps: |
        Neighboring lines always differ by the same height.
        Where they are close, that height is gained over a short distance.

  - id: longest-parallel
    zh:
      stem: 地球上最长的纬线是哪一条？它的纬度是多少？
      steps: |
        纬线是与地轴垂直的圆圈，越靠近两极，圆圈越小。
        与两极距离相等的那一条最长，纬度就从它算起。
      answer: 赤道，纬度是0°
    en:
      stem: Which line of latitude is the longest, and what is its latitude?
      steps: |
        Lines of latitude are circles that shrink toward the poles.
        The largest lies halfway between the poles, and latitude is measured from it.
      answer: The equator, at 0°
