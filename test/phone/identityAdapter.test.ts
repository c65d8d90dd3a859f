import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { beforeEach, describe, expect, test, vi } from 'vitest';

const Platform = vi.hoisted(() => ({ OS: 'ios' }));
vi.mock('react-native', () => ({ Platform, StyleSheet: { create: (styles) => styles } }));
vi.mock('expo-constants', () => {
  const extra = { serverUrl: '', googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };
  return { default: { expoConfig: { extra } } };
});
vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: vi.fn(),
}));
vi.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: vi.fn(), hasPlayServices: vi.fn(), signOut: vi.fn(), signIn: vi.fn() },
}));

async function identityOn(os) {
  Platform.OS = os;
  vi.resetModules();
  return (await import('@crews/app/src/platform/identity')).identity;
}

const failure = (code) => Object.assign(new Error(code), { code });
const { apple, google } = await identityOn('ios');

beforeEach(() => vi.resetAllMocks());

describe('Apple', () => {
  const tokens = { identityToken: 'token', authorizationCode: 'code' };
  const credential = { ...tokens, user: '001.abc', email: null, realUserStatus: 1, state: null };

  test('gets the nonce as it is, and gives the name the first time only', async () => {
    signInAsync.mockResolvedValueOnce({ ...credential, fullName: { givenName: 'Ana' } });
    expect(await apple.signIn('nonce')).toEqual({ ...tokens, name: 'Ana' });
    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'nonce', requestedScopes: [0, 1] });

    for (const fullName of [null, { givenName: null, familyName: null }]) {
      signInAsync.mockResolvedValueOnce({ ...credential, fullName });
      expect(await apple.signIn('nonce')).toEqual({ ...tokens, name: null });
    }
  });

  test('closing its sheet is no error', async () => {
    signInAsync.mockRejectedValue(failure('ERR_REQUEST_CANCELED'));
    expect(await apple.signIn('nonce')).toBeNull();
  });

  test.each(['ERR_REQUEST_FAILED', 'ERR_REQUEST_UNKNOWN', 'ERR_INVALID_RESPONSE'])(
    '%s is one',
    async (code) => {
      signInAsync.mockRejectedValue(failure(code));
      await expect(apple.signIn('nonce')).rejects.toThrow(code);
    },
  );

  test.each(Object.keys(tokens))('a reply with no %s is refused', async (field) => {
    signInAsync.mockResolvedValue({ ...credential, [field]: null });
    await expect(apple.signIn('nonce')).rejects.toThrow('no token');
  });

  test('is not offered on Android', async () => {
    expect((await identityOn('android')).apple).toBeNull();
  });
});

describe('Google', () => {
  const success = (idToken) => ({
    type: 'success',
    data: { idToken, scopes: [], serverAuthCode: null, user: { id: '1', givenName: 'Kenji' } },
  });

  test('gets both client ids, and forgets the last account before it asks', async () => {
    GoogleSignin.signIn.mockResolvedValue(success('token'));
    expect(await google.signIn()).toEqual({ identityToken: 'token', name: 'Kenji' });
    const { configure, signOut, signIn } = GoogleSignin;
    expect(configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
    expect(configure).toHaveBeenCalledBefore(signOut);
    expect(signOut).toHaveBeenCalledBefore(signIn);
  });

  test('closing its sheet is no error', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await google.signIn()).toBeNull();
  });

  test('a reply with no token is refused', async () => {
    GoogleSignin.signIn.mockResolvedValue(success(null));
    await expect(google.signIn()).rejects.toThrow('no token');
  });

  test.each([
    ['hasPlayServices', 'PLAY_SERVICES_NOT_AVAILABLE'],
    ['signIn', 'DEVELOPER_ERROR'],
  ])('a failure of %s is passed on', async (step, code) => {
    GoogleSignin[step].mockRejectedValue(failure(code));
    await expect(google.signIn()).rejects.toThrow(code);
  });
});
