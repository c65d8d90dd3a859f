import which from 'which';

export function launchOptions() {
  const named = process.env.CHROMIUM_PATH;
  const candidates = named ? [named] : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    console.error(
      named
        ? `CHROMIUM_PATH names ${named}, which is not a program.`
        : 'The browser tests need Chromium: put it on PATH, or name it in CHROMIUM_PATH.',
    );
    process.exit(1);
  }
  // Skia needs WebGL, which a machine without a GPU draws in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}
