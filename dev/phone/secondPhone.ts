export const isSecondPhone = window !== window.top;

/** A browser gives each origin one database, so the second phone lives on another name of this machine. */
export function toggleSecondPhone(): void {
  const open = document.getElementById('second');
  if (open) return open.remove();
  const frame = document.createElement('iframe');
  frame.id = 'second';
  frame.title = 'Second phone';
  frame.allow = 'clipboard-write';
  frame.src = `http://${location.hostname === 'localhost' ? '127.0.0.1' : 'localhost'}:${location.port}`;
  document.body.append(frame);
}
