gradeBand: J1-S1
zh:
  name: 秦汉：统一多民族国家的建立
  idea: 公元前221年秦统一六国，建立皇帝制度和郡县制。汉承秦制，汉武帝从政治、经济、思想上巩固了大一统。
  example: 推恩令让诸侯把封地分给所有子弟，王国越分越小，无力对抗中央。
  slip: 秦在全国推行郡县制，汉初则是郡县与封国并行。
  keywords: 秦始皇，秦朝，郡县制，汉武帝，西汉，东汉，汉代，推恩令，独尊儒术，丝绸之路，董仲舒
en:
  name: The Qin and Han empires
  idea: Qin unified China in 221 BCE and governed it through appointed officials. The Han kept that system and made Confucianism the state teaching.
  example: Emperor Wu made lords divide their lands among all their sons, so their kingdoms shrank.
  slip: "The early Han did not copy Qin exactly: it had kingdoms alongside its commanderies."
  keywords: Qin dynasty, Han dynasty, First Emperor, Emperor Wu, Silk Road, commanderies

questions:
  - id: qin-standard-script
    correct: C
    zh:
      stem: 秦统一后，作为全国规范文字推行的是哪种字体？
      options:
        - 甲骨文
        - 楷书
        - 小篆
        - 行书
      steps: |
        战国时各国文字写法不一，妨碍政令推行，秦始皇命李斯等人制定小篆，通行全国。
        楷书和行书到汉末魏晋时才逐渐形成。
    en:
      stem: Which script did the Qin make the official standard after unifying China?
      options:
        - Oracle bone script
        - Regular script
        - Small seal script
        - Running script
      steps: |
        The former states wrote differently, which hindered government, so Li Si and others standardized the small seal script.
        Regular and running script developed centuries later.

  - id: zhang-qian-mission
    zh:
      stem: 汉武帝第一次派张骞出使西域的目的是什么？他的出使带来了什么深远影响？
      steps: |
        当时匈奴威胁汉朝，汉武帝想联络大月氏夹击匈奴。
        结盟虽未成功，汉朝却由此了解了西域，双方往来日益频繁。
      answer: 目的是联络大月氏夹击匈奴；它为丝绸之路的开通奠定了基础
    en:
      stem: Why did Emperor Wu of Han first send Zhang Qian west, and what lasting result did the journey have?
      steps: |
        The emperor wanted the Yuezhi as allies against the Xiongnu.
        No alliance was made, but Zhang Qian's reports led to regular contact with Central Asia.
      answer: To seek allies against the Xiongnu; it paved the way for the Silk Road
