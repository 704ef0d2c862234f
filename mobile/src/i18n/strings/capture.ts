import { defineStrings } from "../define-strings";

export const captureStrings = defineStrings({
  en: {
    title: "Snap a question",
    cropTitle: "Crop question",
    questionHint: "Drag the box around one whole question.",
    galleryHint: "You can also choose a photo from your gallery.",
    shutter: "Take photo",
    gallery: "Choose from gallery",
    torch: "Flashlight",
    retake: "Retake",
    search: "Search",
    rotate: "Rotate",
    wholePhoto: "Use the whole photo",
    photo: "Your photo",
    enlarge: "Enlarge: {{label}}",
    openSettings: "Open settings",
    denied: {
      title: "Dogear can't use the camera",
      message: "It needs the camera to photograph your work. Allow it in your phone's settings.",
    },
    unavailable: {
      title: "The camera didn't start",
      message: "Another app may be using it. Close that app, then open this screen again.",
    },
  },
  zh: {
    title: "拍照搜题",
    cropTitle: "框选一道题",
    questionHint: "拖动选框，框住一道完整的题。",
    galleryHint: "也可以从相册里选一张照片。",
    shutter: "拍照",
    gallery: "从相册选择",
    torch: "手电筒",
    retake: "重拍",
    search: "搜索",
    rotate: "旋转",
    wholePhoto: "使用整张照片",
    photo: "你的照片",
    enlarge: "放大：{{label}}",
    openSettings: "打开设置",
    denied: {
      title: "折角无法使用相机",
      message: "拍摄题目和书页需要相机权限，请在手机设置里允许。",
    },
    unavailable: {
      title: "相机没能启动",
      message: "可能有其他应用正在使用相机，请关闭它后重新打开本页。",
    },
  },
});
