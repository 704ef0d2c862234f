gradeBand: J2-S1
zh:
  name: 辛亥革命与新民主主义革命
  idea: 1911年的辛亥革命结束了君主专制制度。五四运动后中国共产党成立，经过长期的革命斗争，于1949年建立新中国。
  example: 巴黎和会把德国在山东的权益转给日本，引发了1919年的五四运动。
  slip: 辛亥革命推翻了帝制，但没有改变中国半殖民地半封建的社会性质。
  keywords: 辛亥革命，孙中山，三民主义，民国，新文化运动，五四运动，国民党，北伐，红军，长征，解放战争，陈独秀
en:
  name: The Republic and the revolutions
  idea: The 1911 Revolution ended imperial rule. The Nationalists and the Communists then cooperated and fought in turn until 1949.
  example: The Paris Peace Conference gave Germany's rights in Shandong to Japan, which set off the May Fourth Movement of 1919.
  slip: Ending the monarchy did not unite the country; years of warlord rule followed.
  keywords: 1911 Revolution, Sun Yat-sen, May Fourth, New Culture Movement, Long March, Kuomintang

questions:
  - id: result-of-1911
    correct: A
    zh:
      stem: 辛亥革命最重要的历史功绩是什么？
      options:
        - 结束了两千多年的君主专制制度
        - 废除了所有不平等条约
        - 使农民分到了土地
        - 消除了军阀割据
      steps: |
        1912年中华民国成立，清帝退位，帝制从此结束。
        不平等条约和土地问题都没有解决，此后还出现了军阀割据。
    en:
      stem: What was the main achievement of China's 1911 Revolution?
      options:
        - It ended two thousand years of imperial rule
        - It abolished all the unequal treaties
        - It gave land to the peasants
        - It got rid of the warlords
      steps: |
        The Republic was founded and the last emperor abdicated in 1912.
        The treaties and the land question remained, and warlords rose afterward.

  - id: may-fourth-trigger
    zh:
      stem: 1919年五四运动的导火索是什么？
      steps: |
        中国作为第一次世界大战的战胜国，在巴黎和会上要求收回德国在山东的权益。
        列强却把这些权益转让给日本，消息传来，北京学生上街游行。
      answer: 中国在巴黎和会上的外交失败
    en:
      stem: What set off the May Fourth Movement in 1919?
      steps: |
        As one of the victors of the First World War, China asked for Germany's holdings in Shandong to be returned.
        The powers gave them to Japan instead, and students in Beijing marched in protest.
      answer: The Paris Peace Conference's decision on Shandong
