/** The file readers and their libraries are large and seldom used, so the app starts without them. */
export const loadImporter = () => import('./importer');
