import type * as native from './appleSignIn';

// A browser signs in by email only.
export const askApple: typeof native.askApple = async () => undefined;
export const AppleSignInButton: typeof native.AppleSignInButton = () => null;
