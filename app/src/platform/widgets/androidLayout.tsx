import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import type { Direction } from '../../i18n/direction';
import type { Inks } from '../../widgets/inks';
import { drawingOf, svgOf } from '../../widgets/pictures';
import { column, FONT_WEIGHTS, TEXT_STYLES } from '../../widgets/scene';
import type { Box, Extent, Part, Press, Scene } from '../../widgets/scene';
import { photoPng } from './bitmaps';

export const MARK_ACTION = 'MARK';

/** A widget cannot grow with its text. */
const LARGEST_FONT_SCALE = 1.15;
const WHOLE = { width: 'match_parent', height: 'match_parent' } as const;

function clickOf({ label, link, offer }: Press): ClickActionProps {
  return offer
    ? { accessibilityLabel: label, clickAction: MARK_ACTION, clickActionData: { ...offer } }
    : { accessibilityLabel: label, clickAction: 'OPEN_URI', clickActionData: { uri: link } };
}

/** Along its parent, a LinearLayout's child fills by weight, from an extent of nothing. */
function sized({ width, height }: Pick<Box, 'width' | 'height'>, parent: Box): FlexWidgetStyle {
  const across = (extent?: Extent) =>
    extent === 'fill' ? 'match_parent' : (extent ?? 'wrap_content');
  const style = { width: across(width), height: across(height) } as const;
  if (parent.type === 'row' && width === 'fill') return { ...style, width: 0, flex: 1 };
  if (parent.type === 'column' && height === 'fill') return { ...style, height: 0, flex: 1 };
  return style;
}

/** Draws a scene in Android's views. The library paints them off screen, where nothing mirrors. */
export function androidLayout(scene: Scene, inks: Inks, direction: Direction): JSX.Element {
  const isRTL = direction === 'rtl';
  const fontScale = Math.min(PixelRatio.getFontScale(), LARGEST_FONT_SCALE);

  function stack(box: Box, style: FlexWidgetStyle) {
    const isRow = box.type === 'row';
    const parts = box.parts.map((part) => draw(part, box));
    const start = isRTL ? 'flex-end' : 'flex-start';
    const sideways = box.centred ? 'center' : start;
    const upright = box.centred || isRow ? 'center' : 'flex-start';
    return (
      <FlexWidget
        {...(box.press && clickOf(box.press))}
        style={{
          flexDirection: box.type,
          justifyContent: isRow ? sideways : upright,
          alignItems: isRow ? upright : sideways,
          flexGap: box.gap,
          paddingHorizontal: box.padX ?? 0,
          paddingVertical: box.padY ?? 0,
          // The shape of the ripple under the finger.
          ...(box.press && { borderRadius: 12 }),
          ...style,
        }}
      >
        {isRow && isRTL ? parts.reverse() : parts}
      </FlexWidget>
    );
  }

  function draw(part: Part, parent: Box): JSX.Element {
    switch (part.type) {
      case 'text': {
        const { size, weight } = TEXT_STYLES[part.style];
        const start = isRTL ? 'right' : 'left';
        return (
          <TextWidget
            text={part.text}
            maxLines={part.lines ?? 1}
            truncate="END"
            allowFontScaling={false}
            style={{
              color: inks[part.ink] as HexColor,
              fontSize: size * fontScale,
              fontWeight: FONT_WEIGHTS[weight],
              textAlign: parent.centred ? 'center' : start,
            }}
          />
        );
      }
      case 'picture':
        return (
          <FlexWidget style={sized({ width: part.size, height: part.size }, parent)}>
            <OverlapWidget style={WHOLE}>
              <SvgWidget svg={svgOf(drawingOf(part.picture), inks)} style={WHOLE} />
              {part.middle && stack(column({ centred: true }, part.middle), WHOLE)}
            </OverlapWidget>
          </FlexWidget>
        );
      case 'photo': {
        const png = photoPng(part.thumbnail.uri);
        if (png === null) return <FlexWidget />;
        return (
          <ImageWidget
            image={`data:image/png;base64,${png}`}
            imageWidth={part.size}
            imageHeight={part.size}
            radius={part.size / 2}
          />
        );
      }
      case 'outlook':
        // A tap starts the app, which draws the real mark.
        return draw(part.faces[0], parent);
      default:
        return stack(part, sized(part, parent));
    }
  }

  return stack(scene, { ...WHOLE, backgroundColor: inks.card as HexColor, borderRadius: 20 });
}
