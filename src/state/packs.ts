import { atom } from 'jotai';

import { createPackRegistry } from '@/use-cases/packs/pack-registry';

import { databaseAtom, servicesAtom } from './services';

export const packRegistryAtom = atom((get) =>
  createPackRegistry({ database: get(databaseAtom), packStorage: get(servicesAtom).packStorage }),
);

/** Increases when packs or terrain tiles have been stored or deleted. */
export const dataRevisionAtom = atom(0);
