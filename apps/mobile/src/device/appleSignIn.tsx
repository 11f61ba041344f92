import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import type { AppleSignIn } from '@core/accounts';
import { useTheme } from '../theme';

/** Undefined if the learner cancelled. The library makes the nonce, and gives Apple its hash. */
export async function askApple(): Promise<AppleSignIn | undefined> {
  try {
    const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) throw new Error('Apple gave no token.');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) return undefined;
    throw error;
  }
}

const SIZE = { height: 52, marginTop: 12 };

/** Apple's own button, where the device has one. */
export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { scheme } = useTheme();
  if (!appleAuth.isSupported) return null;
  return (
    <AppleButton
      buttonStyle={scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={12}
      style={SIZE}
      onPress={onPress}
    />
  );
}
