import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { Platform, StyleSheet } from 'react-native';
import type { Identity } from '../sync/crewPorts';
import { RADIUS, useTheme } from '../ui/theme';
import { buildSettings } from './buildSettings';

const apple: Identity['apple'] = {
  Button({ onPress }) {
    const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={useTheme().scheme === 'dark' ? WHITE : BLACK}
        cornerRadius={RADIUS.control}
        style={styles.button}
        onPress={onPress}
      />
    );
  },

  async signIn(nonce) {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    const credential = await signInAsync({ nonce, requestedScopes }).catch(
      (error: { code?: string }) => {
        if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
      },
    );
    if (!credential) return null;
    const { identityToken, authorizationCode, fullName } = credential;
    if (!identityToken || !authorizationCode) throw new Error('Apple gave no token');
    return { identityToken, authorizationCode, name: fullName?.givenName ?? null };
  },
};

const google: Identity['google'] = {
  Button({ label, onPress }) {
    return (
      <GoogleSigninButton
        accessibilityLabel={label}
        size={GoogleSigninButton.Size.Wide}
        color={useTheme().scheme}
        style={styles.button}
        onPress={onPress}
      />
    );
  },

  async signIn() {
    GoogleSignin.configure({
      webClientId: buildSettings.googleWebClientId,
      iosClientId: buildSettings.googleIosClientId,
    });
    await GoogleSignin.hasPlayServices();
    // Otherwise Android silently takes the account that was used last.
    await GoogleSignin.signOut();
    const { data } = await GoogleSignin.signIn();
    if (!data) return null;
    if (!data.idToken) throw new Error('Google gave no token');
    return { identityToken: data.idToken, name: data.user.givenName };
  },
};

export const identity: Identity = { apple: Platform.OS === 'ios' ? apple : null, google };

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
