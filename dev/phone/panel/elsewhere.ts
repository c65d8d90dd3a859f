/** Does what a phone's owner does in another app, and then comes back to this one. */
export function elsewhere(errand: () => void): void {
  errand();
  document.dispatchEvent(new Event('visibilitychange'));
}
