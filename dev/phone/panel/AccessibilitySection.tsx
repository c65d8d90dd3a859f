import { useWatched } from '@crews/app/src/hooks/useWatched';
import { remembered } from '../remembered';
import { screenReader, screenReaderControls } from '../standIns/screenReader';
import { textSize } from '../standIns/textSize';

const PERCENTS = [85, 100, 115, 130, 150, 200];

/** The style sheet widens the page while its box is ticked. */
const tablet = remembered('tablet', false);

export function AccessibilitySection() {
  return (
    <fieldset>
      <legend>Display and accessibility</legend>
      <label>
        Text size
        <select
          value={useWatched(textSize)}
          onChange={({ target }) => textSize.set(Number(target.value))}
        >
          {PERCENTS.map((percent) => (
            <option key={percent} value={percent / 100}>
              {percent}%
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          id="tablet"
          type="checkbox"
          checked={useWatched(tablet)}
          onChange={({ target }) => tablet.set(target.checked)}
        />
        Tablet
      </label>
      <label>
        <input
          type="checkbox"
          checked={useWatched(screenReader)}
          onChange={({ target }) => screenReaderControls.set(target.checked)}
        />
        Behave as with a screen reader
      </label>
    </fieldset>
  );
}
