import {
  AccessoryWidgetBackground,
  Button,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  contentShape,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  shapes,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { Scheme } from '../../ui/palette';
import type { Inks } from '../../widgets/inks';
import type { Box, Part, Press, Scene, TEXT_STYLES } from '../../widgets/scene';
import type { Offer, Tap } from '../../widgets/taps';

/** One timeline entry. It is kept in a property list, which cannot hold a null. */
export interface IosProps {
  /** As JSON, by widget family, with an index into `files` for each picture and thumbnail. */
  scenes: Record<string, string>;
  files: Record<Scheme, string>[];
  inks: Record<Scheme, Inks>;
  textStyles: typeof TEXT_STYLES;
  taps: Tap[];
}

/**
 * Draws a scene in SwiftUI. Babel turns this function into text, which the widget extension runs
 * by itself. It can use its arguments and @expo/ui under the names above, and nothing else of the
 * app's: not even the helpers that Babel adds for a spread or for destructuring an array.
 */
export function iosLayout(props: IosProps | { scenes?: never }, environment: WidgetEnvironment) {
  'widget';
  const family = environment.widgetFamily;
  const json = props.scenes?.[family];
  // The system's placeholder comes with no props.
  if (!props.scenes || !json)
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const entry = props;
  const scene = JSON.parse(json) as Scene;
  const onLockScreen = family.startsWith('accessory');
  // The Lock Screen shows a colour by its brightness alone.
  const scheme = onLockScreen || environment.colorScheme === 'dark' ? 'dark' : 'light';
  const inks = entry.inks[scheme];
  // Content margins came with iOS 17, as did buttons and container backgrounds.
  const sinceIos17 = environment.widgetContentMargins !== undefined;

  // A frame that has a fixed side ignores its limits, so each side gets its own.
  function sized(
    box: Pick<Box, 'width' | 'height'>,
    alignment: 'center' | 'leading' | 'topLeading',
  ) {
    const frames = [];
    if (box.width === 'fill') frames.push(frame({ minWidth: 0, maxWidth: Infinity, alignment }));
    else if (box.width) frames.push(frame({ width: box.width, alignment }));
    if (box.height === 'fill') frames.push(frame({ minHeight: 0, maxHeight: Infinity, alignment }));
    else if (box.height) frames.push(frame({ height: box.height, alignment }));
    return frames;
  }

  const image = (file: unknown, tinted: 'accentedDesaturated' | 'fullColor') => (
    <Image
      uiImage={entry.files[file as number]?.[scheme]}
      modifiers={[
        resizable(),
        widgetAccentedRenderingMode(tinted),
        aspectRatio({ contentMode: 'fit' }),
        accessibilityHidden(),
      ]}
    />
  );

  /** What a button returns is merged into this entry's props, where the app finds it. */
  function withTap(offer: Offer) {
    const at = Date.now();
    const tappedOn = Math.floor((at / 60_000 - new Date(at).getTimezoneOffset()) / (24 * 60));
    const id = [offer.habitId, at, entry.taps.length].join('/');
    return { taps: entry.taps.concat(Object.assign({ id, at, tappedOn }, offer)) };
  }

  function pressable(press: Press, content: JSX.Element) {
    const offer = press.offer;
    const modifiers = [buttonStyle('plain'), accessibilityLabel(press.label)];
    return offer && sinceIos17 ? (
      <Button target={offer.habitId} onPress={() => withTap(offer)} modifiers={modifiers}>
        {content}
      </Button>
    ) : (
      <Link destination={press.link} modifiers={modifiers}>
        {content}
      </Link>
    );
  }

  function stack(box: Box) {
    const start = box.type === 'row' ? 'leading' : 'topLeading';
    const alignment = box.centred ? 'center' : start;
    const modifiers = [padding({ horizontal: box.padX ?? 0, vertical: box.padY ?? 0 })].concat(
      sized(box, alignment),
      contentShape(shapes.rectangle()),
    );
    // An empty stack would take no room, whatever its frame.
    const parts = box.parts.length ? box.parts.map((part) => draw(part, box)) : <Spacer />;
    const spacing = box.gap ?? 0;
    return box.type === 'row' ? (
      <HStack spacing={spacing} modifiers={modifiers}>
        {parts}
      </HStack>
    ) : (
      <VStack
        spacing={spacing}
        alignment={box.centred ? 'center' : 'leading'}
        modifiers={modifiers}
      >
        {parts}
      </VStack>
    );
  }

  function draw(part: Part, parent: Box): JSX.Element {
    switch (part.type) {
      case 'text':
        return (
          <Text
            modifiers={[
              font({ textStyle: part.style, weight: entry.textStyles[part.style].weight }),
              foregroundStyle(inks[part.ink]),
              lineLimit(part.lines ?? 1),
              minimumScaleFactor(0.85),
              multilineTextAlignment(parent.centred ? 'center' : 'leading'),
            ]}
          >
            {part.text}
          </Text>
        );
      case 'picture':
        return (
          <ZStack modifiers={sized({ width: part.size, height: part.size }, 'center')}>
            {image(part.picture, 'accentedDesaturated')}
            {part.middle && draw(part.middle, parent)}
          </ZStack>
        );
      case 'photo':
        return (
          <ZStack modifiers={[frame({ width: part.size, height: part.size }), clipShape('circle')]}>
            {image(part.thumbnail, 'fullColor')}
          </ZStack>
        );
      case 'outlook': {
        const taps = entry.taps.filter((tap) => tap.day === part.day);
        const reached = part.thresholds.filter(
          (needs) => taps.filter((tap) => tap.habitId === needs.habitId).length >= needs.taps,
        );
        return draw(part.faces[reached.length] ?? part.faces[0], parent);
      }
      default:
        return part.press ? pressable(part.press, stack(part)) : stack(part);
    }
  }

  const ground = onLockScreen ? 'clear' : inks.card;
  return (
    <ZStack
      modifiers={[
        dynamicTypeSize({ max: 'xLarge' }),
        widgetURL(scene.press.link),
        sinceIos17 ? containerBackground(ground, 'widget') : background(ground),
      ]}
    >
      {family === 'accessoryCircular' && <AccessoryWidgetBackground />}
      {stack(scene)}
    </ZStack>
  );
}
