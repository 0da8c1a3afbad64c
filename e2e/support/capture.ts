import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const SETTLE_DELAY_MS = 400;
const HIDE_DEV_MENU = '[data-testid="dev-menu-button"] { display: none !important; }';

async function saveScreenshot(page: Page, directory: string, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${directory}/${name}.png`, style: HIDE_DEV_MENU });
}

/**
 * Applies or removes an imitation of a phone's largest text setting: 200% in sheets and full
 * screens, and 120% for dot-matrix text. A browser has no such setting.
 */
function setLargeText(isLarge: boolean): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  const isPanel = (element: HTMLElement): boolean =>
    element.closest('[data-testid="panel"]') !== null;
  const scaledStyles = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    const isDotMatrix = fontFamily.includes('Doto');
    const isChartText = element.closest('[data-testid="fixed-size-text"]') !== null;
    const isFixed = isDotMatrix ? size >= 40 : isChartText;
    const scale = isFixed ? 1 : isDotMatrix || isPanel(element) ? 1.2 : 2;
    return `font-size: ${size * scale}px; line-height: ${parseFloat(lineHeight) * scale}px;`;
  });
  elements.forEach((element, index) => {
    if (isLarge) {
      element.dataset.originalStyle = element.style.cssText;
      element.style.cssText += scaledStyles[index];
    } else if (element.dataset.originalStyle !== undefined) {
      element.style.cssText = element.dataset.originalStyle;
      delete element.dataset.originalStyle;
    }
  });
}

async function savePhoneScreenshots(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  async function emulatePhone({ viewport, insets }: typeof PHONE): Promise<void> {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  }
  await emulatePhone(SMALL_PHONE);
  await saveScreenshot(page, 'small', name);
  await emulatePhone(PHONE);
  await saveScreenshot(page, 'phone', name);
  await page.evaluate(() => globalThis.devControls?.setFontScale(2));
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(setLargeText, true);
  await saveScreenshot(page, 'large-text', name);
  await page.evaluate(setLargeText, false);
  await page.evaluate(() => globalThis.devControls?.setFontScale(1));
}

/**
 * Checks the current screen against WCAG 2.1 AA. With `SAVE_SCREENSHOTS` set it also saves the
 * screen under `screenshots/`: in three phone variants, or as it is in a desktop viewport.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (process.env.SAVE_SCREENSHOTS) {
    const isDesktop = (page.viewportSize()?.width ?? 0) > PHONE.viewport.width;
    await (isDesktop ? saveScreenshot(page, 'desktop', name) : savePhoneScreenshots(page, name));
  } else {
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
