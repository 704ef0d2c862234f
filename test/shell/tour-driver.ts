import type { InterfaceLanguage } from "@dogear/contract";
import type { Locator } from "@playwright/test";
import { source as axeSource } from "axe-core";
import path from "node:path";
import { i18n } from "../../mobile/src/i18n";
import type { AppDriver } from "../support/app-driver";
import { expect } from "../support/app-test";

const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 820: 1180 };
const CONFIGURATION_PATTERN = /^(en|zh),(light|dark),(320|390|820)(?:,(.+))?$/;
/** Matches a dotted key, a camel-case key or an unfilled placeholder. */
const RAW_KEY_PATTERN = /\b[a-z]{3,}\.[a-zA-Z]{2,}|\b[a-z]{3,}[A-Z][a-z]+|\{\{/;

function parseConfiguration(value = "zh,dark,320") {
  const match = CONFIGURATION_PATTERN.exec(value);
  if (!match) throw new Error(`TOUR must match ${CONFIGURATION_PATTERN}, but is "${value}".`);
  const [, language, themePreference, width, screenshotDirectory] = match;
  return {
    language: language as InterfaceLanguage,
    themePreference,
    viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] },
    screenshotDirectory,
  };
}

export const configuration = parseConfiguration(process.env.TOUR);
export const t = i18n.getFixedT(configuration.language);

/** Runs in the page. Lists the visible text that leaves the viewport outside a horizontal scroller. */
function listOverflowingTexts() {
  const isInScroller = (element: Element | null) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || isInScroller(element.parentElement));
  const isOutsideViewport = (element: Element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > window.innerWidth + 1;
  };
  return [...document.querySelectorAll("[dir=auto], button, svg")]
    .filter((element) => !element.closest("[aria-hidden=true]"))
    .filter((element) => isOutsideViewport(element) && !isInScroller(element))
    .map((element) => element.textContent || element.ariaLabel || element.tagName);
}

/** Runs in the page. */
async function listSeriousViolations() {
  const { violations } = await window.axe.run({
    resultTypes: ["violations"],
    iframes: false,
    preload: false,
    // A phone has no landmark regions.
    rules: { region: { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Finds controls by their string keys, so that the tour runs in either language. */
export class TourDriver {
  constructor(private readonly app: AppDriver) {}

  getButton(key: string, values = {}) {
    return this.app.getButton(t(key, values));
  }

  /** Finds a button whose name continues with a subtitle. One in a sheet comes last. */
  getRow(key: string) {
    return this.app.getButton(new RegExp(`^${t(key)} `)).last();
  }

  getByTestId(testId: string) {
    return this.app.page.getByTestId(testId).filter({ visible: true }).first();
  }

  async pressButtons(...keys: string[]) {
    for (const key of keys) await this.getButton(key).click();
  }

  async openTab(name: string, content?: Locator) {
    await this.app.openTab(t(`tabs.${name}`));
    const selectedTab = this.app.page.getByRole("tab", { selected: true });
    await expect(selectedTab).toHaveAccessibleName(t(`tabs.${name}`));
    await this.inspectScreen(name.toLowerCase(), content);
  }

  /** Presses `control`, which is a locator or a button's string key, and inspects what opens. */
  async openScreen(name: string, control: string | Locator, content?: Locator) {
    await (typeof control === "string" ? this.getButton(control) : control).click();
    await this.inspectScreen(name, content);
  }

  async visitScreen(name: string, control: string | Locator, content?: Locator) {
    await this.openScreen(name, control, content);
    await this.pressButtons("back");
  }

  async visitSheet(name: string, control: string | Locator) {
    await this.openScreen(name, control, this.getButton("close"));
    await this.pressButtons("close");
  }

  async inspectScreen(name: string, content?: Locator) {
    const { page } = this.app;
    await content?.waitFor();
    await expect(page.getByLabel(t("loading")).filter({ visible: true })).toHaveCount(0);

    if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axeSource);
    expect.soft(await page.evaluate(listSeriousViolations), `${name}: axe`).toEqual([]);
    expect.soft(await page.evaluate(listOverflowingTexts), `${name}: overflow`).toEqual([]);
    expect.soft(await page.innerText("body"), `${name}: raw key`).not.toMatch(RAW_KEY_PATTERN);

    if (!configuration.screenshotDirectory) return;
    await page.screenshot({
      path: path.join(configuration.screenshotDirectory, `${name}.png`),
      style: '[aria-label="Dev panel"] { display: none !important }',
    });
  }
}
