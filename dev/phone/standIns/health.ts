import { remembered } from '../remembered';
import { EMPTY_HEALTH, healthStore } from './healthStore';

export const { port: health, controls: healthControls } = healthStore(
  remembered('health', EMPTY_HEALTH),
);
