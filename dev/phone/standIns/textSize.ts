import { remembered } from '../remembered';

/** A browser's own text size never reaches the app. */
export const textSize = remembered('textSize', 1);
