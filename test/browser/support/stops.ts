import { day, idOf } from '@crews/core/habit.fixture';
import { NOW } from './Phone';

const TODAY = day(NOW.slice(0, 10));
const [timed, limited, challenge] = [0, 1, 2].map((order) => ({ habitId: idOf(order) }));
const SHEET = { name: '1.csv', buffer: Buffer.from('Date,Tango\n2027-01-18,1\n2027-01-19,1\n') };

const tab = (screen) => ({ name: 'Tabs', params: { screen } });
const route = (name, params) => ({ name, params });

/** Presses the button with this key, which opens a sheet. */
const sheet = (key, values) => async (phone, t) => {
  await phone.press(t(key, values));
  await phone.role('dialog').waitFor();
};

const shows = (key, values) => (phone, t) => phone.text(t(key, values)).first().waitFor();

/** By name: where to go, and what to do or wait for there. */
export const stopsOfNewcomer = ({ code }) => ({
  'first run': [tab('Today')],
  'no crew': [tab('Crews')],
  'sign-in': [route('SignIn'), shows('signIn.email')],
  'wrong code': [route('Join', { code: '1' }), shows('serverErrors.inviteNotFound')],
  invitation: [route('Join', { code }), shows('crews.seesTitle')],
  paywall: [route('Paywall', { reason: 'habits' }), shows('pro.products.pro_lifetime.detail')],
});

export const stopsOfAdmin = ({ crewId }) => ({
  today: [tab('Today')],
  month: [tab('Month'), shows('status.missed')],
  year: [tab('Year'), shows('status.missed')],
  'list of days': [
    tab('Year'),
    async (phone) => {
      await phone.button(/Yoga.*2027/).press('Enter');
      await phone.role('dialog').waitFor();
    },
  ],
  board: [tab('Crews')],
  member: [
    tab('Crews'),
    async (phone) => {
      await phone.row('Ben').click();
      await phone.role('dialog').waitFor();
    },
  ],
  settings: [tab('Settings')],
  pause: [tab('Settings'), sheet('pause.all')],
  question: [tab('Settings'), sheet('account.delete.action')],
  'habit day': [route('HabitDay', { ...timed, day: TODAY })],
  'break day': [route('HabitDay', { ...limited, day: TODAY })],
  editor: [route('HabitEditor', { suggestion: 'water' })],
  history: [route('History', timed), shows('status.missed')],
  challenge: [route('Challenge', challenge)],
  streak: [route('Streak', timed)],
  insights: [
    route('Insights', timed),
    (phone, t) => phone.radio(t('insights.scales.months')).click(),
  ],
  notes: [route('Notes', timed), shows('notes.count', { count: 1 })],
  timer: [route('Timer', timed)],
  recap: [route('Recap', { period: 'year', day: TODAY }), shows('recap.signature')],
  print: [route('Print', { month: day('2027-01-01') })],
  archive: [route('Archive')],
  order: [route('Order')],
  themes: [route('Themes')],
  language: [route('Language')],
  snapshots: [route('Snapshots'), shows('snapshots.about')],
  import: [route('Import')],
  'import preview': [
    route('Import'),
    async (phone, t) => {
      await phone.pick(t('importing.choose'), SHEET);
      await phone.role('checkbox', /Tango/).waitFor();
    },
  ],
  profile: [route('Profile')],
  blocked: [route('Blocked')],
  scan: [route('Scan')],
  invite: [route('Invite', { crewId })],
  'crew settings': [route('CrewSettings', { crewId })],
  'crew editor': [route('CrewEditor', { crewId })],
  moderation: [route('Moderation', { crewId }), shows('moderation.kinds.photo')],
  'photo post': [route('PhotoPost', { crewId })],
  story: [route('Story', { crewId })],
  comments: [route('Story', { crewId }), sheet('comments.count', { count: 1 })],
});
