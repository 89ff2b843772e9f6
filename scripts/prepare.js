// npm sets this when it omits dev dependencies, as on a server, which needs no document viewer.
if (process.env.NODE_ENV !== 'production') {
  const { tsImport } = await import('tsx/esm/api');
  await tsImport('./build-viewer-page.ts', import.meta.url);
}
