import { parseTags } from "./tags";

const KNOWN_TAGS = [
  { tag: "careless", label: "粗心" },
  { tag: "Unit 3", label: "Unit 3" },
];

test.each([
  ["期中，分数、 #应用题 ", ["期中", "分数", "应用题"]],
  ["unit  ３", ["Unit 3"]],
  ["粗心, Careless", ["careless"]],
  [" , ", []],
])("parses %j as %j", (text, expectedTags) => {
  expect(parseTags(text, KNOWN_TAGS)).toEqual(expectedTags);
});
