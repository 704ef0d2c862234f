import { applyReplacements, BLANK, type Replacement } from "../../markup/prose";

const HAS_SLOT_OR_QUESTION = /____|（\u3000）|[?？][^\n]{0,12}$/;
const UNIT =
  "(?:平方|立方)?[千厘分毫]?米|千?克|分钟|小时|[个人岁天元种次只名本张场道页分秒度吨棵辆块倍位条根份层年颗支件题]";

const SLOT_REPLACEMENTS: Replacement[] = [
  [/[(（]$/, "（\u3000）"],
  [/([是为有则]|等于|星期|=\$?)(。?)$/, `$1${BLANK}$2`],
  [
    new RegExp(String.raw`(有|是|为|了|要|需|用|第|共|今年|等于|经过)(${UNIT})。$`),
    `$1${BLANK}$2。`,
  ],
  [/(\b(?:is|are|be|was|as|by|equals?|to|of|least|most)|=\$?)\s?\.$/, `$1 ${BLANK}.`],
];

/** Restores the blank that a conversion dropped from a stem such as "the area is." */
export function restoreAnswerSlot(stem: string): string {
  return HAS_SLOT_OR_QUESTION.test(stem) ? stem : applyReplacements(stem, SLOT_REPLACEMENTS);
}
