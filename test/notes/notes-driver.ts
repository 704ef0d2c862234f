import type { AppDriver } from "../support/app-driver";

export function getPageTextInput({ page }: AppDriver, pageNumber = 1) {
  return page.getByLabel(`Text of page ${pageNumber}`, { exact: true });
}

/** Syncs by restarting the app, then opens the notes from the Library. */
export async function openNotes(app: AppDriver, title: string) {
  await app.launchApp();
  await app.openTab("Library");
  await app.getText(title).click();
  await getPageTextInput(app).waitFor();
}
