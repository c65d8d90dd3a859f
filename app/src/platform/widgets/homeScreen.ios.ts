import { addUserInteractionListener, createWidget, type Widget } from 'expo-widgets';
import { ALL_WIDGETS, FAMILIES, WIDGETS, type WidgetName } from '../../widgets/catalogue';
import type { Picture } from '../../widgets/pictures';
import { TEXT_STYLES, type Thumbnail } from '../../widgets/scene';
import { sceneOf } from '../../widgets/sceneOf';
import { unapplied, type Tap } from '../../widgets/taps';
import type { Timeline, View } from '../../widgets/timeline';
import type { Widgets } from '../../widgets/widgets';
import { iosLayout, type IosProps } from './iosLayout';
import { pictureFolder } from './iosPictures';

const made: Partial<Record<WidgetName, Widget<IosProps>>> = {};
/** What each widget was last given. iOS rations the reloads that come from the background. */
const shown: Partial<Record<WidgetName, string>> = {};

function native(name: WidgetName): Widget<IosProps> {
  return (made[name] ??= createWidget<IosProps>(WIDGETS[name].nativeName, iosLayout));
}

/** A press is stored nowhere but in the entry that was showing. */
async function taps(): Promise<Tap[]> {
  const held = (await native('today').getTimeline()).flatMap(({ props }) => props.taps);
  return [...new Map(held.map((tap) => [tap.id, tap])).values()];
}

/** An entry cannot know in which size it will be shown, so it holds a scene for each. */
function packScenes(name: WidgetName, view: View) {
  const images: (Picture | Thumbnail)[] = [];
  function numbered(key: string, value: Picture | Thumbnail) {
    if (key !== 'picture' && key !== 'thumbnail') return value;
    if (!images.includes(value)) images.push(value);
    return images.indexOf(value);
  }
  const scenes: IosProps['scenes'] = {};
  for (const family of WIDGETS[name].families) {
    scenes[family] = JSON.stringify(sceneOf(view, FAMILIES[family]), numbered);
  }
  return { scenes, images };
}

async function show(name: WidgetName, timeline: Timeline): Promise<void> {
  const { inks } = timeline;
  const applied = name === 'today' ? timeline.applied : null;
  const [first, ...later] = timeline[name];
  const content = JSON.stringify([inks, applied, first?.view, later]);
  if (content === shown[name]) return;

  const folder = pictureFolder(name, inks);
  const entries = [];
  for (const { at, view } of timeline[name]) {
    const { scenes, images } = packScenes(name, view);
    const files = [];
    for (const image of images) files.push(await folder.filesOf(image));
    entries.push({ at, scenes, files });
  }

  // Read last of all, so that a tap made while the pictures were drawn is carried over.
  const kept = applied ? unapplied(await taps(), applied) : [];
  native(name).updateTimeline(
    entries.map(({ at, scenes, files }) => ({
      date: new Date(at),
      props: { scenes, files, inks, textStyles: TEXT_STYLES, taps: kept },
    })),
  );
  folder.deleteUnused();
  shown[name] = content;
}

export const widgets: Widgets = {
  taps,

  onTap(listener) {
    const subscription = addUserInteractionListener(listener);
    return () => subscription.remove();
  },

  async show(timeline) {
    // Side by side, so that neither a slow nor a failed widget keeps the others waiting.
    const results = await Promise.allSettled(ALL_WIDGETS.map((name) => show(name, timeline)));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  },
};

/** WidgetKit plays the timeline by itself, and never starts the app for it. */
export function onWidgetWake(): void {}
