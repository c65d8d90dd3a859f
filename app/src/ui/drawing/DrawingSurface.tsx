import type { Layers, Point } from '@crews/core';
import { useIsFocused } from '@react-navigation/native';
import { Canvas, Group, Path } from '@shopify/react-native-skia';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useTheme } from '../theme';

interface Picture {
  layers: Layers;
  color: string;
}

interface Surface {
  view: RefObject<View | null>;
  /** A new object whenever the drawings may have moved; null while the screen is hidden. */
  layout: LayoutRectangle | null;
  place: (id: string, picture: (Picture & Point) | null) => void;
}

const SurfaceContext = createContext<Surface | null>(null);

/**
 * One Skia canvas for all the `Drawing`s inside it. Each canvas holds a graphics context, of which
 * there are few, so fifty habits cannot have one each. The children lay themselves out as usual.
 */
export function DrawingSurface({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const view = useRef<View>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [pictures, setPictures] = useState<Record<string, Picture & Point>>({});
  const [place] = useState(
    (): Surface['place'] => (id, picture) =>
      setPictures(({ [id]: replaced, ...others }) =>
        picture ? { ...others, [id]: picture } : others,
      ),
  );
  const surface = useMemo(() => ({ view, layout, place }), [layout, place]);

  // A canvas is slow to make, so a tab that is laid out behind another waits until it is opened.
  const focused = useIsFocused();
  const [hadCanvas, setHadCanvas] = useState(false);
  const hasCanvas = layout !== null && (focused || hadCanvas);
  if (hasCanvas !== hadCanvas) setHadCanvas(hasCanvas);

  return (
    <View
      ref={view}
      style={style}
      onLayout={({ nativeEvent }) =>
        setLayout(nativeEvent.layout.width > 0 ? nativeEvent.layout : null)
      }
    >
      <SurfaceContext value={surface}>{children}</SurfaceContext>
      {hasCanvas && (
        <View aria-hidden style={styles.overlay}>
          <Canvas style={styles.canvas}>
            {Object.entries(pictures).map(([id, { layers, color, x, y }]) => (
              <Group key={id} transform={[{ translateX: x }, { translateY: y }]}>
                {layers.track !== '' && <Path path={layers.track} color={colors.track} />}
                {layers.line !== '' && <Path path={layers.line} color={colors.line} />}
                {layers.solid !== '' && <Path path={layers.solid} color={color} />}
                {layers.outline !== '' && (
                  <Path
                    path={layers.outline}
                    color={color}
                    style="stroke"
                    strokeWidth={layers.outlineWidth}
                  />
                )}
              </Group>
            ))}
          </Canvas>
        </View>
      )}
    </View>
  );
}

/** Takes up the room for a picture, and has the surface around it paint it there. */
export function Drawing({
  layers,
  color,
  width,
  height,
}: Picture & { width: number; height: number }) {
  const surface = use(SurfaceContext);
  if (!surface) throw new Error('A drawing needs a surface');
  const { view, layout, place } = surface;
  const id = useId();
  const room = useRef<View>(null);
  // Another language can move a drawing within a surface that keeps its size.
  const { language } = useWords();

  useLayoutEffect(() => {
    if (!layout || !view.current) return;
    let current = true;
    room.current?.measureLayout(view.current, (x, y) => {
      if (current) place(id, { layers, color, x, y });
    });
    return () => {
      current = false;
    };
  }, [view, layout, place, id, layers, color, language]);
  useLayoutEffect(() => () => place(id, null), [place, id]);

  return <View ref={room} collapsable={false} style={{ width, height }} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
