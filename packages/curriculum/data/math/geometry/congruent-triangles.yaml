gradeBand: J2
zh:
  name: 全等三角形
  idea: 判定全等可用SSS、SAS、ASA、AAS，直角三角形还可用HL。全等三角形的对应边、对应角相等。
  example: $AB=AD$，$CB=CD$，又有公共边 $AC$，由SSS得 $\triangle ABC\cong\triangle ADC$。
  slip: 两边和其中一边的对角分别相等（SSA），不能判定全等。
  keywords: 全等，全等三角形，SAS，ASA，SSS，AAS，对应边，对应角
en:
  name: Congruent triangles
  idea: Triangles are congruent by SSS, SAS, ASA or AAS, and right triangles also by hypotenuse and leg. Their matching parts are then equal.
  example: If $AB=AD$ and $CB=CD$, the shared side $AC$ gives $\triangle ABC\cong\triangle ADC$ by SSS.
  slip: Two sides and an angle that is not between them do not prove congruence.
  keywords: congruent, congruent triangles, SAS, ASA, SSS, corresponding sides

questions:
  - id: condition-for-congruence
    correct: B
    zh:
      stem: 在 $\triangle ABC$ 和 $\triangle DEF$ 中，$AB=DE$，$BC=EF$。添加下列哪个条件，一定能判定两个三角形全等？
      options:
        - $\angle A=\angle D$
        - $\angle B=\angle E$
        - $\angle C=\angle F$
        - $\angle A=\angle F$
      steps: |
        已知两边分别相等，再添加角时，必须是这两边的夹角。
        $AB$ 与 $BC$ 的夹角是 $\angle B$，$DE$ 与 $EF$ 的夹角是 $\angle E$，由SAS可得全等。
    en:
      stem: In $\triangle ABC$ and $\triangle DEF$, $AB=DE$ and $BC=EF$. Which extra condition guarantees that the triangles are congruent?
      options:
        - $\angle A=\angle D$
        - $\angle B=\angle E$
        - $\angle C=\angle F$
        - $\angle A=\angle F$
      steps: |
        With two pairs of equal sides, the equal angles must lie between those sides.
        These are $\angle B$ and $\angle E$, which give congruence by SAS.
