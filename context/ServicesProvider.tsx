import { createContext, type ReactNode } from 'react';

import type { Services } from '@/services/createServices';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | undefined>(undefined);

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
