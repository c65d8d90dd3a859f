import { useWatched } from '@crews/app/src/hooks/useWatched';
import type { LocalNotification } from '@crews/app/src/reminders/notifications';
import { useState } from 'react';
import { clock, clockControls } from '../standIns/clock';
import type { CentreState } from '../standIns/notificationCentre';
import { notificationControls as controls } from '../standIns/notifications';
import { elsewhere } from './elsewhere';

function Summary({ at, title, body }: LocalNotification) {
  const when = new Date(at).toLocaleString('en-GB', {
    timeZone: clock.timeZone(),
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (
    <div style={{ whiteSpace: 'pre-line' }}>
      <b>{title}</b> <small>{when}</small>
      {`\n${body}`}
    </div>
  );
}

export function NotificationSection() {
  const { permission, settingsOpened, pending, shown, buttons } = useWatched(controls.state);
  const [killed, setKilled] = useState(false);
  const [next] = pending;
  const set = (changes: Partial<CentreState>) => () =>
    elsewhere(() => controls.change({ ...changes, settingsOpened: false }));

  function tap(notification: LocalNotification, button: string | null) {
    if (!killed) return controls.tap(notification, button);
    controls.tapWhileClosed(notification, button);
    location.reload();
  }

  return (
    <fieldset>
      <legend>Notifications ({permission})</legend>
      {settingsOpened && <p>The app has opened the system settings.</p>}
      <button onClick={set({ permission: 'granted' })}>Grant</button>
      <button onClick={set({ permission: 'denied' })}>Deny</button>
      <button onClick={set({ permission: 'askable', answer: 'denied' })}>Deny when asked</button>
      <button disabled={!next} onClick={() => next && clockControls.setTime(next.at)}>
        Move the clock to the next one
      </button>
      <label>
        <input
          type="checkbox"
          checked={killed}
          onChange={({ target }) => setKilled(target.checked)}
        />
        A tap starts the app cold
      </label>
      <ul aria-label="Shown notifications">
        {shown.map((notification) => (
          <li key={notification.id}>
            <Summary {...notification} />
            {[{ id: null, label: 'Open' }, ...(buttons[notification.buttons ?? ''] ?? [])].map(
              ({ id, label }) => (
                <button key={label} onClick={() => tap(notification, id)}>
                  {label}
                </button>
              ),
            )}
          </li>
        ))}
      </ul>
      <details>
        <summary>{pending.length} scheduled</summary>
        <ul>
          {pending.map((notification) => (
            <li key={notification.id}>
              <Summary {...notification} />
              <button onClick={() => controls.show(notification)}>Fire</button>
            </li>
          ))}
        </ul>
      </details>
    </fieldset>
  );
}
