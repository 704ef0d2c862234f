gradeBand: J2
zh:
  name: 透镜及其成像
  idea: 凸透镜成像：物距大于二倍焦距时成倒立缩小的实像，在一、二倍焦距之间成倒立放大的实像，小于焦距时成正立放大的虚像。
  example: 焦距10 cm、物距30 cm时，成倒立缩小的实像，照相机就是这样工作的。
  slip: 虚像不能呈现在光屏上；矫正近视用凹透镜。
  keywords: 凸透镜，凹透镜，焦距，物距，实像，虚像，近视眼，放大镜
en:
  name: Lenses
  idea: A converging lens gives a small inverted image beyond twice the focal length, a large inverted one between $f$ and $2f$, and a large upright virtual one inside $f$.
  example: With a focal length of 10 cm and an object at 30 cm, the image is real, inverted and smaller, as in a camera.
  slip: A virtual image cannot be caught on a screen.
  keywords: convex lens, concave lens, focal length, real image, virtual image, converging lens

questions:
  - id: image-between-f-and-2f
    correct: B
    zh:
      stem: 把蜡烛放在焦距为10 cm的凸透镜前15 cm处，所成的像是怎样的？
      options:
        - 倒立、缩小的实像
        - 倒立、放大的实像
        - 正立、放大的虚像
        - 倒立、等大的实像
      steps: |
        物距15 cm大于焦距10 cm，小于二倍焦距20 cm。
        物体在一倍和二倍焦距之间时成倒立、放大的实像，投影仪利用的就是这个规律。
    en:
      stem: A candle stands 15 cm from a converging lens of focal length 10 cm. What is its image like?
      options:
        - Real, inverted and smaller
        - Real, inverted and larger
        - Virtual, upright and larger
        - Real, inverted and the same size
      steps: |
        The object lies between the focal length, 10 cm, and twice that, 20 cm.
        In that range the image is real, inverted and enlarged, as in a projector.
