gradeBand: J2
zh:
  name: 物态变化
  idea: 熔化、汽化、升华吸热；凝固、液化、凝华放热。晶体熔化和液体沸腾时，吸热但温度不变。
  example: 冰镇饮料瓶外的水珠，是空气中的水蒸气遇冷液化形成的。
  slip: “白气”是小水滴，不是水蒸气，水蒸气是看不见的。
  keywords: 物态变化，熔化，凝固，汽化，液化，升华，凝华，熔点，沸点
en:
  name: Changes of state
  idea: Melting, vaporizing and subliming take in heat, and their reverses give it out. A pure substance keeps one temperature while it melts or boils.
  example: Drops on a cold bottle are water vapor from the air that has condensed.
  slip: The white cloud above a kettle is tiny droplets; water vapor itself is invisible.
  keywords: melting, freezing, evaporation, condensation, sublimation, boiling point, latent heat

questions:
  - id: how-frost-forms
    correct: D
    zh:
      stem: 深秋的早晨，草叶上出现了霜。霜的形成属于哪种物态变化？
      options:
        - 凝固
        - 液化
        - 升华
        - 凝华
      steps: |
        霜是空气中的水蒸气遇冷直接变成的小冰晶，没有经过液态。
        由气态直接变成固态叫凝华，这个过程放热。
    en:
      stem: On a cold morning, water vapor in the air turns directly into frost on the grass. What is this change called?
      options:
        - Freezing
        - Condensation
        - Sublimation
        - Deposition
      steps: |
        The vapor becomes ice crystals without first becoming liquid.
        A change straight from gas to solid is deposition, and it gives out heat.
