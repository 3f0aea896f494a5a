import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import type { PasswordChange } from '@/types/api';

export function useProfile() {
  const { authentication } = useServices();
  const session = useSession();

  return {
    async saveDisplayName(displayName: string) {
      const user = await session.api.patch('/me', { body: { displayName } });
      await session.updateAccount({ user });
    },
    changePassword: (body: PasswordChange) => session.api.post('/me/password', { body }),
    deleteAccount: (password: string) => authentication.deleteAccount(session, password),
  };
}
