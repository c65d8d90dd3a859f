import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View, type ViewProps } from 'react-native';
import { useWords } from '../hooks/useWords';
import type { Direction } from '../i18n/direction';

/**
 * Lays out all that it holds in the language's direction, or in the one given. The root has one,
 * and so has each Modal, which inherits none.
 */
export function Directed({ direction, style, ...props }: ViewProps & { direction?: Direction }) {
  const words = useWords();
  const dir = direction ?? words.direction;
  // A phone goes by the style, and a browser by these.
  const attributes = { dir, lang: direction ? undefined : words.language };
  return <View {...props} {...attributes} style={[{ direction: dir }, style]} />;
}

const ARROWS = {
  ltr: { Back: ChevronLeft, Forward: ChevronRight },
  rtl: { Back: ChevronRight, Forward: ChevronLeft },
};

export function useArrows() {
  return ARROWS[useWords().direction];
}
