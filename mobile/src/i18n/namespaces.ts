import { accountStrings } from "./strings/account";
import { captureStrings } from "./strings/capture";
import { commonStrings } from "./strings/common";
import { errorsStrings } from "./strings/errors";
import { explainStrings } from "./strings/explain";
import { exportStrings } from "./strings/export";
import { favoritesStrings } from "./strings/favorites";
import { feedbackStrings } from "./strings/feedback";
import { historyStrings } from "./strings/history";
import { homeStrings } from "./strings/home";
import { knowledgeStrings } from "./strings/knowledge";
import { legalStrings } from "./strings/legal";
import { libraryStrings } from "./strings/library";
import { membershipStrings } from "./strings/membership";
import { mistakesStrings } from "./strings/mistakes";
import { notesStrings } from "./strings/notes";
import { pickStrings } from "./strings/pick";
import { reviewStrings } from "./strings/review";
import { scannerStrings } from "./strings/scanner";
import { searchStrings } from "./strings/search";
import { shareStrings } from "./strings/share";
import { signInStrings } from "./strings/sign-in";
import { syncStrings } from "./strings/sync";
import { translateStrings } from "./strings/translate";
import { welcomeStrings } from "./strings/welcome";

export const namespaces = {
  account: accountStrings,
  capture: captureStrings,
  common: commonStrings,
  errors: errorsStrings,
  explain: explainStrings,
  export: exportStrings,
  favorites: favoritesStrings,
  feedback: feedbackStrings,
  history: historyStrings,
  home: homeStrings,
  knowledge: knowledgeStrings,
  legal: legalStrings,
  library: libraryStrings,
  membership: membershipStrings,
  mistakes: mistakesStrings,
  notes: notesStrings,
  pick: pickStrings,
  review: reviewStrings,
  scanner: scannerStrings,
  search: searchStrings,
  share: shareStrings,
  signIn: signInStrings,
  sync: syncStrings,
  translate: translateStrings,
  welcome: welcomeStrings,
};
