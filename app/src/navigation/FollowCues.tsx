import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePhone } from '../hooks/usePhone';
import { useWatched } from '../hooks/useWatched';
import { useToast } from '../ui/Toast';

export function FollowCues() {
  const navigation = useNavigation();
  const toast = useToast();
  const { cue } = usePhone();
  const waiting = useWatched(cue);
  useEffect(() => {
    if (!waiting) return;
    cue.set(null);
    const { open } = waiting;
    if (open) navigation.dispatch(CommonActions.navigate(open.name, open.params, { pop: true }));
    if (waiting.toast) toast(waiting.toast);
  }, [cue, waiting, navigation, toast]);
  return null;
}
