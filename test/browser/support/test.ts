import { test as base, expect } from '@playwright/test';
import { guard } from './guards';
import { Phone } from './Phone';

export { expect };

/** Gives a function that makes a phone with a database of its own, from Playwright's context options. */
export async function providePhones({ browser, expectedErrors }, use) {
  const opened = [];
  await use(async (options = {}) => {
    const context = await browser.newContext(options);
    opened.push({ context, faults: guard(context) });
    return new Phone(await context.newPage());
  });
  const faults = opened
    .flatMap(({ faults }) => faults)
    .filter((fault) => !expectedErrors?.test(fault));
  await Promise.all(opened.map(({ context }) => context.close()));
  expect(faults).toEqual([]);
}

export const test = base.extend({
  /** Console errors that a test provokes on purpose, such as the browser's note of a refused request. */
  expectedErrors: [null, { option: true }],
  newPhone: providePhones,
  phone: async ({ newPhone }, use) => use(await newPhone()),
});
