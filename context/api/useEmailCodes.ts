import { useRef } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { useLanguage } from '@/context/usePreferences';
import type { SignInRequest, SignUpRequest } from '@/types/api';

/** Sign-up and password reset: the requests that mail a code, and those that redeem one. */
export function useEmailCodes() {
  const { publicApi, authentication } = useServices();
  const language = useLanguage();
  const redeemed = useRef<SignInRequest>(undefined);

  /** A code works once, so a retry after a failed sign-in does not redeem it again. */
  async function redeemAndSignIn(credentials: SignInRequest, redeemCode: () => Promise<void>) {
    const { email, password } = credentials;
    if (redeemed.current?.email !== email || redeemed.current.password !== password) {
      await redeemCode();
      redeemed.current = credentials;
    }
    await authentication.signIn(credentials);
  }

  return {
    signUp: (request: SignUpRequest) =>
      publicApi.post('/auth/signup', { body: { ...request, language } }),

    sendVerificationCode: (email: string) =>
      publicApi.post('/auth/resend-code', { body: { email } }),

    verifyAndSignIn: (credentials: SignInRequest, code: string) =>
      redeemAndSignIn(credentials, () =>
        publicApi.post('/auth/verify', { body: { ...credentials, code } }),
      ),

    sendResetCode: (email: string) =>
      publicApi.post('/auth/password-reset-code', { body: { email } }),

    resetPasswordAndSignIn: (credentials: SignInRequest, code: string) =>
      redeemAndSignIn(credentials, () =>
        publicApi.post('/auth/password-reset', { body: { ...credentials, code } }),
      ),
  };
}
