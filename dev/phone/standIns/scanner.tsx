import type { Scanner } from '@crews/app/src/sync/crewPorts';
import { Field } from '@crews/app/src/ui/Field';
import { View } from 'react-native';

export const scanner: Scanner = function TypedScanner({ onScan }) {
  return (
    <View style={{ padding: 24 }}>
      <Field
        label="What the camera sees"
        placeholder="Paste a link and press Enter"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
};
