// A thread's entry while the server runs from source. The build writes dist/thread.js instead.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./threads/tasks.ts', import.meta.url)).default;
