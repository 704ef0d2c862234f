gradeBand: P1-P6
zh:
  name: 安全与公共规则
  idea: 规则保护每一个人。过马路走斑马线、看信号灯；遇到危险先保证自己的安全，再向大人或警察求助。
  example: 发现着火，先跑到安全的地方，再拨打119，说清地址。
  slip: 看到同伴落水，不要自己下水去救，要大声呼救并找大人。
  keywords: 交通规则，红绿灯，斑马线，安全，火警，溺水，公共秩序，陌生人
en:
  name: Staying safe and following rules
  idea: Rules protect everyone. Cross at a crosswalk when the signal allows, and in danger get yourself safe first and then call an adult.
  example: If there is a fire, get outside, call the emergency number and give the address.
  slip: Never jump in after someone who is drowning; shout for help instead.
  keywords: road safety, traffic light, crosswalk, fire, emergency, stranger

questions:
  - id: escape-from-a-fire
    correct: B
    zh:
      stem: 住在高楼里，发生火灾需要撤离时，正确的做法是什么？
      options:
        - 乘电梯尽快下楼
        - 弯低身子，沿安全楼梯撤离
        - 先回房间收拾玩具
        - 躲进衣柜里
      steps: |
        烟往高处飘，弯低身子可以少吸入烟气。
        火灾时电梯可能断电，躲起来又不容易被找到，所以要走安全楼梯。
    en:
      stem: You need to leave a tall building because of a fire. What should you do?
      options:
        - Take the elevator to get down quickly
        - Keep low and take the emergency stairs
        - Go back for your toys first
        - Hide in a closet
      steps: |
        Smoke rises, so the air is cleaner near the floor.
        An elevator may lose power, and rescuers cannot find you if you hide.

  - id: ball-rolls-into-road
    zh:
      stem: 皮球滚到了车来车往的马路中间，应该怎么办？
      steps: |
        突然跑上马路，司机可能来不及刹车。
        人的安全比皮球重要，要留在人行道上。
      answer: 不要追，留在路边请大人帮忙
    en:
      stem: Your ball rolls into the middle of a busy road. What should you do?
      steps: |
        If you run out, a driver may not be able to stop in time.
        You matter more than the ball, so stay on the sidewalk.
      answer: Do not chase it; stay back and ask an adult for help
