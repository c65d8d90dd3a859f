/** Hands a link to the running app, as a phone does when one is tapped. */
export function openLink(path: string): void {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}
