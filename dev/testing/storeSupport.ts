import type { RaceTarget } from '@/store/actions/raceTarget';
import { createRuntime, type Runtime } from '@/store/runtime';
import { loadState, startBackgroundTasks } from '@/store/startup';

import { buildClasses, getRaceRef } from './coreSupport';
import { createFakeServices, type FakeServices } from './fakeServices';
import { type ClassDescription, getEventId } from '../samples/buildRegatta';

export interface TestPhone extends FakeServices {
  runtime: Runtime;
  /** Race 1 of the first class. */
  target: RaceTarget;
  /** Finishes the queued writes, then loads a new runtime from the same storage. */
  restartApp(): Promise<TestPhone>;
}

export const EVENT_ID = getEventId();

export async function startPhone(services: FakeServices): Promise<TestPhone> {
  const runtime = createRuntime(services);
  await loadState(runtime);
  const stopBackgroundTasks = startBackgroundTasks(runtime);

  async function restartApp(): Promise<TestPhone> {
    stopBackgroundTasks();
    await runtime.writeQueue.flush();
    return startPhone(services);
  }
  return { ...services, runtime, target: { runtime, eventId: EVENT_ID, ...getRaceRef() }, restartApp };
}

/** Starts a phone that holds one event with `classes`. */
export async function startPhoneWithEvent(...classes: ClassDescription[]): Promise<TestPhone> {
  return startPhone(await createFakeServices([buildClasses(...classes)]));
}
