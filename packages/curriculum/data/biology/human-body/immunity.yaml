gradeBand: J2-S2
zh:
  name: 传染病与免疫
  idea: 皮肤、黏膜和吞噬细胞对多种病原体都起作用；特异性免疫针对特定的抗原，并能留下记忆细胞。
  example: 接种疫苗后产生记忆细胞，再遇到同种病原体时反应更快、更强。
  slip: 疫苗相当于抗原，不是抗体；抗生素对病毒无效。
  keywords: 免疫，抗体，抗原，疫苗，淋巴细胞，T细胞，B细胞，记忆细胞，传染病，过敏
en:
  name: Disease and immunity
  idea: Skin and phagocytes resist all kinds of pathogens. Lymphocytes target one antigen and leave memory cells behind.
  example: After a vaccination, memory cells respond quickly if the real pathogen arrives.
  slip: A vaccine makes the body produce its own antibodies, and antibiotics do not work on viruses.
  keywords: immune, antibody, antigen, vaccine, lymphocyte, pathogen, memory cell

questions:
  - id: measles-vaccine-specificity
    zh:
      stem: 接种麻疹疫苗能预防麻疹，却不能预防流感。这是为什么？
      steps: |
        疫苗刺激人体产生针对麻疹病毒抗原的抗体和记忆细胞。
        流感病毒的抗原不同，不能被这些抗体和记忆细胞识别。
      answer: 这种免疫具有特异性，只针对麻疹病毒的抗原
    en:
      stem: Why does a measles vaccine protect against measles but not against flu?
      steps: |
        The vaccine produces antibodies and memory cells that fit the antigens of the measles virus.
        The flu virus has different antigens, which they do not recognize.
      answer: The immunity is specific to the antigens of the measles virus

  - id: cell-that-secretes-antibodies
    correct: A
    zh:
      stem: 能大量合成并分泌抗体的是哪种细胞？
      options:
        - 浆细胞
        - 红细胞
        - 吞噬细胞
        - T细胞
      steps: |
        B细胞受到抗原刺激后增殖分化，形成浆细胞和记忆细胞。
        浆细胞分泌抗体；T细胞和吞噬细胞参与免疫，但不产生抗体。
    en:
      stem: Which cells make and release large amounts of antibody?
      options:
        - Plasma cells
        - Red blood cells
        - Phagocytes
        - T cells
      steps: |
        A B cell that meets its antigen divides into plasma cells and memory cells.
        The plasma cells release antibodies; T cells and phagocytes help in other ways.
