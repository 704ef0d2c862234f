gradeBand: J1-S1
zh:
  name: 先秦：早期国家与百家争鸣
  idea: 西周靠分封制和宗法制维系统治。春秋战国时铁器和牛耕推广，旧秩序瓦解，各国变法，思想上出现百家争鸣。
  example: 商鞅变法奖励耕战、推行县制，使秦国强盛起来。
  slip: 孔子生活在春秋晚期，孟子生活在战国；儒学成为正统要到汉代。
  keywords: 西周，分封制，宗法制，春秋，战国，商鞅，孔子，孟子，百家争鸣，甲骨文，青铜，先秦，商代
en:
  name: Early China and the Hundred Schools
  idea: The Zhou kings ruled through related lords. As iron tools spread and that order broke down, rival states reformed and many schools of thought competed.
  example: Shang Yang's reforms rewarded farming and fighting and made Qin the strongest state.
  slip: Confucianism was only one school among many until the Han dynasty.
  keywords: Zhou dynasty, Shang dynasty, Warring States, Confucius, oracle bones, Shang Yang, Legalism

questions:
  - id: oracle-bone-script
    correct: D
    zh:
      stem: 刻在龟甲和兽骨上、主要记录商王占卜内容的文字叫什么？
      options:
        - 金文
        - 小篆
        - 隶书
        - 甲骨文
      steps: |
        商王遇事常用龟甲、兽骨占卜，并把结果刻在上面，这种文字因此叫甲骨文。
        金文铸刻在青铜器上，小篆和隶书通行于秦汉。
    en:
      stem: Which script, cut into shells and bones, records the divinations of the Shang kings?
      options:
        - Bronze script
        - Small seal script
        - Clerical script
        - Oracle bone script
      steps: |
        Shang diviners heated shells and bones and carved the questions and results on them.
        Bronze script was cast on vessels, and the other two belong to Qin and Han times.

  - id: school-of-strict-laws
    correct: B
    zh:
      stem: 战国时期，主张以法治国、建立君主专制中央集权的是哪个学派？
      options:
        - 儒家
        - 法家
        - 道家
        - 墨家
      steps: |
        以韩非为代表的法家强调法令和君主的权威，适应了各国富国强兵的需要。
        儒家讲仁和礼，道家讲顺应自然，墨家讲兼爱、非攻。
    en:
      stem: Which school of the Warring States period called for strict laws and a powerful central ruler?
      options:
        - Confucianism
        - Legalism
        - Daoism
        - Mohism
      steps: |
        Legalists such as Han Fei relied on laws, rewards and punishments to strengthen the state.
        Confucians stressed virtue, Daoists following nature, and Mohists impartial care.
