const { expect } = require('@playwright/test');

const { listAccessibilityViolations } = require('./accessibility');

/** A Monday afternoon in the configured time zone. */
const DEFAULT_NOW = '2027-01-11T15:30:00-05:00';
const ANIMATION_MS = 500;
const NOTCHED_PHONE_MIN_HEIGHT = 800;

/** Operates the preview by role and label, as a user of a screen reader would. */
class AppDriver {
  allowedConsolePatterns = [];

  constructor(page) {
    this.page = page;
  }

  /** `demo` holds the options of createDemoSnapshot. With `now: null` the clock is the real one, like the server's. */
  async open({ now = DEFAULT_NOW, demo } = {}) {
    if (now) await this.page.clock.install({ time: now });
    const isNotched = this.page.viewportSize().height >= NOTCHED_PHONE_MIN_HEIGHT;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isNotched ? { top: 47, bottom: 34 } : { top: 20 },
    });
    await this.page.goto('/');
    await this.getControl('button', 'Get started').waitFor();
    if (!demo) return;

    await this.page.evaluate((options) => globalThis.evenpaceDev.loadDemoData(options), demo);
    // Rendered last, together with the background effects.
    await this.getText('Today’s reminders').waitFor();
  }

  /** Relaunches the app, optionally at the instant `now`. */
  async restart({ now } = {}) {
    if (now) await this.page.clock.setSystemTime(now);
    await this.page.reload();
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  pressRadio(name) {
    return this.getControl('radio', name).click();
  }

  pressCheckbox(name) {
    return this.getControl('checkbox', name).click();
  }

  pressSwitch(name) {
    return this.getControl('switch', name).click();
  }

  pressTab(name) {
    return this.getControl('tab', name).click();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Opens the date or time chip named `label`, and picks `value` (`YYYY-MM-DD` or `HH:mm`). */
  async pickValue(label, value) {
    await this.pressButton(new RegExp(`^${label}, `));
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.pressButton('Done');
  }

  /** Presses `buttonName` and answers the file picker with `file`: a path, or `{ name, mimeType, buffer }`. */
  async chooseFile(buttonName, file) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(file);
  }

  async swipeLeft(rowName) {
    const row = this.getControl('button', rowName);
    await row.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 8, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 3, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  async scrollBy(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width - 8, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Writes build/screenshots/<width>/<name>.png, and checks the screen with axe. */
  async captureScreen(name) {
    await this.page.waitForTimeout(ANIMATION_MS);
    await this.page.screenshot({
      path: `build/screenshots/${this.page.viewportSize().width}/${name}.png`,
      style: '[aria-label="Developer menu"] { display: none !important }',
    });
    expect.soft(await listAccessibilityViolations(this.page), `Accessibility of ${name}`).toEqual([]);
  }
}

module.exports = { AppDriver };
