import * as fc from 'fast-check';

import { isRegattaConsistent } from '@/core/eventFile/consistency';

import { createRandomSource } from '../../../dev/samples/generateClass';
import { buildClasses } from '../../../dev/testing/coreSupport';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import { performRandomAction } from '../../../dev/testing/randomActions';
import { EVENT_ID, startPhone } from '../../../dev/testing/storeSupport';
import { getRegatta } from '../regattas';
import { loadStoredState } from './loadStoredState';

const ACTION_COUNT = 60;
const INITIAL_REGATTA = buildClasses(
  { competitors: [...'ABCD'], races: [{ finishOrder: [...'A?B'], isOpen: true }] },
  { name: 'Optimist', competitors: [...'XYZ'] },
);

const listFinishIds = ({ races }) => races.flatMap((race) => race.finishes.map((finish) => finish.id));

/** Calls `checkAction` after each random action, with the regatta as a reload finds it after each of the action's writes. */
async function checkRandomActions(checkAction) {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 2 ** 30 }), async (seed) => {
      const { runtime, storage } = await startPhone(await createFakeServices([INITIAL_REGATTA]));
      const getRandom = createRandomSource(seed);
      for (let index = 0; index < ACTION_COUNT; index += 1) {
        const before = getRegatta(runtime, EVENT_ID);
        const snapshots = [];
        storage.onWrite = () => snapshots.push(new MemoryStorage(storage.valuesByKey));
        performRandomAction(runtime, INITIAL_REGATTA, getRandom);
        await runtime.writeQueue.flush();
        const states = await Promise.all([...snapshots, storage].map(loadStoredState));
        checkAction({
          before,
          after: getRegatta(runtime, EVENT_ID),
          reloads: states.map((state) => state.regattasByEventId[EVENT_ID]),
        });
      }
    }),
    { seed: 5, numRuns: 80, endOnFailure: true },
  );
}

it('reloads the same event after any action', async () => {
  await checkRandomActions(({ after, reloads }) => {
    const reloaded = reloads.at(-1);

    expect([reloaded.event, new Set(reloaded.races)]).toEqual([after.event, new Set(after.races)]);
  });
});

it('finds valid data when storage stops after any write', async () => {
  await checkRandomActions(({ reloads }) => {
    expect(reloads.filter((regatta) => !regatta || !isRegattaConsistent(regatta))).toEqual([]);
  });
});

it('finds every saved finish when storage stops after any write', async () => {
  await checkRandomActions(({ before, after, reloads }) => {
    const keptIds = listFinishIds(before).filter((id) => listFinishIds(after).includes(id));

    for (const regatta of reloads) expect(listFinishIds(regatta)).toEqual(expect.arrayContaining(keptIds));
  });
});
