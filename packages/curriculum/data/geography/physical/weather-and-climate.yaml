gradeBand: J1-S1
zh:
  name: 天气与气候
  idea: 天气是短时间的大气状况，气候是多年的平均状况。纬度、海陆位置和地形是影响气候的主要因素。
  example: 海拔每升高100米，气温约下降0.6℃，所以高山上比山脚凉爽。
  slip: “今天有雨”说的是天气，“四季如春”说的才是气候。
  keywords: 气候，气温，降水，季风，气压，锋面，气旋，大气环流，风向，迎风坡，天气
en:
  name: Weather and climate
  idea: Weather is the state of the air at one time, and climate is its pattern over many years. Latitude, the sea and relief shape a climate.
  example: Air cools by about 0.6°C for each 100 m of height, so mountains are cooler than their foothills.
  slip: One cold day is weather and says little about climate.
  keywords: climate, temperature, precipitation, monsoon, air pressure, front, rain shadow

questions:
  - id: summit-temperature
    zh:
      stem: 山脚海拔200米，气温是24℃。按每升高100米气温下降0.6℃计算，海拔2200米的山顶气温约是多少？
      steps: |
        相对高度是 $2200-200=2000$（米）。
        气温下降 $2000\div100\times0.6=12$（℃），山顶约是 $24-12=12$（℃）。
      answer: 约12℃
    en:
      stem: It is 24°C at the foot of a mountain, 200 m above sea level. If the air cools by 0.6°C per 100 m, what is the temperature at the 2200 m summit?
      steps: |
        The climb is $2200-200=2000$ m.
        The air cools by $2000\div100\times0.6=12$ degrees, leaving $24-12=12$.
      answer: About 12°C

  - id: windward-rain
    zh:
      stem: 为什么山地的迎风坡通常比背风坡降水多？
      steps: |
        湿润的气流沿迎风坡上升，气温降低，水汽凝结成云致雨。
        越过山顶后，气流水汽已经减少，又下沉增温，不易形成降水。
      answer: 气流在迎风坡被迫抬升、冷却，形成地形雨
    en:
      stem: Why does a mountain's windward side usually get more rain than its leeward side?
      steps: |
        Moist air is forced up the windward slope, where it cools and its vapor condenses.
        Beyond the crest the drier air sinks and warms, so clouds clear.
      answer: Rising air cools and drops its moisture on the windward side
