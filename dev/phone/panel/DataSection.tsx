import { useWatched } from '@crews/app/src/hooks/useWatched';
import type { DataControls } from '../dataControls';
import { databaseControls } from '../standIns/database';

export function DataSection({ data }: { data: DataControls }) {
  const writesFail = useWatched(databaseControls.writesFail);
  return (
    <>
      <fieldset>
        <legend>Data</legend>
        <button onClick={data.loadDemo}>Load demo history</button>
        <button onClick={data.loadMany}>Load 50 habits × 10 years</button>
        <button onClick={databaseControls.reset}>Reset</button>
      </fieldset>
      <fieldset>
        <legend>Plan (loading data grants Pro)</legend>
        <button onClick={() => data.setPlan('pro')}>Grant Pro</button>
        <button onClick={() => data.setPlan('free')}>End Pro</button>
        <button onClick={data.giftWeek}>Gift 7 days</button>
        <button onClick={data.askStore}>Ask the store now</button>
      </fieldset>
      <fieldset>
        <legend>Faults</legend>
        <label>
          <input
            type="checkbox"
            checked={writesFail}
            onChange={({ target }) => databaseControls.failWrites(target.checked)}
          />
          Writes fail
        </label>
        <button onClick={databaseControls.damage}>Damage the store</button>
        <button onClick={data.crash}>Crash a screen</button>
      </fieldset>
    </>
  );
}
