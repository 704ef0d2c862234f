import { readFileSync } from "node:fs";
import path from "node:path";
import type { AppDriver } from "./app-driver";

/** A question of Dogear's own bank, and a photo of it. */
export const SAMPLE_QUESTION = {
  stem: "A farmer keeps chickens and rabbits. Together they have 39 heads and 104 legs. How many chickens and how many rabbits are there?",
  answer: "26 chickens and 13 rabbits",
  photo: readFileSync(path.join(__dirname, "../../dev/samples/question-english.jpg")),
};

/** Opens the question camera from Home, showing `photo`. */
export async function openQuestionCamera(app: AppDriver, photo: Buffer) {
  await app.setCameraPhoto(photo);
  await app.getButton(/^Snap a question/).click();
  await app.waitForCamera();
}

/** Photographs `photo` from Home and searches all of it. */
export async function searchByCamera(app: AppDriver, photo: Buffer) {
  await openQuestionCamera(app, photo);
  await app.getButton("Take photo").click();
  await app.getButton("Use the whole photo").click();
  await app.getButton("Search").click();
}

/** Types `text` from Home and searches it. */
export async function searchByText(app: AppDriver, text: string) {
  await app.getButton("Type a question").click();
  await app.page.getByRole("textbox", { name: "Your question" }).fill(text);
  await app.getButton("Search").click();
}
