const LOCK = 'habit-database';

/** Long enough for a page that is reloading to let go. */
const PATIENCE_MS = 600;

/** A browser lets one tab at a time open the database. Resolves when this tab's turn has come. */
export function becomeOnlyTab(): Promise<void> {
  const notice = document.createElement('p');
  notice.role = 'alert';
  notice.textContent =
    'The app is open in another tab, and only one tab can use its database. Close that tab, and this one takes over.';
  const timer = setTimeout(() => document.getElementById('root')?.append(notice), PATIENCE_MS);

  return new Promise((granted) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      notice.remove();
      granted();
      return new Promise(() => undefined);
    });
  });
}
