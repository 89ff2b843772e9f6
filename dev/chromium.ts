import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);

/** For Playwright, which is never asked to download a browser of its own. */
export const launchOptions = executablePath ? { executablePath } : { channel: 'chrome' };
