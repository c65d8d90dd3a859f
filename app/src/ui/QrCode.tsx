import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { RADIUS } from './theme';

/** Black on white in every theme, since not all cameras read the reverse. */
export function QrCode({ label, text, size }: { label: string; text: string; size: number }) {
  const code = useMemo(() => {
    const { data, size: modules } = encode(text, { ecc: 'M', border: 3 });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { path: squares.join(''), viewBox: `0 0 ${modules} ${modules}` };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={size} height={size} viewBox={code.viewBox}>
        <Path d={code.path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: 'white', borderRadius: RADIUS.control },
});
