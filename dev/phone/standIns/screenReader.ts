import { remembered } from '../remembered';

/** A browser cannot tell whether one is on, and react-native-web always says yes. */
export const screenReader = remembered('screenReader', false);

export const screenReaderControls = { set: screenReader.set };
