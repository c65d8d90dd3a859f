import { remembered } from './remembered';

export const isSecondPhone = window !== window.top;

const address = remembered<string>(
  'secondPhoneUrl',
  process.env.EXPO_PUBLIC_SECOND_PHONE_URL ?? '',
);

export function toggleSecondPhone(): void {
  const open = document.getElementById('second');
  if (open) return open.remove();
  const frame = document.createElement('iframe');
  frame.id = 'second';
  frame.title = 'Second phone';
  frame.allow = 'clipboard-write';
  frame.src = address.get();
  document.body.append(frame);
}
