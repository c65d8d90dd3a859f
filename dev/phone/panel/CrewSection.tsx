import { useWatched } from '@crews/app/src/hooks/useWatched';
import { useState } from 'react';
import { devServer } from '../devServer';
import { isSecondPhone, toggleSecondPhone } from '../secondPhone';
import { person } from '../standIns/identity';
import { openLink } from '../standIns/openLink';

export function CrewSection() {
  const { email, cancels } = useWatched(person);
  const [answer, setAnswer] = useState('');
  const ask = (request: () => Promise<string | void>) => () =>
    request().then(
      (text) => setAnswer(text ?? ''),
      () => setAnswer('No answer. Is the email valid, and did the dev server find PostgreSQL?'),
    );

  return (
    <fieldset>
      <legend>Crews</legend>
      <label>
        Sign in as
        <input
          type="email"
          value={email}
          onChange={({ target }) => person.set({ cancels, email: target.value })}
        />
      </label>
      <label>
        <input
          type="checkbox"
          checked={cancels}
          onChange={({ target }) => person.set({ email, cancels: target.checked })}
        />
        Cancel at Apple or Google
      </label>
      <button onClick={ask(async () => openLink(`/join/${(await devServer.demoInvite()).code}`))}>
        Open the demo crew’s invite
      </button>
      <button
        onClick={ask(
          async () =>
            (await devServer.lastCode({ email })).code ?? 'No code was sent to that email.',
        )}
      >
        Show the emailed code
      </button>
      {!isSecondPhone && <button onClick={toggleSecondPhone}>Second phone</button>}
      <p>
        {answer || 'The demo crew’s admin is ana@example.com. The second phone signs in as Sam.'}
      </p>
    </fieldset>
  );
}
