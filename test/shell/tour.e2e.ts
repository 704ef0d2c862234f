import { test as appTest } from "../support/app-test";
import { generatePhoneNumber } from "../support/test-accounts";
import { launchWithLibrary, launchWithStudyRecords, TOUR_TEXTS } from "./tour-data";
import { configuration, t, TourDriver } from "./tour-driver";

const { language, themePreference, viewport } = configuration;
const texts = TOUR_TEXTS[language];
const settings = { language, themePreference, isEdgeOverlayOn: false };

const test = appTest.extend<{ tour: TourDriver }>({
  tour: ({ app }, use) => use(new TourDriver(app)),
});
test.use({ viewport, settings, locale: language === "zh" ? "zh-CN" : "en-US" });

test.describe("first launch", () => {
  test.use({ settings: { ...settings, hasSeenWelcome: false } });

  test("tour of the welcome, a guest's screens and sign-in", async ({ app, page, tour }) => {
    await app.launchApp();
    await tour.inspectScreen("welcome");
    await tour.openScreen("guest-home", "welcome:skip");

    await tour.openScreen("type-question", "home:typeQuestion");
    await page.getByRole("textbox").fill(texts.unmatchedQuestion);
    await tour.openScreen(
      "no-match",
      "search:editor.search",
      tour.getButton("explain:offer.action"),
    );
    await tour.visitScreen("explain", "explain:offer.action");
    await tour.pressButtons("back");
    await app.openTab(t("tabs.Mistakes"));
    await tour.inspectScreen("guest-tab");

    const phone = generatePhoneNumber();
    await tour.openScreen("sign-in", "signIn");
    await page.getByLabel(t("signIn:phone.label")).fill(phone);
    const codeInput = page.getByRole("textbox", { name: t("signIn:code.label") });
    await tour.openScreen("sign-in-code", "signIn:phone.send", codeInput);
    const sms = await page.request.get(`${app.addresses.apiUrl}/dev/sms`, { params: { phone } });
    await codeInput.fill((await sms.json()).code);
    await tour.inspectScreen("sign-in-profile", tour.getButton("signIn:profile.skip"));
    await tour.openScreen("sign-in-history", "signIn:profile.skip");
    await tour.openScreen("trial", "signIn:history.keep", tour.getButton("signIn:trial.start"));
  });
});

test("tour of search, translation and the account", async ({ app, page, tour }) => {
  const question = await launchWithStudyRecords(app, language);
  await app.setCameraPhoto(question.photo);
  await tour.openScreen("camera", tour.getRow("home:snap"));
  await app.waitForCamera();
  await tour.openScreen("crop", "capture:shutter", tour.getButton("capture:wholePhoto"));
  await tour.pressButtons("capture:wholePhoto");
  await tour.openScreen("result", "capture:search", tour.getByTestId("answer"));
  const photo = tour.getButton("capture:enlarge", { label: t("search:yourPhoto") });
  await tour.visitScreen("photo", photo);
  await tour.visitScreen("share-question", "share", tour.getByTestId("question-card"));
  const knowledgePoint = tour.getByTestId("knowledge-points").getByRole("button").first();
  await tour.visitScreen("knowledge-point", knowledgePoint);

  await tour.pressButtons("back", "home:typeQuestion");
  await page.getByRole("textbox").fill(question.text.replace("500", "650"));
  await tour.openScreen("result-solved", "search:editor.search", tour.getByTestId("answer"));
  const firstMatch = page.getByRole("radio", { name: t("search:selector.match", { number: 1 }) });
  await tour.visitScreen("result-differs", firstMatch);
  await tour.inspectScreen("home");
  await tour.visitScreen("history", "home:seeAll");

  await tour.openScreen("translate-camera", "home:tools.translate");
  await app.waitForCamera();
  await tour.visitScreen(
    "translate-corners",
    "capture:shutter",
    tour.getButton("scanner:corners.reset"),
  );
  await tour.pressButtons("scanner:typeText");
  await tour.openScreen("translate", tour.getByTestId("translation-row"));
  await tour.visitSheet("translate-languages", tour.getRow("translate:target.label"));
  await tour.pressButtons("back");

  await tour.openTab("Account");
  await tour.visitScreen("profile", app.getButton(/^Mei/));
  await tour.visitScreen("membership", tour.getRow("membership"));
  await tour.visitScreen("feedback", tour.getRow("feedback:title"));
  await tour.visitScreen("privacy", tour.getRow("legal:privacy.title"));
  await tour.visitScreen("terms", tour.getRow("legal:terms.title"));
  await tour.visitSheet("delete-account", "account:deletion.action");
});

test("tour of the mistake book, review, Favorites and Export", async ({ app, tour }) => {
  await launchWithStudyRecords(app, language);
  await tour.openTab("Mistakes", tour.getByTestId("mistake-row"));
  await tour.visitSheet(
    "sync",
    tour.getButton("sync:indicatorLabel", { state: t("sync:states.synced") }),
  );
  await tour.openScreen("add-mistake", "mistakes:add.title");
  await tour.visitScreen("new-mistake", tour.getRow("mistakes:add.type"));
  await tour.openScreen("mistake", tour.getByTestId("mistake-row"));
  await tour.visitScreen("edit-mistake", "edit");
  await tour.visitScreen("cover-photo", "mistakes:photo.edit", tour.getByTestId("cover-canvas"));
  await tour.pressButtons("back");

  await tour.openScreen("review", "review:title");
  await tour.openScreen("review-answer", "review:showAnswer");
  await tour.visitScreen("practice", "review:practice.open");
  await tour.pressButtons("back");

  await tour.openTab("Favorites", tour.getByTestId("favorite-row"));
  await tour.visitScreen("question", tour.getByTestId("favorite-row"));
  await tour.visitScreen("recent-exports", "favorites:recentExports");
  await tour.pressButtons("mistakes:selection.start");
  await tour.openScreen("favorites-selection", "mistakes:selection.all");
  await tour.openScreen("export", "export", tour.getByTestId("preview-row"));
});

test("tour of the Library, the scanner and notes", async ({ app, tour }) => {
  await launchWithLibrary(app, language);
  await tour.openTab("Library", tour.getByTestId("document-row"));
  await tour.visitSheet(
    "document-menu",
    tour.getButton("library:menu", { title: texts.bookTitle }),
  );
  await tour.openScreen("scan-kind", "library:scan");
  await tour.visitScreen("scanner", tour.getRow("home:tools.pages"));
  await tour.visitScreen("reader", app.getText(texts.bookTitle));

  await tour.openScreen("document", app.getText(texts.paperTitle));
  await tour.openScreen("page-editor", tour.getByTestId("page-tile"));
  await tour.visitScreen("corners", "library:page.corners", tour.getButton("save"));
  await tour.visitScreen("retake", "capture:retake");
  await tour.visitScreen(
    "pick",
    "library:pickQuestions",
    tour.getByTestId("question-box-unselected"),
  );
  await tour.pressButtons("back", "back");

  await tour.openScreen("notes", app.getText(texts.notesTitle));
  await tour.openScreen("highlighter", "notes:highlight.tool");
  await tour.visitSheet("share-notes", "share");
});
