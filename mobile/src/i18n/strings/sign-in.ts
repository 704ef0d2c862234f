import { defineStrings } from "../define-strings";

export const signInStrings = defineStrings({
  en: {
    title: "Sign in to Dogear",
    subtitle:
      "Keep your mistakes, notes and books on every device. New accounts get 7 days of Premium free.",
    phone: {
      label: "Phone number",
      region: "Region: {{name}}, +{{callingCode}}",
      invalid: "Enter a mobile number for the chosen region.",
      send: "Send code",
      unavailable: "Phone sign-in isn't available",
      unavailableDetail:
        "This Dogear server doesn't send text messages. You can still search as a guest.",
      limited: "Too many codes requested",
      limitedDetail: "You can ask for another one {{time}}.",
    },
    region: {
      title: "Choose a region",
      search: "Search by name or code",
      hint: "Search to find any other region.",
      empty: "No region matches. Check the spelling, or type its calling code.",
      names: {
        CN: "Mainland China",
        HK: "Hong Kong",
        MO: "Macao",
        TW: "Taiwan",
        US: "United States",
      },
    },
    provider: { divider: "or", apple: "Continue with Apple", google: "Continue with Google" },
    consent:
      "By signing in you agree to the Terms of use and the Privacy notice. If you are under 14, ask a parent first.",
    code: {
      title: "Enter your code",
      subtitle: "We sent six digits to {{phone}}.",
      label: "Six-digit code",
      paste: "Paste",
      nothingToPaste: "There's no six-digit code on the clipboard.",
      checking: "Checking your code",
      remainingAttempts_one: "{{count}} try left",
      remainingAttempts_other: "{{count}} tries left",
      noAttempts: "No tries left. Ask for a new code.",
      countdown: "No message? Resend in {{seconds}}s.",
      resend: "Send a new code",
    },
    profile: {
      title: "Tell us about you",
      subtitle: "A first name or a nickname is enough.",
      submit: "Continue",
      skip: "Skip for now",
    },
    history: {
      title: "Keep your searches?",
      subtitle_one:
        "This device has {{count}} search made as a guest. If it's yours, add it to your History.",
      subtitle_other:
        "This device has {{count}} searches made as a guest. If they're yours, add them to your History.",
      keep: "Keep in my History",
      leave: "Not mine",
    },
    trial: {
      title: "Your 7-day trial has started",
      subtitle: "Premium is free until {{date}}. It ends by itself, and you won't be charged.",
      start: "Start studying",
    },
  },
  zh: {
    title: "登录折角",
    subtitle: "错题、笔记和电子书在每台设备上都能看。新账号免费赠送 7 天会员。",
    phone: {
      label: "手机号",
      region: "地区：{{name}}，+{{callingCode}}",
      invalid: "请输入所选地区的手机号。",
      send: "获取验证码",
      unavailable: "暂不支持手机号登录",
      unavailableDetail: "当前折角服务器不发送短信。你仍可以用游客身份搜题。",
      limited: "获取验证码太频繁了",
      limitedDetail: "{{time}}可以再次获取。",
    },
    region: {
      title: "选择国家或地区",
      search: "按名称或区号搜索",
      hint: "其他国家或地区请搜索。",
      empty: "没有找到。请检查名称，或直接输入区号。",
      names: { CN: "中国大陆", HK: "香港", MO: "澳门", TW: "台湾", US: "美国" },
    },
    provider: { divider: "或", apple: "通过 Apple 继续", google: "通过 Google 继续" },
    consent: "登录即表示你同意《使用条款》和《隐私说明》。未满 14 岁请先征得家长同意。",
    code: {
      title: "输入验证码",
      subtitle: "六位验证码已发送到 {{phone}}。",
      label: "六位验证码",
      paste: "粘贴",
      nothingToPaste: "剪贴板里没有六位验证码。",
      checking: "正在验证",
      remainingAttempts_other: "还可以试 {{count}} 次",
      noAttempts: "次数已用完，请重新获取验证码。",
      countdown: "没收到？{{seconds}} 秒后可以重新发送。",
      resend: "重新发送验证码",
    },
    profile: {
      title: "介绍一下自己",
      subtitle: "填名字或昵称就可以。",
      submit: "继续",
      skip: "以后再填",
    },
    history: {
      title: "保留搜索记录吗？",
      subtitle_other: "这台设备上有 {{count}} 条游客搜索记录。如果是你的，可以保存到你的账号。",
      keep: "加入我的搜索记录",
      leave: "不是我的",
    },
    trial: {
      title: "7 天试用已开通",
      subtitle: "{{date}}前免费享有会员权益。到期自动结束，不会扣费。",
      start: "开始学习",
    },
  },
});
