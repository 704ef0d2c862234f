import { defineStrings } from "../define-strings";

export const syncStrings = defineStrings({
  en: {
    title: "Sync",
    indicatorLabel: "Sync: {{state}}",
    syncNow: "Sync now",
    needsNetwork: "Connect to the internet to sync.",
    states: {
      synced: "Synced",
      syncing: "Syncing",
      offline: "Offline",
      waiting: "Waiting to sync",
      blocked: "Upload blocked",
    },
    stateMessages: {
      synced: "Everything on this phone is saved to your account.",
      syncing: "You can keep working while this finishes.",
      offline: "Nothing is waiting to be sent. New work syncs when you're back online.",
      waiting: "Your work is safe on this phone. It syncs as soon as Dogear can be reached.",
      blocked: "Some of your work is only on this phone for now. The rest still syncs.",
    },
    unsentChanges_one: "{{count, number}} change to send",
    unsentChanges_other: "{{count, number}} changes to send",
    unsentFiles_one: "{{count, number}} file to upload",
    unsentFiles_other: "{{count, number}} files to upload",
    blockedFiles_one: "{{count, number}} file waiting for room",
    blockedFiles_other: "{{count, number}} files waiting for room",
    refusedTitle_one: "{{count, number}} item couldn't be saved to your account",
    refusedTitle_other: "{{count, number}} items couldn't be saved to your account",
    quotaMessageWithOffer:
      "This stays on your phone and uploads once there is room. Delete something, or get 20 GB with Premium.",
    refusedMessage:
      "Nothing is lost from this phone. Shorten any very long text, and tell us in Feedback if this stays.",
    media: {
      none: "No photo",
      loading: "Loading photo",
      not_uploaded: "Not uploaded from your other phone yet",
      unreachable: "Connect to the internet to load this photo",
      uploading: "Uploading",
      blocked: "Not uploaded: storage is full",
      failed: "Couldn't be uploaded",
    },
    versions: {
      title: "Earlier versions",
      open_one: "{{count, number}} earlier version",
      open_other: "{{count, number}} earlier versions",
      explanation:
        "This was edited on two phones, so we kept both texts. If you restore one, the current text is kept here instead.",
      restore: "Restore",
      actionLabel: "{{action}}: version from {{time}}",
      restored: "Earlier version restored",
    },
    deletedTexts: {
      title: "Text from deleted items",
      explanation:
        "These were edited on one phone and deleted on another. Copy anything you still need.",
      clear: "Clear this list",
      cleared: "List cleared",
    },
  },
  zh: {
    title: "同步",
    indicatorLabel: "同步：{{state}}",
    syncNow: "立即同步",
    needsNetwork: "联网后才能同步。",
    states: {
      synced: "已同步",
      syncing: "同步中",
      offline: "离线",
      waiting: "等待同步",
      blocked: "上传受阻",
    },
    stateMessages: {
      synced: "内容都已保存到你的账号。",
      syncing: "同步期间可以继续使用。",
      offline: "没有待同步的内容。新内容会在联网后自动同步。",
      waiting: "内容已保存在手机上，连上折角后会自动同步。",
      blocked: "部分内容暂时只保存在这台手机上，其余内容照常同步。",
    },
    unsentChanges_other: "{{count}} 项修改待同步",
    unsentFiles_other: "{{count}} 个文件待上传",
    blockedFiles_other: "{{count}} 个文件等待空间",
    refusedTitle_other: "{{count}} 项内容没能保存到账号",
    quotaMessageWithOffer:
      "内容仍保存在手机上，有空间后会自动上传。请删除一些内容，或开通会员获得 20 GB。",
    refusedMessage:
      "手机上的内容不会丢失。请缩短特别长的文字；如果仍未解决，请通过意见反馈告诉我们。",
    media: {
      none: "没有照片",
      loading: "照片加载中",
      not_uploaded: "另一台手机还没上传这张照片",
      unreachable: "联网后即可查看这张照片",
      uploading: "上传中",
      blocked: "未上传：云端空间已满",
      failed: "上传失败",
    },
    versions: {
      title: "历史版本",
      open_other: "{{count}} 个历史版本",
      explanation: "这段内容在两台手机上都修改过，两份文字都已保留。恢复后，当前文字会改存在这里。",
      restore: "恢复",
      actionLabel: "{{action}}：{{time}} 的版本",
      restored: "已恢复历史版本",
    },
    deletedTexts: {
      title: "已删除内容中的文字",
      explanation: "这些内容在一台手机上修改过，又在另一台上被删除。还需要的文字可以复制下来。",
      clear: "清空列表",
      cleared: "已清空",
    },
  },
});
