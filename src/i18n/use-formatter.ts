import { atom, useAtomValue } from 'jotai';

import { languageAtom, unitAtom } from '@/state/settings';

import { createFormatter, type Formatter } from './formatter';

const formatterAtom = atom((get) => createFormatter(get(languageAtom), get(unitAtom)));

export function useFormatter(): Formatter {
  return useAtomValue(formatterAtom);
}
