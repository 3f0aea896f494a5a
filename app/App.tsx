import { ServicesProvider } from '@/context/ServicesProvider';
import type { Services } from '@/services/createServices';

import { AppRoot } from './shell/AppRoot';

export function App({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <AppRoot />
    </ServicesProvider>
  );
}
