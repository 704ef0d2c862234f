import { splitOptions } from "./options";

test("splits options that stand one a line", () => {
  expect(splitOptions("Which is even?\nA. $3$\nB. $4$")).toEqual({
    body: "Which is even?",
    options: [
      { label: "A", text: "$3$", start: 15, end: 21 },
      { label: "B", text: "$4$", start: 22, end: 28 },
    ],
  });
});

test("splits options that share the question's line", () => {
  const { options } = splitOptions("正确的是（ ） A．①② B．①③ C．②④");
  expect(options.map((option) => option.text)).toEqual(["①②", "①③", "②④"]);
});

test.each([
  "Tom starts at point A. He walks to point B. How far is it?",
  "1. Who?\nA. Tom\nB. Ann\n2. When?\nA. Today\nB. Never",
  "Find the area.\nA. Smith measured the sides.",
])("finds no options in %j", (stem) => {
  expect(splitOptions(stem)).toEqual({ body: stem, options: [] });
});
