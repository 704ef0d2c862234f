gradeBand: J3
zh:
  name: 电功、电功率与焦耳定律
  idea: 电功率 $P=UI$，消耗的电能 $W=Pt$；电流通过电阻产生的热量 $Q=I^2Rt$。
  example: 2000 W的热水器工作0.5 h，耗电1 kW·h。
  slip: 单位要配套：瓦与秒得到焦耳，千瓦与小时得到千瓦时。
  keywords: 电功率，额定功率，额定电压，电能表，焦耳定律，千瓦时，消耗的电能，家庭电路
en:
  name: Electrical energy and power
  idea: Electrical power is $P=VI$, and the energy used is $Pt$. A resistor gives off the heat $I^2Rt$.
  example: A 2000 W heater running for 0.5 h uses 1 kWh.
  slip: "Keep the units paired: watts with seconds give joules, and kilowatts with hours give kilowatt-hours."
  keywords: electrical power, kilowatt-hour, power rating, Joule heating, electrical energy

families:
  - id: monthly-energy-use
    given:
      power: decimal 1..20000
      hours: decimal 0.1..24
      days: integer 2..366
    let:
      energy: power / 1000 * hours * days
    check:
      - energy * 3600000 == power * (hours * 3600) * days
    bank:
      power: [400, 500, 600, 800, 1000, 1200, 1500, 2000]
      hours: [0.5, 1.5, 2, 3, 4]
      days: [7, 20, 30]
    zh:
      stem: 一台功率为<power> W的电暖器每天正常工作<hours> h，<days>天消耗多少千瓦时的电能？
      steps: |
        求千瓦时，功率要用千瓦：<power> W＝<power/1000> kW。
        总时间是 $<hours>\times<days>=<hours*days>$ h。
        电能 $W=Pt=<power/1000>\times<hours*days>=<energy>$ kW·h。
      answer: <energy> kW·h
    en:
      stem: A heater rated at <power> W runs for <hours> h a day. How many kilowatt-hours does it use in <days> days?
      steps: |
        Kilowatt-hours need kilowatts: <power> W is <power/1000> kW.
        It runs for $<hours>\times<days>=<hours*days>$ h in all.
        The energy is $<power/1000>\times<hours*days>=<energy>$ kWh.
      answer: <energy> kWh

  - id: joule-heating
    given:
      r: decimal 0.1..10000
      i: decimal 0.01..50
      minutes: decimal 0.1..1000
    let:
      heat: i^2 * r * minutes * 60
    check:
      - heat / (i * minutes * 60) == i * r
    bank:
      r: [10, 20, 25, 40, 44, 50, 55]
      i: [0.5, 1, 2, 3, 4]
      minutes: [1, 2, 5, 10]
    zh:
      stem: 一根阻值为<r> Ω的电热丝中通过<i> A的电流，通电<minutes> min产生多少热量？
      steps: |
        时间要用秒：$<minutes>\times60=<minutes*60>$ s。
        由焦耳定律，$Q=I^2Rt=<i>^2\times<r>\times<minutes*60>=<heat>$ J。
      answer: <heat> J
    en:
      stem: A heating wire of resistance <r> Ω carries a current of <i> A. How much heat does it produce in <minutes> min?
      steps: |
        The time must be in seconds: $<minutes>\times60=<minutes*60>$ s.
        The heat is $Q=I^2Rt=<i>^2\times<r>\times<minutes*60>=<heat>$ J.
      answer: <heat> J
