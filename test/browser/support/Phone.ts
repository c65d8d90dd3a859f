import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** A Thursday, as in the pictures of the README. */
export const NOW = '2027-01-21T09:00:00Z';

/** One person's app, driven as they would drive it. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** `standIns` sets the dev entry's remembered state before the first start. */
  async open({ at = NOW, zone = null, habits = [], pro = false, path = '/', standIns = {} } = {}) {
    const clock = { aheadMs: at === null ? 0 : Date.parse(at) - Date.now(), zone };
    await this.page.addInitScript(
      (state) => {
        if (!location.protocol.startsWith('http')) return;
        for (const [name, value] of Object.entries(state))
          localStorage[`dev.${name}`] ??= JSON.stringify(value);
      },
      { clock, ...standIns },
    );
    await this.page.goto(process.env.APP_URL + path);
    await this.started();
    if (pro) await this.dev('data.setPlan', 'pro');
    if (habits.length > 0) await this.dev('data.load', habits);
    return this;
  }

  async started() {
    await this.page.getByRole('main').getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  async restart() {
    await this.page.goto(process.env.APP_URL);
    await this.started();
  }

  /** Calls one of the dev panel's controls, such as `clock.setZone`. */
  dev(control, ...values) {
    return this.page.evaluate(
      ([[group, name], values]) => window.dev[group][name](...values),
      [control.split('.'), values],
    );
  }

  setTime(instant) {
    return this.dev('clock.setTime', Date.parse(instant));
  }

  /** Sends the app to the background, or brings it back. */
  setVisible(visible) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      visible ? 'visible' : 'hidden',
    );
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  radio(name) {
    return this.role('radio', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  heading(name) {
    return this.role('heading', name);
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A habit's row on Today. Its name reads "Read, 20 of 20 pages, 3-day streak"; a ring's has a year. */
  row(habit) {
    return this.button(new RegExp(`^${habit}, (?!.*\\d{4}: )`));
  }

  async expectRow(habit, rest) {
    await expect(this.row(habit)).toHaveAccessibleName(`${habit}, ${rest}`);
  }

  tab(name) {
    return this.role('tab', name).click();
  }

  /** Presses buttons, one after another. */
  async press(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** Presses a button of the open sheet. */
  answer(name) {
    return this.role('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Keeps a button down until `held` shows, however slow the machine is. */
  async hold(name, held = this.text(/minimum done/)) {
    await this.button(name).hover();
    await this.page.mouse.down();
    await held.waitFor();
    await this.page.mouse.up();
  }

  /** Presses a button, and returns the file that the app shares. */
  async shared(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(button)]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  /** Presses a button, and answers the file picker with a path or `{ name, buffer }`. */
  async pick(button, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(button),
    ]);
    await chooser.setFiles(
      typeof file === 'string' ? file : { mimeType: 'application/octet-stream', ...file },
    );
  }

  /** Waits until two pictures in a row are alike, so that canvases and animations have settled. */
  async screenshot(path) {
    const take = () => this.page.screenshot({ path, style: '#panel { display: none }' });
    let last = await take();
    await expect
      .poll(async () => last.equals((last = await take())), { intervals: [250] })
      .toBe(true);
  }
}
