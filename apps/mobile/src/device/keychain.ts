import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

export interface TokenVault {
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

const service = 'session';

export const tokenVault: TokenVault = {
  read: async () => {
    const found = await getGenericPassword({ service });
    return found ? found.password : undefined;
  },
  write: async token => {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(service, token, { service, accessible }))) throw new Error('The keychain refused.');
  },
  clear: async () => void (await resetGenericPassword({ service })),
};
