gradeBand: J3
zh:
  name: 锐角三角函数
  idea: 在直角三角形中，锐角的正弦＝对边÷斜边，余弦＝邻边÷斜边，正切＝对边÷邻边。
  example: 斜边为10，$\sin A=0.6$，则 $\angle A$ 的对边是 $10\times0.6=6$。
  slip: 对边和邻边是相对于所研究的角而言的，换一个角就要互换。
  keywords: 锐角三角函数，解直角三角形，仰角，俯角，坡度，特殊角
en:
  name: Right-triangle trigonometry
  idea: In a right triangle, sine is opposite over hypotenuse, cosine is adjacent over hypotenuse, and tangent is opposite over adjacent.
  example: With a hypotenuse of 10 and $\sin A=0.6$, the side opposite $A$ is $10\times0.6=6$.
  slip: '"Opposite" and "adjacent" swap when you switch to the other acute angle.'
  keywords: angle of elevation, angle of depression, opposite side, adjacent side, trigonometric ratio

questions:
  - id: sine-from-two-legs
    zh:
      stem: 在 $\triangle ABC$ 中，$\angle C=90^\circ$，$AC=12$，$BC=5$，求 $\sin A$。
      steps: |
        先用勾股定理求斜边：$AB=\sqrt{12^2+5^2}=13$。
        $\angle A$ 的对边是 $BC$，所以 $\sin A=\frac{BC}{AB}=\frac{5}{13}$。
      answer: $\frac{5}{13}$
    en:
      stem: In $\triangle ABC$, $\angle C=90^\circ$, $AC=12$ and $BC=5$. Find $\sin A$.
      steps: |
        The hypotenuse is $AB=\sqrt{12^2+5^2}=13$.
        The side opposite $A$ is $BC$, so $\sin A=\frac{BC}{AB}=\frac{5}{13}$.
      answer: $\frac{5}{13}$
