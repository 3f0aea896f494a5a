import { useEffect } from 'react';

import { useAccount, useIsOffline, useSession } from '@/context/SessionProvider';
import { useLanguage } from '@/context/usePreferences';

/** Keeps the account's language, in which the server writes mail, equal to the app's. */
export function useLanguageUpload() {
  const session = useSession();
  const language = useLanguage();
  const accountLanguage = useAccount().user?.language;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline || accountLanguage === undefined || accountLanguage === language) return;
    session.api
      .patch('/me', { body: { language } })
      .then((user) => session.updateAccount({ user }))
      // The next start or reconnection tries again.
      .catch(() => undefined);
  }, [session, language, accountLanguage, isOffline]);
}
