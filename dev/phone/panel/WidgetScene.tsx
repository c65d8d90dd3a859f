import type { Inks } from '@crews/app/src/widgets/inks';
import { drawingOf, svgOf } from '@crews/app/src/widgets/pictures';
import { FONT_WEIGHTS, TEXT_STYLES } from '@crews/app/src/widgets/scene';
import type { Box, Extent, Part, Press } from '@crews/app/src/widgets/scene';
import type { Tap } from '@crews/app/src/widgets/taps';
import type { CSSProperties, HTMLAttributes, SyntheticEvent } from 'react';
import { widgetControls } from '../standIns/widgets';

interface Props {
  part: Part;
  parent?: Box;
  inks: Inks;
  taps: readonly Tap[];
}

function sized({ width, height }: Pick<Box, 'width' | 'height'>, parent?: Box): CSSProperties {
  const css = (extent?: Extent) => (extent === 'fill' ? '100%' : extent);
  const along = parent?.type === 'row' ? width : height;
  return { width: css(width), height: css(height), flex: along === 'fill' ? '1 1 0' : 'none' };
}

function pressable(press: Press): HTMLAttributes<HTMLElement> {
  function onClick(event: SyntheticEvent) {
    event.stopPropagation();
    widgetControls.press(press);
  }
  return {
    role: press.offer ? 'button' : 'link',
    'aria-label': press.label,
    tabIndex: 0,
    onClick,
    onKeyDown: (event) => event.key === 'Enter' && onClick(event),
  };
}

/** Draws a scene in HTML, as the two phones' layouts do in their own views. */
export function WidgetScene({ part, parent, ...surroundings }: Props) {
  const { inks, taps } = surroundings;
  switch (part.type) {
    case 'text': {
      const { size, weight } = TEXT_STYLES[part.style];
      const style = {
        color: inks[part.ink],
        fontSize: size,
        fontWeight: FONT_WEIGHTS[weight],
        WebkitLineClamp: part.lines,
      };
      return (
        <span className={part.lines ? 'lines' : 'line'} style={style}>
          {part.text}
        </span>
      );
    }
    case 'picture': {
      const svg = svgOf(drawingOf(part.picture), inks);
      return (
        <div className="picture" style={sized({ width: part.size, height: part.size }, parent)}>
          <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />
          {part.middle && <WidgetScene part={part.middle} {...surroundings} />}
        </div>
      );
    }
    case 'photo':
      return (
        <img
          alt=""
          className="photo"
          src={part.thumbnail.uri}
          width={part.size}
          height={part.size}
          onError={({ currentTarget }) => (currentTarget.hidden = true)}
        />
      );
    case 'outlook': {
      const made = (id: string) => taps.filter((tap) => tap.day === part.day && tap.habitId === id);
      const turns = part.thresholds.filter(({ habitId, taps }) => made(habitId).length >= taps);
      const face = part.faces[turns.length] ?? part.faces[0];
      return <WidgetScene part={face} parent={parent} {...surroundings} />;
    }
    default: {
      const spacing = { gap: part.gap, paddingInline: part.padX, paddingBlock: part.padY };
      return (
        <div
          className={part.centred ? `${part.type} centred` : part.type}
          style={{ ...sized(part, parent), ...spacing }}
          {...(part.press && pressable(part.press))}
        >
          {part.parts.map((child, index) => (
            <WidgetScene key={index} part={child} parent={part} {...surroundings} />
          ))}
        </div>
      );
    }
  }
}
