import type { Customer, Site } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import { selectCustomers, selectSites } from '../records/selectors';

/** By name, archived ones included. Empty in an organisation that does not use them. */
export function useCustomers(): Customer[] {
  return useStoreSelector(selectCustomers);
}

/** By name, archived ones included. Empty in an organisation that does not use them. */
export function useSites(): Site[] {
  return useStoreSelector(selectSites);
}

export function useCustomer(
  id: string | null | undefined,
): Customer | undefined {
  return useStoreSelector(state => state.records.customers[id ?? '']);
}

export function useSite(id: string | null | undefined): Site | undefined {
  return useStoreSelector(state => state.records.sites[id ?? '']);
}
