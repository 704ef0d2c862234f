export const chineseErrors = {
  UNEXPECTED: {
    title: "出了点问题",
    message: "折角遇到了故障，已保存的内容不受影响，请重试。",
  },
  NETWORK_UNAVAILABLE: {
    title: "连不上折角",
    message: "网络可能断开了，请检查网络后重试。",
  },
  NETWORK_TIMEOUT: {
    title: "等待太久了",
    message: "网络比较慢，请到信号好的地方再试。",
  },
  DEVICE_STORAGE_FULL: {
    title: "手机空间不足",
    message: "这次没能保存，请清理手机空间后重试。",
  },
  INVALID_REQUEST: {
    title: "没能发送",
    message: "其中有折角无法处理的内容，请检查后重试。",
  },
  DEVICE_ID_REQUIRED: {
    title: "无法识别这台手机",
    message: "请关闭折角，重新打开后再试。",
  },
  EMPTY_FILE: {
    title: "这个文件是空的",
    message: "里面没有图片，请换一张或重新拍摄。",
  },
  TEXT_TOO_LONG: {
    title: "文字太长了",
    message: "请删减一些，或分几次发送。",
  },
  SAME_LANGUAGE: {
    title: "请选择两种不同的语言",
    message: "原文已经是这种语言了，请换一种目标语言。",
  },
  INVALID_PHONE: {
    title: "手机号好像不对",
    message: "请检查地区和号码后重试。",
  },
  CODE_INCORRECT: {
    title: "验证码不正确",
    message: "请核对短信里的六位数字后重试。",
  },
  CODE_EXPIRED: {
    title: "验证码已失效",
    message: "验证码五分钟内有效，且只能用一次，请重新获取。",
  },
  CODE_ATTEMPTS_EXCEEDED: {
    title: "输错次数太多",
    message: "这个验证码已不能使用，请重新获取。",
  },
  INVALID_IDENTITY_TOKEN: {
    title: "登录未通过验证",
    message: "无法确认这个账号，请重试或改用手机号登录。",
  },
  INVALID_RECEIPT: {
    title: "购买未通过验证",
    message: "商店凭证无效。如果已扣款，请点“恢复购买”。",
  },
  ACCOUNT_DELETED: {
    title: "这个账号已注销",
    message: "本机上该账号的内容也已清除。重新登录可以创建新账号。",
  },
  UNAUTHENTICATED: {
    title: "请重新登录",
    message: "你已退出登录，未同步的内容会保留到你再次登录。",
  },
  NOT_FOUND: {
    title: "内容不存在",
    message: "它可能已被删除，请返回选择其他内容。",
  },
  RECEIPT_ALREADY_USED: {
    title: "这笔购买属于另一个账号",
    message: "请用购买时的账号登录。",
  },
  PURCHASE_PENDING: {
    title: "有一笔购买还在确认中",
    message: "确认完成后才能再次购买，可以试试“恢复购买”。",
  },
  QUOTA_EXCEEDED: {
    title: "云端空间已满",
    message: "内容仍保存在手机上，有空间后会自动上传。请删除一些内容来腾出空间。",
  },
  FILE_TOO_LARGE: {
    title: "文件太大了",
    message: "照片不能超过 10 MB 或 6000 万像素。请换一张小一些的，或直接用折角拍摄。",
  },
  REQUEST_TOO_LARGE: {
    title: "一次发送的内容太多",
    message: "请删减后重试。",
  },
  UNREADABLE_IMAGE: {
    title: "打不开这张图片",
    message: "请选择 JPEG、PNG 或 WebP 图片，或重新拍摄。",
  },
  TRUNCATED_IMAGE: {
    title: "照片不完整",
    message: "文件可能在下载时中断了，请重新保存或重新拍摄。",
  },
  NO_QUESTION_FOUND: {
    title: "没有找到题目，请重拍",
    message: "请在光线充足处把整道题放进框里。这次不计入搜题次数。",
  },
  NO_TEXT_FOUND: {
    title: "没有找到文字",
    message: "请在光线充足处靠近一些重拍，或者直接输入文字。",
  },
  UNSUPPORTED_LANGUAGE: {
    title: "没能判断出语言",
    message: "如果它是列表里的八种语言之一，请手动选择原文的语言。",
  },
  DAILY_LIMIT_REACHED: {
    title: "今天的 10 次拍照搜题已用完",
    message: "零点后恢复。会员不限次数，输入文字搜题始终免费。",
  },
  AI_LIMIT_REACHED: {
    title: "今天的次数用完了",
    message: "翻译和 AI 讲解今天已达上限，请明天再试。",
  },
  RATE_LIMITED: {
    title: "操作太频繁了",
    message: "请稍等片刻再试。",
  },
  INTERNAL_ERROR: {
    title: "服务器出了点问题",
    message: "不是你的操作有误，请稍后重试。",
  },
  BUSY: {
    title: "折角正忙",
    message: "现在使用的人很多，请稍后重试。",
  },
  SERVICE_UNAVAILABLE: {
    title: "服务暂时不可用",
    message: "你的内容都在手机上，请过几分钟再试。",
  },
  STORAGE_UNAVAILABLE: {
    title: "暂时无法存取文件",
    message: "内容不会丢失，请过几分钟再试。",
  },
  SMS_UNAVAILABLE: {
    title: "验证码没能发出",
    message: "短信服务暂时不可用，请稍后重试或换一种方式登录。",
  },
  SIGN_IN_UNAVAILABLE: {
    title: "这种登录方式暂不可用",
    message: "请稍后重试或换一种方式登录。",
  },
  BILLING_UNAVAILABLE: {
    title: "暂时无法购买",
    message: "现在连不上商店，请稍后重试。",
  },
  EXPLANATION_UNAVAILABLE: {
    title: "暂时无法讲解，请稍后再试",
    message: "现在没能为这道题生成讲解。",
  },
  TRANSLATION_UNAVAILABLE: {
    title: "暂时无法翻译，请稍后再试",
    message: "没有得到完整的译文，原文已保留。",
  },
  LANGUAGE_UNAVAILABLE: {
    title: "暂不能识别这种语言",
    message: "服务器还没有安装这种语言，你可以直接输入文字。",
  },
};
