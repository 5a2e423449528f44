import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';

import type { Services } from '@/types/services';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside a ServicesProvider');
  }
  return services;
}
