import { useWatched } from '@crews/app/src/hooks/useWatched';
import { screenReader, screenReaderControls } from '../standIns/screenReader';

export function ScreenReaderSection() {
  const on = useWatched(screenReader);
  return (
    <fieldset>
      <legend>Screen reader (stories wait while it is on)</legend>
      <button onClick={() => screenReaderControls.set(!on)}>{on ? 'Turn off' : 'Turn on'}</button>
    </fieldset>
  );
}
