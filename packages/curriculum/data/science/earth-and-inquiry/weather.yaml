gradeBand: P1-P4
zh:
  name: 天气与四季
  idea: 描述天气要看气温、云、降水和风。每天在同一时间、同一地点观测，记录才能相互比较。
  example: 旗子向南飘，说明风从北边吹来，是北风。
  slip: 风向指风吹来的方向，不是吹去的方向。
  keywords: 天气，气温，风向，雨量，云，四季，天气预报
en:
  name: Weather and seasons
  idea: Weather is described by temperature, cloud, rain and wind. Observe at the same time and place each day so that the records can be compared.
  example: A flag blowing toward the south shows a north wind.
  slip: A wind is named for where it comes from, not where it goes.
  keywords: weather, air temperature, wind direction, rainfall, cloud, season

questions:
  - id: where-to-measure-air
    correct: A
    zh:
      stem: 测量气温时，温度计应该放在哪里？
      options:
        - 室外阴凉、通风的地方
        - 阳光直射的地方
        - 开着空调的教室里
        - 紧贴水泥地面的地方
      steps: |
        气温是室外空气的温度。
        阳光和晒热的地面会直接把温度计烤热，读数就偏高了。
    en:
      stem: Where should a thermometer be placed to measure the air temperature for a weather record?
      options:
        - Outdoors in airy shade
        - In direct sunlight
        - In an air-conditioned classroom
        - On a concrete path
      steps: |
        It has to take on the temperature of the outdoor air.
        Sunshine or hot ground would warm the thermometer itself and give too high a reading.

  - id: what-clouds-are
    zh:
      stem: 天上的云主要是由什么组成的？
      steps: |
        含有水蒸气的空气上升后会变冷。
        看不见的水蒸气遇冷变成许多小水滴或小冰晶，聚在一起就是云。
      answer: 小水滴或小冰晶
    en:
      stem: What are clouds mainly made of?
      steps: |
        Moist air cools as it rises.
        Its invisible water vapor then turns into countless tiny drops or crystals, which we can see.
      answer: Tiny water droplets or ice crystals
