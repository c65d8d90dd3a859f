import type { Scene, Size } from './scene';
import type { View } from './timeline';
import { crewScene } from './views/crew';
import { monthScene } from './views/month';
import { noticeScene } from './views/notice';
import { streakScene } from './views/streak';
import { todayScene } from './views/todayScene';
import { yearScene } from './views/year';

export function sceneOf(view: View, size: Size): Scene {
  switch (view.type) {
    case 'today':
      return todayScene(view, size);
    case 'month':
      return monthScene(view, size);
    case 'year':
      return yearScene(view, size);
    case 'streak':
      return streakScene(view, size);
    case 'crew':
      return crewScene(view, size);
    case 'notice':
      return noticeScene(view, size);
  }
}
