gradeBand: J3-S2
zh:
  name: 两次世界大战与战间期
  idea: 列强争霸引发了第一次世界大战，其间俄国爆发十月革命。1929年的经济危机后，美国实行新政，德、日走上法西斯道路，挑起第二次世界大战。
  example: 罗斯福新政通过整顿银行、兴办公共工程，开创了国家大规模干预经济的做法。
  slip: 萨拉热窝事件只是一战的导火索，根本原因是列强之间的矛盾。
  keywords: 第一次世界大战，第二次世界大战，一战，十月革命，苏俄，新经济政策，斯大林，罗斯福，经济危机，法西斯，凡尔赛
en:
  name: The world wars and the years between
  idea: Great-power rivalry led to the First World War and revolution in Russia. The Depression brought the New Deal to America and helped aggressive regimes start a second war.
  example: The New Deal rescued banks and created jobs through public works.
  slip: The shooting at Sarajevo was the trigger of the First World War, not its underlying cause.
  keywords: First World War, Second World War, Russian Revolution, Great Depression, New Deal, Versailles, fascism

questions:
  - id: new-deal-feature
    correct: D
    zh:
      stem: 罗斯福新政最突出的特点是什么？
      options:
        - 把全部企业收归国有
        - 完全依靠市场自行恢复
        - 取消社会福利
        - 国家加强对经济的干预
      steps: |
        面对经济大危机，政府整顿银行、调节生产、兴办公共工程，并建立社会保障制度。
        这些措施没有改变私有制，而是改变了自由放任的政策。
    en:
      stem: What was the defining feature of Roosevelt's New Deal?
      options:
        - State ownership of all businesses
        - Leaving the market to recover alone
        - The end of social welfare
        - Much more government action in the economy
      steps: |
        The government regulated banks, funded public works and began Social Security.
        Businesses stayed private; what ended was the hands-off policy.

  - id: start-of-second-world-war
    correct: B
    zh:
      stem: 第二次世界大战全面爆发的标志是什么？
      options:
        - 萨拉热窝事件
        - 德国突袭波兰
        - 日本偷袭珍珠港
        - 诺曼底登陆
      steps: |
        1939年9月1日德国突袭波兰，英、法随即对德宣战。
        珍珠港事件使战争进一步扩大；萨拉热窝事件是一战的导火索。
    en:
      stem: Which event began the Second World War in Europe?
      options:
        - The assassination at Sarajevo
        - Germany's invasion of Poland
        - The attack on Pearl Harbor
        - The Normandy landings
      steps: |
        Germany invaded on September 1, 1939, and Britain and France declared war two days later.
        Pearl Harbor widened the war in 1941, and Sarajevo belongs to 1914.
