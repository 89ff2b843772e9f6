import { readdirSync } from 'node:fs';
import path from 'node:path';
import { TestEnvironment } from 'jest-environment-node';
import { register } from 'tsx/esm/api';

register();

function requireContext(require, from, folder) {
  const root = path.join(from, folder);
  const keys = readdirSync(root, { recursive: true })
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => `./${name.replaceAll('\\', '/')}`);
  return Object.assign((key) => require(path.join(root, key)), { keys: () => keys.sort() });
}

/** The server and the compilers run out here in plain Node. The tests reach them as `host`. */
export default class extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.platform = config.projectConfig.haste.defaultPlatform;
  }

  async setup() {
    await super.setup();
    const { phoneStyles } = await import('../../../scripts/native/styles.ts');
    const { startServer } = await import('../../../server/test/harness.ts');
    const { setUpSite } = await import('./site.mts');
    const styles = JSON.stringify(await phoneStyles(this.platform));
    this.server = await startServer({ listen: true });
    const site = await setUpSite(this.server);
    this.global.host = { platform: this.platform, site, styles, fetch, requireContext };
  }

  /** Each test begins where the last one ended, so those after a failure could only time out. */
  handleTestEvent({ name, test }) {
    if (name === 'test_fn_failure') this.failed = true;
    if (name === 'test_start' && this.failed) test.mode = 'skip';
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}
