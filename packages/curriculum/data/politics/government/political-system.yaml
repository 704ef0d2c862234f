gradeBand: J2-S1
zh:
  name: 我国的政治制度
  idea: 人民代表大会制度是我国的根本政治制度。中国共产党领导的多党合作和政治协商制度、民族区域自治制度、基层群众自治制度是基本政治制度。
  example: 全国人大审议政府工作报告，是在行使监督权。
  slip: 人民政协不是国家机关，它的职能是政治协商、民主监督、参政议政。
  keywords: 人民代表大会，人大代表，全国人大，政协，中国共产党，民主党派，民族区域自治，多党合作，执政，协商民主
en:
  name: China's political system
  idea: Under China's constitution, people's congresses exercise state power under the leadership of the Communist Party, alongside political consultation and regional ethnic autonomy.
  example: The National People's Congress reviews the government's work report each year.
  slip: The CPPCC advises; it is not a state organ and passes no laws.
  keywords: National People's Congress, State Council, CPPCC, Communist Party, regional autonomy

questions:
  - id: highest-organ-of-state-power
    correct: C
    zh:
      stem: 我国的最高国家权力机关是什么？
      options:
        - 国务院
        - 最高人民法院
        - 全国人民代表大会
        - 中国人民政治协商会议
      steps: |
        宪法规定，全国人民代表大会是最高国家权力机关，行使立法权、决定权、任免权和监督权。
        国务院是最高行政机关，最高人民法院是最高审判机关，政协不是国家机关。
    en:
      stem: Which body does China's constitution name as the highest organ of state power?
      options:
        - The State Council
        - The Supreme People's Court
        - The National People's Congress
        - The CPPCC
      steps: |
        The constitution gives the Congress the powers to legislate, decide, appoint and supervise.
        The State Council administers, the Court judges, and the CPPCC advises.

  - id: organs-of-autonomy
    zh:
      stem: 我国民族自治地方的自治机关是哪些机关？
      steps: |
        民族自治地方分为自治区、自治州、自治县三级，在国家统一领导下行使自治权。
        宪法规定的自治机关是当地的权力机关和行政机关，不包括法院和检察院。
      answer: 自治地方的人民代表大会和人民政府
    en:
      stem: Which bodies are the organs of self-government in China's ethnic autonomous areas?
      steps: |
        Autonomous regions, prefectures and counties exercise their powers under the central state.
        The constitution names their legislative and administrative bodies, not their courts or procuratorates.
      answer: The area's people's congress and people's government
