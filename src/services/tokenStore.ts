import * as Keychain from 'react-native-keychain';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const KEYCHAIN_SERVICE = 'com.throughline.app.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword({
      service: KEYCHAIN_SERVICE,
    });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    const result = await Keychain.setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('Keychain.setGenericPassword returned false');
    }
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
