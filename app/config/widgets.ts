import type { ExpoConfig } from 'expo/config';
import type iosWidgets from 'expo-widgets/plugin';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { ALL_WIDGETS, HOME_SCREEN_WIDGETS, WIDGETS } from '../src/widgets/catalogue';
import { textsOf } from './languages';
import { androidString } from './widgetNames';

/** The shortest period that Android allows. It is what turns a widget past midnight. */
const HALF_AN_HOUR_MS = 30 * 60 * 1000;

/** The config plugins that add the widgets, and their background task, to both native projects. */
export function widgetPlugins(bundleId: string): NonNullable<ExpoConfig['plugins']> {
  const en = textsOf('en');
  const ios: Parameters<typeof iosWidgets>[0] = {
    bundleIdentifier: `${bundleId}.widgets`,
    groupIdentifier: `group.${bundleId}`,
    widgets: ALL_WIDGETS.map((name) => ({
      name: WIDGETS[name].nativeName,
      displayName: en.widgets[name].name,
      description: en.widgets[name].about,
      supportedFamilies: WIDGETS[name].families,
      // A scene has margins of its own.
      contentMarginsDisabled: true,
    })),
  };

  const android: WithAndroidWidgetsParams = {
    widgets: HOME_SCREEN_WIDGETS.map((name) => ({
      name: WIDGETS[name].nativeName,
      label: `@string/${androidString(name, 'label')}`,
      description: en.widgets[name].about,
      minWidth: name === 'year' ? '250dp' : '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: HALF_AN_HOUR_MS,
    })),
  };

  return [['expo-widgets', ios], ['react-native-android-widget', android], 'expo-background-task'];
}
