import type { Watched } from '../../store/watched';

/** Whether VoiceOver or TalkBack is on. */
export type ScreenReader = Watched<boolean>;
