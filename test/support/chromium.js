import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ?? NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  return path;
}

/** Playwright's launch options for the machine's own Chromium. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--autoplay-policy=no-user-gesture-required',
    '--disable-quic',
    // The map needs WebGL2, also on a machine with no graphics card.
    '--enable-unsafe-swiftshader',
  ],
};
