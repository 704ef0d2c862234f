import { findTranslationFault } from "./find-translation-fault";

test.each([
  ["I like Harry Potter and Tom Sawyer.", "我喜欢 Harry Potter 和 Tom Sawyer。", "zh"],
  ["library", "図書館", "ja"],
  ["nation", "nation", "fr"],
  ["图书馆", "library", "en"],
  ["“猫”是什么意思？", "What does “猫” mean?", "en"],
  ["Find angle α in triangle ABC.", "求三角形 ABC 中的角 α。", "zh"],
  ["Find sin x and cos x.", "求 sin x 和 cos x。", "zh"],
  ["5 cm, 12 cm, 13 cm", "5 cm，12 cm，13 cm", "zh"],
  ["Die Information ist wichtig.", "The information is important.", "en"],
])("%s → %s is accepted", async (sourceText, translation, targetLang) => {
  expect(await findTranslationFault(translation, sourceText, targetLang)).toBeNull();
});

test.each([
  ["Hello", "Hello", "zh"],
  ["Good morning", "Good morning", "vi"],
  ["The weather is nice today.", "The weather is nice today.", "de"],
  ["The weather is nice today.", "I'm sorry, but I can't help with that.", "vi"],
  ["We went to the park after school.", "放学以后我们一起去了公园。", "ja"],
  ["The weather is nice today.", "今日はいい天気です。", "zh"],
  ["The weather is nice today.", "Hôm nay thời tiết 很好.", "vi"],
  ["Hi. We went to the park after school.", "你好。We went to the park after school.", "zh"],
])("%s → %s is not in %s", async (sourceText, translation, targetLang) => {
  expect(await findTranslationFault(translation, sourceText, targetLang)).toBe("wrong language");
});

test("a reply that ends normally but omits most of the text is truncated", async () => {
  const sourceText = "We went to the park after school. ".repeat(5);
  expect(await findTranslationFault("放学后我们去了公园。", sourceText, "zh")).toBe("truncated");
});
