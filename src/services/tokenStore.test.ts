import * as Keychain from 'react-native-keychain';

import { keychainTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  setGenericPassword: jest.fn(),
}));

test('a false result from the keychain is a failed write', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);

  await expect(keychainTokenStore.writeToken('token')).rejects.toThrow(
    'returned false',
  );
});
