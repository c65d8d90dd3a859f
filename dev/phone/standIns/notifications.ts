import { remembered } from '../remembered';
import { clock } from './clock';
import { EMPTY_CENTRE, notificationCentre } from './notificationCentre';

export const { port: notifications, controls: notificationControls } = notificationCentre(
  remembered('notifications', EMPTY_CENTRE),
  clock,
);

setInterval(notificationControls.showDue, 1000);
