export { default as cells } from './cells.json';
export { default as columns } from './columns.json';
export { default as imports } from './imports.json';
export { default as mail } from './mail.json';
export { default as pack } from './pack.json';
export { default as pages } from './pages.json';
export { default as pdf } from './pdf.json';
export { default as readiness } from './readiness.json';
