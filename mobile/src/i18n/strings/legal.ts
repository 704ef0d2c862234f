import { defineStrings } from "../define-strings";

export const legalStrings = defineStrings({
  en: {
    summaryTitle: "In short",
    contact: "Questions? Write to us",
    privacy: {
      title: "Privacy notice",
      summary:
        "Your schoolwork is yours. Dogear keeps it so that you can study with it. There are no ads and no tracking, and other users can't see it.",
      sections: [
        {
          title: "If you are a guest",
          body: "We read the question in your photo and don't keep the photo. Your History stays on this device. A random number made by the app lets us count your searches for the day.",
        },
        {
          title: "If you sign in",
          body: "We keep your phone number, or the identifier that Apple or Google gives us, with your name and grade. We also keep what you save: mistakes, scanned pages, notes, favorites, translations and History. Saved photos don't record where they were taken.",
        },
        {
          title: "Camera and photos",
          body: "The camera is on only while you are on a capture screen. From your gallery, Dogear opens only the pictures that you choose. Try to keep faces and addresses out of your photos.",
        },
        {
          title: "Who else is involved",
          body: "A text-message carrier delivers your sign-in code. Apple or Google confirms who you are if you sign in with them. Apple also gives us a key, which we use only to disconnect Dogear from your Apple Account when you delete your account. The store takes payments and tells us what was bought, never your card details. Text is read, translated and explained on Dogear's own servers.",
        },
        {
          title: "Feedback and logs",
          body: "Feedback and its screenshot are stored and emailed to the Dogear team. Our servers log the network address of each request, to find faults and stop abuse.",
        },
        {
          title: "For parents",
          body: "A child under 14 needs your permission to sign in. You can see everything saved in the account by opening it together, and correct the name and grade in Account. For any other request, write to us through Feedback and say how to reach you.",
        },
        {
          title: "Deleting your data",
          body: "Delete account, in Account, signs out every device at once and erases the account's records and files from our servers within 30 days. Signing out only hides your work on this device until you return.",
        },
      ],
    },
    terms: {
      title: "Terms of use",
      summary:
        "Use Dogear to understand your homework, check answers before you trust them, and ask a parent before you pay.",
      sections: [
        {
          title: "Learn honestly",
          body: "Try the question first, and follow your school's rules. Don't use Dogear in a test.",
        },
        {
          title: "Answers can be wrong",
          body: "A photo can be misread, and a similar question can have a different answer. Compare the question we show with yours. Text labeled as generated was written by a computer and hasn't been checked by a teacher.",
        },
        {
          title: "What you scan",
          body: "You own your notes and photos, and you allow us to store and process them to run the app for you. Scan books for your own study, and share only what you are allowed to share. Don't upload anything illegal or hurtful.",
        },
        {
          title: "Free use and Premium",
          body: "Free use includes 10 photo searches a day and, with an account, 500 MB of storage. Premium removes the search limit and gives 20 GB. A new account gets 7 days of Premium, which ends without a charge. When Premium ends nothing is deleted, but uploads wait while you are over the free storage.",
        },
        {
          title: "Payments, for parents",
          body: "The monthly plan renews until you cancel it in the store, at least 24 hours before a renewal. Deleting the app or the account doesn't cancel it. The other plans are single payments. A refund ends Premium, and Restore purchases brings back any other time you paid for.",
        },
        {
          title: "Your account",
          body: "Never tell anyone your sign-in code. If you are under 14, a parent or guardian must agree to these terms for you. You can delete your account at any time.",
        },
      ],
    },
  },
  zh: {
    summaryTitle: "简单来说",
    contact: "有疑问？联系我们",
    privacy: {
      title: "隐私说明",
      summary:
        "你的学习资料属于你。折角保存它们，只是为了方便你学习。这里没有广告，没有追踪，其他用户也看不到。",
      sections: [
        {
          title: "如果你是游客",
          body: "我们只识别照片里的题目，不保存照片。搜索记录只留在这台设备上。应用会生成一个随机编号，用来计算当天的搜题次数。",
        },
        {
          title: "如果你登录了",
          body: "我们会保存你的手机号（或 Apple、Google 提供的标识）、名字和年级，以及你存下的错题、扫描页、笔记、收藏、翻译和搜索记录。保存的照片不含拍摄地点。",
        },
        {
          title: "相机和相册",
          body: "相机只在拍摄页面开启。折角只会打开你在相册里选中的图片。拍照时请尽量避开人脸和住址。",
        },
        {
          title: "还有谁参与",
          body: "验证码由短信服务商发送。用 Apple 或 Google 登录时，由它们确认你的身份。Apple 还会提供一个凭证，我们只在你注销账号时用它解除授权。付款由商店处理，我们只知道买了什么，不会得到银行卡信息。文字识别、翻译和讲解都在折角自己的服务器上完成。",
        },
        {
          title: "反馈和日志",
          body: "反馈及其截图会被保存，并通过邮件发给折角团队。服务器会记录每次请求的网络地址，用于排查故障和防止滥用。",
        },
        {
          title: "写给家长",
          body: "未满 14 岁的孩子登录前需要得到您的同意。您可以和孩子一起打开账号，查看保存的全部内容，并在“我的”里更正名字和年级。如有其他要求，请通过意见反馈告诉我们，并留下联系方式。",
        },
        {
          title: "删除数据",
          body: "在“我的”里注销账号后，所有设备会立即退出登录，账号的记录和文件会在 30 天内从服务器删除。退出登录只会在这台设备上隐藏你的内容，再次登录即可看到。",
        },
      ],
    },
    terms: {
      title: "使用条款",
      summary: "用折角来弄懂作业，答案先核对再相信，付款前先问家长。",
      sections: [
        { title: "诚实学习", body: "先自己试一试，并遵守学校的规定。不要在考试中使用折角。" },
        {
          title: "答案可能出错",
          body: "照片可能识别有误，相似的题目也可能有不同的答案。请把我们显示的题目和你的题目对照一下。标有“生成”的内容由计算机写成，没有经过老师检查。",
        },
        {
          title: "你扫描的内容",
          body: "笔记和照片归你所有，你允许我们为提供服务而保存和处理它们。扫描书籍仅限自己学习使用，只分享你有权分享的内容。不要上传违法或伤害他人的内容。",
        },
        {
          title: "免费版和会员",
          body: "免费版每天可拍照搜题 10 次，登录后有 500 MB 存储空间。会员搜题不限次数，存储空间为 20 GB。新账号赠送 7 天会员，到期不扣费。会员结束后内容不会被删除，但超出免费空间时会暂停上传。",
        },
        {
          title: "付款须知（写给家长）",
          body: "连续包月会自动续费，如需取消，请在续费前至少 24 小时到商店操作。删除应用或注销账号不会取消续费。其他方案都是一次性付款。退款后会员随即结束，其余已付费的时长可通过“恢复购买”找回。",
        },
        {
          title: "你的账号",
          body: "不要把验证码告诉任何人。未满 14 岁的用户须由家长或监护人同意本条款。你可以随时注销账号。",
        },
      ],
    },
  },
});
