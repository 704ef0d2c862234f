import type { AppDriver } from "../support/app-driver";
import { SAMPLE_QUESTION, searchByCamera, searchByText } from "../support/app-search";
import { expect, test } from "../support/app-test";

function getSearchRows({ page }: AppDriver) {
  return page.getByTestId("search-row").filter({ visible: true });
}

async function openHistoryWith(app: AppDriver, texts: string[]) {
  for (const text of texts) {
    await searchByText(app, text);
    await app.page.getByTestId("answer").waitFor();
    await app.getButton("Back").click();
  }
  await app.getButton("See all").click();
}

test.beforeEach(({ app }) => app.launchApp());

test("an offline search survives a restart and is sent once on reconnect", async ({
  app,
  page,
}) => {
  await app.setAirplaneMode(true);
  await searchByCamera(app, SAMPLE_QUESTION.photo);
  await expect(page.getByRole("heading", { name: "Waiting for network" })).toBeVisible();
  await app.launchApp();
  await expect(getSearchRows(app)).toContainText("Waiting for network");

  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await app.setAirplaneMode(false);

  await expect(getSearchRows(app)).toContainText("Same question");
  await expect(app.getText("9 searches left today")).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith("/search"))).toHaveLength(1);
});

test("a past search reopens offline", async ({ app, page }) => {
  await openHistoryWith(app, [SAMPLE_QUESTION.stem]);
  await app.setAirplaneMode(true);
  await app.launchApp();

  await getSearchRows(app).click();

  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);
});

test("deleting one search can be undone", async ({ app }) => {
  await openHistoryWith(app, ["12 + 30", "56 - 14"]);
  await app.getButton("Delete this search").first().click();
  await expect(getSearchRows(app)).toHaveText([/12 \+ 30/]);

  await app.getButton("Undo").click();

  await expect(getSearchRows(app)).toHaveCount(2);
});

test("clearing History removes every search", async ({ app }) => {
  await openHistoryWith(app, ["12 + 30", "56 - 14"]);
  await app.getButton("Clear all").click();
  await app.getButton("Clear history").click();

  await expect(app.getText("No searches yet")).toBeVisible();
});
