import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { Scanner } from '../sync/crewPorts';
import { CameraDenied } from '../ui/CameraDenied';
import { active } from './active';

export const scanner: Scanner = function CameraScanner({ onScan }) {
  const [permission, , readAgain] = useCameraPermissions({ request: true });
  useEffect(() => active.subscribe(() => void readAgain()), [readAgain]);
  // iOS's own question makes the app inactive, so this is read before the user has answered.
  if (!permission || permission.status === 'undetermined') return null;
  if (!permission.granted) return <CameraDenied />;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
};
