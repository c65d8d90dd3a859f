import { AccessibilityInfo } from 'react-native';
import { variable } from '../store/watched';
import type { ScreenReader } from '../ui/story/screenReader';

const on = variable(false);
void AccessibilityInfo.isScreenReaderEnabled().then(on.set);
AccessibilityInfo.addEventListener('screenReaderChanged', on.set);

export const screenReader: ScreenReader = on;
