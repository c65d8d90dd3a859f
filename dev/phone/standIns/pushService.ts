import type { Push } from '@crews/app/src/push/push';
import type { Variable } from '@crews/app/src/store/watched';

/** The phone's end of a push gateway. It needs no browser, so tests on Node use it too. */
export function pushService(token: Variable<string | null>) {
  let asksApp: ((data: unknown) => boolean) | undefined;

  const port: Push = {
    defineChannels: async () => undefined,
    async device() {
      const deviceToken = token.get() ?? crypto.randomUUID();
      token.set(deviceToken);
      return { platform: 'android', deviceToken, sandbox: false };
    },
    onToken: (listener) =>
      token.subscribe(() => {
        const current = token.get();
        if (current) listener(current);
      }),
    release: async () => token.set(null),
    onArrival(shouldShow) {
      asksApp = shouldShow;
      return () => (asksApp = undefined);
    },
  };

  return { port, showsInForeground: (data: unknown) => asksApp?.(data) ?? false };
}
