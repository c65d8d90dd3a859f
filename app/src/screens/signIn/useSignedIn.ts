import { isProfileComplete } from '@crews/contract';
import { useNavigation } from '@react-navigation/native';
import { usePhone } from '../../hooks/usePhone';
import { ACCOUNT } from '../../sync/records';

/** Goes ahead once someone is signed in with a profile, by way of Sign-in if need be. */
export function useSignedIn() {
  const navigation = useNavigation();
  const account = usePhone().store.slot(ACCOUNT);
  const ready = () => {
    const current = account.get();
    return current !== null && isProfileComplete(current);
  };
  return (goAhead: () => unknown) => {
    if (ready()) return void goAhead();
    navigation.navigate('SignIn');
    const stop = navigation.addListener('focus', () => {
      stop();
      if (ready()) goAhead();
    });
  };
}
