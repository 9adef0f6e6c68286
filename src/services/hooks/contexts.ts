import { createContext, use } from 'react';

import type { Account } from '../session/account';
import type { Services } from '../startServices';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a route in the (signed-in) group');
  return account;
}
