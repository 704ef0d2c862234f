export const englishErrors = {
  UNEXPECTED: {
    title: "Something went wrong",
    message: "Dogear hit a problem. Your saved work is safe. Please try again.",
  },
  NETWORK_UNAVAILABLE: {
    title: "Can't reach Dogear",
    message: "You may be offline. Check your connection and try again.",
  },
  NETWORK_TIMEOUT: {
    title: "That took too long",
    message: "The connection is slow. Move closer to the signal and try again.",
  },
  DEVICE_STORAGE_FULL: {
    title: "This phone is out of space",
    message: "That couldn't be saved. Free some space on your phone and try again.",
  },
  INVALID_REQUEST: {
    title: "That couldn't be sent",
    message: "Part of it isn't something Dogear can accept. Check what you entered and try again.",
  },
  DEVICE_ID_REQUIRED: {
    title: "This phone wasn't recognized",
    message: "Close Dogear, open it again and retry.",
  },
  EMPTY_FILE: {
    title: "That file is empty",
    message: "There is no picture in it. Choose another photo or take a new one.",
  },
  TEXT_TOO_LONG: {
    title: "That text is too long",
    message: "Shorten it, or send it in parts.",
  },
  SAME_LANGUAGE: {
    title: "Pick two different languages",
    message: "The text is already in that language. Choose another one to translate into.",
  },
  INVALID_PHONE: {
    title: "That number doesn't look right",
    message: "Check the region and the digits, then try again.",
  },
  CODE_INCORRECT: {
    title: "That code isn't right",
    message: "Check the six digits in the text message and try again.",
  },
  CODE_EXPIRED: {
    title: "That code has expired",
    message: "A code lasts five minutes and works once. Ask for a new one.",
  },
  CODE_ATTEMPTS_EXCEEDED: {
    title: "Too many wrong tries",
    message: "This code no longer works. Ask for a new one.",
  },
  INVALID_IDENTITY_TOKEN: {
    title: "Sign-in wasn't confirmed",
    message: "We couldn't verify that account. Try again, or use your phone number.",
  },
  INVALID_RECEIPT: {
    title: "The purchase wasn't confirmed",
    message: "The store's receipt didn't check out. If you were charged, use Restore purchases.",
  },
  ACCOUNT_DELETED: {
    title: "This account was deleted",
    message: "Its work has been removed from this phone too. Sign in to start a new account.",
  },
  UNAUTHENTICATED: {
    title: "Please sign in again",
    message: "You've been signed out. Your unsent work is kept until you sign back in.",
  },
  NOT_FOUND: {
    title: "That's no longer here",
    message: "It may have been removed. Go back and choose another.",
  },
  RECEIPT_ALREADY_USED: {
    title: "That purchase is on another account",
    message: "Sign in with the account that bought it.",
  },
  PURCHASE_PENDING: {
    title: "A purchase is still pending",
    message: "We need to confirm it before you buy again. Try Restore purchases.",
  },
  QUOTA_EXCEEDED: {
    title: "Your storage is full",
    message:
      "This stays on your phone and uploads once there is room. Delete something to free up space.",
  },
  FILE_TOO_LARGE: {
    title: "That file is too large",
    message:
      "A photo can be up to 10 MB and 60 megapixels. Choose a smaller one, or take it with Dogear's camera.",
  },
  REQUEST_TOO_LARGE: {
    title: "That's too much to send at once",
    message: "Make it shorter and try again.",
  },
  UNREADABLE_IMAGE: {
    title: "That isn't a photo we can open",
    message: "Choose a JPEG, PNG or WebP picture, or take a new photo.",
  },
  TRUNCATED_IMAGE: {
    title: "Part of that photo is missing",
    message: "The file was cut off, perhaps while downloading. Save it again or take a new photo.",
  },
  NO_QUESTION_FOUND: {
    title: "No question found, retake",
    message: "Fit the whole question in the box, in good light. This didn't use up a search.",
  },
  NO_TEXT_FOUND: {
    title: "No words found",
    message: "Take the photo again, closer and in good light, or type the text.",
  },
  UNSUPPORTED_LANGUAGE: {
    title: "We couldn't tell the language",
    message: "If it is one of the eight in the list, choose it as the language to translate from.",
  },
  DAILY_LIMIT_REACHED: {
    title: "You've used today's 10 photo searches",
    message:
      "You get 10 more at midnight. Members have no limit, and typing a question is always free.",
  },
  AI_LIMIT_REACHED: {
    title: "That's all for today",
    message: "Today's limit for translations and AI explanations is used up. Try again tomorrow.",
  },
  RATE_LIMITED: {
    title: "That was a lot at once",
    message: "Wait a moment, then try again.",
  },
  INTERNAL_ERROR: {
    title: "Something went wrong on our side",
    message: "It wasn't anything you did. Try again in a moment.",
  },
  BUSY: {
    title: "Dogear is busy",
    message: "Lots of people are using it right now. Try again in a moment.",
  },
  SERVICE_UNAVAILABLE: {
    title: "Dogear is unavailable right now",
    message: "Your work is safe on this phone. Try again in a few minutes.",
  },
  STORAGE_UNAVAILABLE: {
    title: "Files can't be reached right now",
    message: "Nothing is lost. Try again in a few minutes.",
  },
  SMS_UNAVAILABLE: {
    title: "We couldn't send the code",
    message: "Text messages aren't going out right now. Try again later, or sign in another way.",
  },
  SIGN_IN_UNAVAILABLE: {
    title: "That way of signing in is unavailable",
    message: "Try again later, or sign in another way.",
  },
  BILLING_UNAVAILABLE: {
    title: "Purchases are unavailable",
    message: "The store can't be reached right now. Try again later.",
  },
  EXPLANATION_UNAVAILABLE: {
    title: "Explanation unavailable, try later",
    message: "No explanation could be written for this question just now.",
  },
  TRANSLATION_UNAVAILABLE: {
    title: "Translation unavailable, try later",
    message: "We didn't get a complete translation. Your text is kept.",
  },
  LANGUAGE_UNAVAILABLE: {
    title: "This language can't be read here",
    message: "It isn't installed on this Dogear server. You can type the text instead.",
  },
};
