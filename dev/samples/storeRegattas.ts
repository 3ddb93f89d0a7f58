import type { KeyValueStorage } from '@/services/appServices';
import { planReplacementWrites } from '@/store/persistence/regattaWrites';
import type { Regatta } from '@/types';

export async function storeRegattas(storage: KeyValueStorage, regattas: readonly Regatta[]): Promise<void> {
  for (const regatta of regattas) {
    for (const write of planReplacementWrites(storage, regatta, 'samples', undefined)) await write();
  }
}
