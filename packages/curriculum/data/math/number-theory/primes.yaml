gradeBand: P5-P6
zh:
  name: 质数、合数与分解质因数
  idea: 只有1和它本身两个因数的数是质数，还有别的因数的是合数。每个合数都能写成几个质数的积。
  example: $60=2\times2\times3\times5$。
  slip: 1既不是质数也不是合数；2是唯一的偶质数。
  keywords: 质数，合数，素数，分解质因数，质因数，质数与合数
en:
  name: Primes and prime factorization
  idea: A prime has exactly two factors, 1 and itself. Every other whole number above 1 is a product of primes.
  example: $60=2\times2\times3\times5$.
  slip: 1 is neither prime nor composite, and 2 is the only even prime.
  keywords: prime, primes, composite, prime factorization, prime factor, prime number

questions:
  - id: two-primes-with-odd-sum
    zh:
      stem: 两个质数的和是39，这两个质数的积是多少？
      steps: |
        和39是奇数，所以两个质数一奇一偶。
        偶质数只有2，另一个是 $39-2=37$，37也是质数。
        它们的积是 $2\times37=74$。
      answer: "74"
    en:
      stem: The sum of two prime numbers is 39. What is their product?
      steps: |
        The sum is odd, so one prime is even and the other is odd.
        The only even prime is 2, so the other is $39-2=37$, which is prime.
        Their product is $2\times37=74$.
      answer: "74"
