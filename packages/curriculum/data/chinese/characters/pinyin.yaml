gradeBand: P1-J1
zh:
  name: 拼音与多音字
  idea: 音节由声母、韵母和声调组成。多音字的读音随意思而变，要放在词语里判断。
  example: “长”表示长度时读cháng，表示生长时读zhǎng。
  slip: j、q、x与ü相拼时，ü上的两点要省去，但仍读ü。
  keywords: 拼音，读音，声调，多音字，声母，韵母，注音，加点字
en:
  name: Pinyin and characters with several readings
  idea: A syllable has an initial, a final and a tone. Some characters change their reading with their meaning, so judge by the whole word.
  example: 长 is cháng when it means "long" and zhǎng when it means "grow".
  slip: After j, q and x, ü loses its dots in writing but keeps its sound.
  keywords: pinyin, tone, pronunciation, initial, final, reading of the character

questions:
  - id: reading-of-le
    correct: D
    zh:
      stem: 下列词语中，“乐”的读音与其他三个不同的是哪一个？
      options:
        - 快乐
        - 欢乐
        - 乐趣
        - 音乐
      steps: |
        “乐”表示高兴时读lè，“快乐”“欢乐”“乐趣”都是这个意思。
        表示音乐时读yuè。
    en:
      stem: In which word is 乐 pronounced differently from the other three?
      options:
        - 快乐
        - 欢乐
        - 乐趣
        - 音乐
      steps: |
        乐 is lè when it means joy, as in 快乐, 欢乐 and 乐趣.
        It is yuè when it means music, as in 音乐.

  - id: tone-mark-position
    zh:
      stem: 给“水”（shui，第三声）和“牛”（niu，第二声）标上声调。
      steps: |
        标调时先找a，没有a再找o、e。
        i和u并列时，声调标在后一个字母上。
      answer: shuǐ，niú
    en:
      stem: Add the tone marks to 水 (shui, third tone) and 牛 (niu, second tone).
      steps: |
        The mark goes on a if there is one, and otherwise on o or e.
        When i and u stand together, it goes on whichever comes second.
      answer: shuǐ, niú
