gradeBand: J2-S2
zh:
  name: 光的反射与折射
  idea: 反射角等于入射角。光从空气斜射入水或玻璃时向法线偏折，折射率 $n=\frac{\sin i}{\sin r}$。
  example: 光线与镜面成 $30^\circ$ 角，入射角和反射角都是 $60^\circ$。
  slip: 入射角、反射角和折射角都是光线与法线的夹角，不是与界面的夹角。
  keywords: 反射角，入射角，折射，折射率，全反射，平面镜，光的直线传播，棱镜，光线
en:
  name: Reflection and refraction
  idea: The angle of reflection equals the angle of incidence. Light entering water or glass from air bends toward the normal.
  example: A ray at $30^\circ$ to a mirror has angles of incidence and reflection of $60^\circ$.
  slip: All these angles are measured from the normal, not from the surface.
  keywords: reflection, refraction, angle of incidence, refractive index, plane mirror, total internal reflection

families:
  - id: angle-of-reflection
    gradeBand: J2
    given:
      a: decimal 1..89
    let:
      angle: 90 - a
      between: 2 * angle
    check:
      - angle + a == 90
      - a + between + a == 180
    bank:
      a: 10..80 by 2
    zh:
      stem: 一束光射到平面镜上，与镜面的夹角是 $<a>^\circ$。反射角是多少度？反射光线与入射光线的夹角是多少度？
      steps: |
        入射角是光线与法线的夹角：$90-<a>=<angle>$（度），反射角与它相等。
        两条光线分居法线两侧，夹角是 $<angle>\times2=<between>$（度）。
      answer: 反射角是 $<angle>^\circ$，夹角是 $<between>^\circ$
    en:
      stem: A ray of light strikes a plane mirror at $<a>^\circ$ to its surface. Find the angle of reflection and the angle between the incident and reflected rays.
      steps: |
        Measured from the normal, the angle of incidence is $90-<a>=<angle>$ degrees, and the angle of reflection equals it.
        The rays lie on opposite sides of the normal, so they are $<angle>\times2=<between>$ degrees apart.
      answer: $<angle>^\circ$ and $<between>^\circ$
