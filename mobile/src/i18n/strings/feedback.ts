import { defineStrings } from "../define-strings";

export const feedbackStrings = defineStrings({
  en: {
    title: "Feedback",
    intro:
      "Found a wrong answer, or have an idea? Tell us. Please leave out your address and other private details.",
    label: "Your message",
    placeholder: "What happened, or what would help?",
    required: "Write a message first.",
    tooLong: "Shorten your message to {{limit, number}} characters.",
    send: "Send feedback",
    screenshot: {
      add: "Add a screenshot (optional)",
      attached: "Screenshot attached",
      remove: "Remove screenshot",
    },
    sent: { title: "Thank you!", message: "Your feedback has reached the Dogear team." },
  },
  zh: {
    title: "意见反馈",
    intro: "发现答案有误，或者有好点子？告诉我们吧。请不要填写住址等隐私信息。",
    label: "反馈内容",
    placeholder: "说说你遇到的问题或建议",
    required: "请先填写反馈内容。",
    tooLong: "请缩短到 {{limit}} 字以内。",
    send: "发送反馈",
    screenshot: { add: "添加截图（可选）", attached: "已添加截图", remove: "移除截图" },
    sent: { title: "谢谢你！", message: "折角团队已收到你的反馈。" },
  },
});
