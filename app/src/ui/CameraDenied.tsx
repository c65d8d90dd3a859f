import CameraOff from 'lucide-react-native/icons/camera-off';
import { usePhone } from '../hooks/usePhone';
import { useWords } from '../hooks/useWords';
import { Button } from './Button';
import { Notice } from './Notice';

export function CameraDenied() {
  const { t } = useWords();
  const { ports } = usePhone();
  return (
    <Notice icon={CameraOff} text={t('scan.denied')}>
      <Button small label={t('scan.openSettings')} onPress={ports.openSystemSettings} />
    </Notice>
  );
}
