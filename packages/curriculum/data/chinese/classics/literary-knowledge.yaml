gradeBand: P4-S3
zh:
  name: 文学常识与名著
  idea: 把作家、时代、作品和主要人物联系起来记；读名著时，通过典型情节把握人物性格。
  example: 《西游记》是明代吴承恩的小说，“大闹天宫”表现了孙悟空的反抗精神。
  slip: 《三国志》是史书，《三国演义》是小说，不要混为一谈。
  keywords: 文学常识，名著，四大名著，唐宋八大家，代表作，西游记，水浒传，诗经
en:
  name: Authors and classic works
  idea: Link each work with its author, period and main characters, and remember characters through their key episodes.
  example: Journey to the West is a Ming novel attributed to Wu Cheng'en; the havoc in heaven shows the Monkey King's defiance.
  slip: Records of the Three Kingdoms is history, while Romance of the Three Kingdoms is a novel.
  keywords: classic novel, author, Journey to the West, Lu Xun, Book of Songs, literary history

questions:
  - id: earliest-poetry-collection
    correct: D
    zh:
      stem: 我国最早的诗歌总集是哪一部？
      options:
        - 《楚辞》
        - 《乐府诗集》
        - 《唐诗三百首》
        - 《诗经》
      steps: |
        《诗经》收录了西周初年到春秋中叶的诗歌305篇，分为风、雅、颂。
        《楚辞》成书于西汉，另外两部更晚。
    en:
      stem: Which is the oldest collection of Chinese poetry?
      options:
        - The Songs of Chu
        - The Collection of Yuefu Poetry
        - Three Hundred Tang Poems
        - The Book of Songs
      steps: |
        Its 305 poems date from about the 11th to the 6th century BCE.
        The Songs of Chu was compiled under the Han, and the other two much later.

  - id: novel-of-wu-song
    correct: B
    zh:
      stem: “武松打虎”的故事出自哪部名著？
      options:
        - 《三国演义》
        - 《水浒传》
        - 《西游记》
        - 《红楼梦》
      steps: |
        武松是梁山一百零八位好汉之一，在景阳冈打死了猛虎。
        写梁山好汉故事的是施耐庵的《水浒传》。
    en:
      stem: In which classic novel does Wu Song kill a tiger with his bare hands?
      options:
        - Romance of the Three Kingdoms
        - Water Margin
        - Journey to the West
        - Dream of the Red Chamber
      steps: |
        Wu Song is one of the 108 outlaws of Mount Liang.
        Their stories are told in Water Margin.
