gradeBand: J2-S1
zh:
  name: 中位数、众数与方差
  idea: 平均数、中位数、众数描述数据的集中趋势；方差是各数据与平均数之差的平方的平均数，方差越小越稳定。
  example: 数据2，3，3，8的平均数是4，中位数和众数都是3。
  slip: 求中位数必须先排序；数据有偶数个时取中间两个数的平均数。
  keywords: 中位数，众数，方差，标准差，极差，加权平均数，一组数据
en:
  name: Median, mode and variance
  idea: The mean, median and mode describe the center of data. The variance, the mean squared distance from the mean, describes its spread.
  example: The data 2, 3, 3, 8 have mean 4, and median and mode 3.
  slip: Sort the data before finding the median. With an even count, average the middle two.
  keywords: median, mode, variance, standard deviation, weighted average, data set, range of the data

families:
  - id: variance-of-five
    given:
      a: integer 0..1000
      b: integer 0..1000
      c: integer 0..1000
      d: integer 0..1000
      e: integer 0..1000
    let:
      mean: (a + b + c + d + e) / 5
      squares: (a - mean)^2 + (b - mean)^2 + (c - mean)^2 + (d - mean)^2 + (e - mean)^2
      variance: squares / 5
    check:
      - variance == (a^2 + b^2 + c^2 + d^2 + e^2) / 5 - mean^2
    bank:
      a: 2..9
      b: 4..10
      c: 3..11
      d: 5..9
      e: 2..12
    bankFilter:
      - isInteger(mean)
      - variance > 0
    zh:
      stem: 求数据<a>，<b>，<c>，<d>，<e>的方差。
      steps: |
        先求平均数：$(<a>+<b>+<c>+<d>+<e>)\div5=<mean>$。
        把各数据与平均数之差的平方相加：$<(a-mean)^2>+<(b-mean)^2>+<(c-mean)^2>+<(d-mean)^2>+<(e-mean)^2>=<squares>$。
        方差是这些平方的平均数：$<squares>\div5=<variance>$。
      answer: <variance>
    en:
      stem: Find the population variance of the data <a>, <b>, <c>, <d>, <e>.
      steps: |
        First find the mean: $(<a>+<b>+<c>+<d>+<e>)\div5=<mean>$.
        Add the squared distances from the mean: $<(a-mean)^2>+<(b-mean)^2>+<(c-mean)^2>+<(d-mean)^2>+<(e-mean)^2>=<squares>$.
        The variance is their average: $<squares>\div5=<variance>$.
      answer: <variance>
