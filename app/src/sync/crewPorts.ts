import type { ComponentType } from 'react';

export interface Network {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket(url: string): WebSocket;
  /** Fires when the phone gains, loses or changes its connection. */
  onChange(listener: () => void): () => void;
}

/** The keychain. It is in no backup. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

interface Provider<SignIn> {
  /** The provider's own button, which its rules ask for. */
  Button: ComponentType<{ label: string; onPress: () => void }>;
  /** Resolves to null when the user cancels. */
  signIn: SignIn;
}

interface Proof {
  identityToken: string;
  /** A suggestion for the display name. */
  name: string | null;
}

export interface Identity {
  /** Null where the platform has no Sign in with Apple. */
  apple: Provider<
    (nonce: string) => Promise<(Proof & { authorizationCode: string }) | null>
  > | null;
  google: Provider<() => Promise<Proof | null>>;
}

/** The camera's view. It asks for the permission itself. */
export type Scanner = ComponentType<{ onScan: (text: string) => void }>;

export interface TextSharing {
  /** Opens the share sheet. */
  share(text: string): Promise<unknown>;
  copy(text: string): Promise<unknown>;
}
