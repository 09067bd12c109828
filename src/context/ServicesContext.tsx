import { createContext, useContext, type ReactNode } from 'react';

import type { AppServices } from '@/types/services';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider.');
  return services;
}
