gradeBand: S1
zh:
  name: 企业、劳动与投资
  idea: 企业靠技术、管理和信誉在竞争中发展，劳动者的权益受劳动合同和法律保护。投资的收益越高，风险通常越大。
  example: 储蓄收益低但较安全，股票可能收益高，也可能亏损。
  slip: 股票代表对公司的所有权，债券代表债权，只有债券约定到期还本付息。
  keywords: 企业，公司，劳动者，就业，股票，债券，国有经济，非公有制，经营，自主创新，供给侧，理财，生产要素
en:
  name: Firms, work and investment
  idea: Firms compete through technology, management and reputation, and contracts protect their workers. Higher returns usually come with higher risk.
  example: A savings account pays little but is safe, while shares may gain or lose a lot.
  slip: A share is part ownership; a bond is a loan that is due to be repaid.
  keywords: company, employment, labor contract, shares, bonds, investment, entrepreneur

questions:
  - id: riskiest-investment
    correct: C
    zh:
      stem: 下列投资方式中，通常风险最大的是哪一种？
      options:
        - 国债
        - 定期存款
        - 股票
        - 活期存款
      steps: |
        股票的价格随公司经营和市场变化而波动，不保证收回本金。
        国债以国家信用作保证，存款有约定的利息，风险都比较小。
    en:
      stem: Which of these investments usually carries the most risk?
      options:
        - Government bonds
        - A fixed-term deposit
        - Company shares
        - A savings account
      steps: |
        Share prices move with a company's fortunes, and the money invested is not guaranteed.
        Government bonds and deposits promise repayment with interest.

  - id: why-sign-labor-contract
    zh:
      stem: 劳动者入职时，为什么应当与用人单位签订书面劳动合同？
      steps: |
        合同写明了工作内容、工资、工时和社会保险等双方的权利和义务。
        发生争议时，它是申请调解、仲裁或提起诉讼的重要证据。
      answer: 劳动合同是维护劳动者合法权益的重要依据
    en:
      stem: Why should a new employee sign a written contract with the employer?
      steps: |
        It records the duties, pay, hours and insurance that both sides agreed on.
        In a dispute, it is the evidence on which a mediator or court relies.
      answer: It is the main basis for protecting the worker's rights
