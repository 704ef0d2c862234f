import { defineStrings } from "../define-strings";

export const accountStrings = defineStrings({
  en: {
    guest: {
      title: "You're using Dogear as a guest",
      message: "Sign in to keep a mistake book, scan pages and get 7 days of Premium free.",
    },
    profile: {
      title: "Profile",
      edit: "Edit profile",
      noName: "Add your name",
      noGrade: "Choose your grade",
      name: "Name",
      nameRequired: "Enter a name or a nickname.",
      nameTooLong: "Use {{limit}} characters or fewer.",
      grade: "Grade",
      gradeRequired: "Choose your grade, or Teacher.",
      saved: "Profile saved",
    },
    theme: { title: "Theme", system: "System", light: "Light", dark: "Dark" },
    language: "Language",
    feedbackDetail: "Send us an idea or report a problem",
    privacyDetail: "What we keep, for you and your parents",
    termsDetail: "The rules for using Dogear",
    version: "Dogear {{version}}",
    signOut: {
      action: "Sign out",
      title: "Sign out?",
      message:
        "Nobody else using this device will see your work. Anything not yet synced is kept here until you sign back in.",
    },
    deletion: {
      action: "Delete account",
      title: "Delete your account?",
      message:
        "You'll be signed out on every device. Your mistakes, documents, History, favorites and any remaining Premium are erased for good within 30 days.",
      confirm: "Delete everything",
      keep: "Keep my account",
      done: "Your account has been deleted.",
    },
  },
  zh: {
    guest: {
      title: "你正在以游客身份使用",
      message: "登录后可以整理错题、扫描资料，还能免费获得 7 天会员。",
    },
    profile: {
      title: "个人资料",
      edit: "编辑个人资料",
      noName: "填写名字",
      noGrade: "选择年级",
      name: "名字",
      nameRequired: "请填写名字或昵称。",
      nameTooLong: "最多 {{limit}} 个字。",
      grade: "年级",
      gradeRequired: "请选择年级，或选择“教师”。",
      saved: "资料已保存",
    },
    theme: { title: "外观", system: "跟随系统", light: "浅色", dark: "深色" },
    language: "语言",
    feedbackDetail: "告诉我们你的想法或遇到的问题",
    privacyDetail: "写给你和家长：我们保存什么",
    termsDetail: "使用折角的规则",
    version: "折角 {{version}}",
    signOut: {
      action: "退出登录",
      title: "退出登录吗？",
      message: "其他使用这台设备的人看不到你的内容。尚未同步的内容会留在这里，等你再次登录。",
    },
    deletion: {
      action: "注销账号",
      title: "注销账号吗？",
      message:
        "所有设备会立即退出登录。你的错题、资料、搜索记录、收藏和剩余会员时长将在 30 天内永久删除。",
      confirm: "永久删除",
      keep: "保留账号",
      done: "账号已注销。",
    },
  },
});
