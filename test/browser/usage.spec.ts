import { lived } from '@crews/core/habit.fixture';
import { expect, test } from './support/crewTest';

// React logs the crash that the test provokes.
test.use({ expectedErrors: /TypeError/ });

test('acceptance 12: counts and crashes are sent while the switch is on, and never once it is off', async ({
  server,
  newPhone,
}) => {
  const phone = await newPhone();
  const requests = [];
  phone.page.on(
    'request',
    (request) => request.url().startsWith(server.url) && requests.push(request),
  );
  await phone.page.clock.install();
  await phone.open({ standIns: { serverUrl: server.url } });
  await phone.press(/^Anonymous usage counts/);
  await expect(phone.role('switch')).toBeChecked();
  await phone.answer('Close');
  await phone.dev('data.load', [lived({ name: 'Therapy' })]);

  async function useAndCrash(mark) {
    await phone.tab('Today');
    await phone.press(mark);
    await phone.button('Undo').waitFor();
    await phone.dev('data.crash');
    expect(String((await phone.shared('Export')).buffer)).toContain('Therapy');
    await phone.press('Retry');
    await phone.setVisible(false);
    await phone.setVisible(true);
    await phone.page.clock.fastForward('06:00');
  }

  const answered = phone.page.waitForResponse((response) =>
    response.request().postData()?.includes('TypeError'),
  );
  await useAndCrash('Mark Therapy done');
  const response = await answered;
  expect(response.ok()).toBe(true);
  expect(response.request().headers()).not.toHaveProperty('authorization');
  expect(response.request().postDataJSON()).toMatchObject({
    events: { dayMarked: 1 },
    screens: { Today: 1 },
  });

  await phone.tab('Settings');
  const toggle = phone.role('switch', 'Send usage counts and crash reports');
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  expect(requests.map((request) => request.postData()).join()).not.toContain('Therapy');
  requests.length = 0;

  await useAndCrash('Clear the mark for Therapy');
  await phone.restart();
  await useAndCrash('Mark Therapy done');
  await phone.tab('Settings');
  await expect(toggle).not.toBeChecked();
  expect(requests).toEqual([]);
});
