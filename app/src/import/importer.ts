export { applyImport, exportCsv, undoLastImport } from './commands';
export { readFile } from './readFile';
