import { Platform } from 'react-native';
import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';

export const health = Platform.OS === 'ios' ? healthKit : healthConnect;
