import { useWatched } from '@crews/app/src/hooks/useWatched';
import { cameraControls } from '../standIns/camera';
import { pushControls } from '../standIns/push';

export function PushSection() {
  const token = useWatched(pushControls.token);
  const sent = useWatched(pushControls.sent);
  const denied = useWatched(cameraControls.denied);
  return (
    <fieldset>
      <legend>Photos and pushes</legend>
      <label>
        <input
          type="checkbox"
          checked={denied}
          onChange={({ target }) => cameraControls.deny(target.checked)}
        />
        Deny the camera
      </label>
      <button disabled={!token} onClick={pushControls.changeToken}>
        Change the device token
      </button>
      <ul aria-label="Pushes sent">
        {sent.map((push, index) => (
          <li key={index}>
            <div>
              <b>{push.title}</b> {push.text} {push.quiet && <small>(silent)</small>}
            </div>
            {push.device.deviceToken === token ? (
              <>
                <button onClick={() => pushControls.tap(push)}>Tap</button>
                <button onClick={() => pushControls.tapCold(push)}>Tap with the app closed</button>
              </>
            ) : (
              <small>To another device</small>
            )}
          </li>
        ))}
      </ul>
      {sent.length === 0 && <p>Once you are signed in, the server’s pushes are listed here.</p>}
    </fieldset>
  );
}
