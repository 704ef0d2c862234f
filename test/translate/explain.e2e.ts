import { FAILURE_MARKER } from "@dogear/dev-server/model-server/model-server-stand-in";
import type { AppDriver } from "../support/app-driver";
import { searchByText } from "../support/app-search";
import { expect, test } from "../support/app-test";

const UNMATCHED_QUESTION = "How far does the kite string in the sketch sag below the lighthouse?";
const GENERATED_LABEL = "Generated, not from the bank";

function getTextField({ page }: AppDriver) {
  return page.getByRole("textbox", { name: "Question to explain" });
}

async function requestExplanation(app: AppDriver, confirmedText: string) {
  await app.launchApp();
  await searchByText(app, UNMATCHED_QUESTION);
  await app.getButton("Ask AI to explain").click();
  await expect(getTextField(app)).toHaveValue(UNMATCHED_QUESTION);
  await getTextField(app).fill(confirmedText);
  await app.getButton("Explain this question").click();
}

test("an explanation is shown with its label and the confirmed text", async ({ app, page }) => {
  await requestExplanation(app, `${UNMATCHED_QUESTION} The string is 40 m long.`);

  const answerCard = page.getByTestId("answer-card");
  await expect(answerCard).toContainText("STAND-IN, NOT AN EXPLANATION");
  await expect(answerCard).toContainText(GENERATED_LABEL);
  await expect(answerCard).toContainText("The string is 40 m long.");
  await app.getButton("Back").click();
  await expect(page.getByTestId("search-row")).toContainText(GENERATED_LABEL);
});

test("an empty reply shows the unavailable message and keeps the text", async ({ app }) => {
  await requestExplanation(app, `Why? ${FAILURE_MARKER}`);

  await expect(app.getText("Explanation unavailable, try later")).toBeVisible();
  await expect(getTextField(app)).toHaveValue(`Why? ${FAILURE_MARKER}`);
});
