import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/services/session/createSession';

import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | undefined>(undefined);

type Props = { session: Session; children: ReactNode };

/** Mount one for each session, so that no query result outlives its user's sign-in. */
export function SessionProvider({ session, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useAccount() {
  return useStore(useSession().accountStore);
}

export function useIsOffline(): boolean {
  return useStore(useSession().connectionStore, (state) => state.isOffline);
}

/** Lists the user's pending, acknowledged and rejected items, of every farm. */
export function useQueueItems() {
  return useStore(useSession().queueStore, (state) => state.items);
}

function createQueryClient() {
  // A request is the only reliable test of the connection: the server may be on the farm's network.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
