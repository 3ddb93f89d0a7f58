import { buildRegatta, getCompetitorId, getEventId } from '../../../dev/samples/buildRegatta';
import { getFinishOrder } from '../../../dev/testing/coreSupport';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { EVENT_ID, startPhone } from '../../../dev/testing/storeSupport';
import { deleteEvent, editEvent, openReadablePart } from '../actions/eventActions';
import { recordFinish } from '../actions/finishActions';
import { getRegatta } from '../regattas';

const OTHER_EVENT_ID = getEventId(2);
const RACE_KEY = `race/${EVENT_ID}/samples/class1-1-1`;
const classes = [{ competitors: [...'AB'], races: [{ finishOrder: ['A'], isOpen: true }] }];

const createTwoEvents = () =>
  createFakeServices([buildRegatta({ classes }), buildRegatta({ id: OTHER_EVENT_ID, classes })]);

describe('a damaged record', () => {
  it.each([`event/${EVENT_ID}`, RACE_KEY])('at %s leaves the other event open', async (key) => {
    const services = await createTwoEvents();
    services.storage.valuesByKey.set(key, '{"formatVersion":1,"value":{}}');

    const { runtime } = await startPhone(services);

    expect(Object.keys(runtime.store.getState().regattasByEventId)).toEqual([OTHER_EVENT_ID]);
  });

  it('that storage refuses to read leaves the other event open', async () => {
    const services = await createTwoEvents();
    const { storage } = services;
    jest
      .spyOn(storage, 'getItem')
      .mockImplementation(async (key) =>
        key === RACE_KEY ? Promise.reject(new Error('row too big')) : storage.valuesByKey.get(key),
      );

    const { runtime } = await startPhone(services);

    expect(Object.keys(runtime.store.getState().regattasByEventId)).toEqual([OTHER_EVENT_ID]);
  });

  it('is kept when the rest of its event is opened and raced again', async () => {
    const services = await createTwoEvents();
    services.storage.valuesByKey.set(RACE_KEY, '{damaged');
    const { runtime, target } = await startPhone(services);

    openReadablePart(runtime, runtime.store.getState().unavailableEvents[0].readablePart);
    recordFinish(target, { competitorId: getCompetitorId('B') });
    await runtime.writeQueue.flush();

    expect(services.storage.valuesByKey.get(RACE_KEY)).toBe('{damaged');
  });
});

it('reports a record of a newer format version as such', async () => {
  const services = await createTwoEvents();
  services.storage.valuesByKey.set(RACE_KEY, '{"formatVersion":2,"value":{}}');

  const { runtime } = await startPhone(services);

  expect(runtime.store.getState().unavailableEvents).toMatchObject([{ cause: 'newerVersion', readablePart: null }]);
});

it('writes nothing while loading', async () => {
  const services = await createTwoEvents();
  services.storage.onWrite = jest.fn();

  await (await startPhone(services)).runtime.writeQueue.flush();

  expect(services.storage.onWrite).not.toHaveBeenCalled();
});

describe('a failed write', () => {
  async function failOneFinish() {
    const phone = await startPhone(await createTwoEvents());
    phone.storage.failingKeyPattern = new RegExp(EVENT_ID);
    recordFinish(phone.target, { competitorId: getCompetitorId('B') });
    await phone.runtime.writeQueue.flush();
    return phone;
  }

  it('is stored by a later retry', async () => {
    const phone = await failOneFinish();
    phone.storage.failingKeyPattern = null;

    const { runtime } = await phone.restartApp();

    expect(getFinishOrder(getRegatta(runtime, EVENT_ID))).toEqual(['1 A', '2 B']);
  });

  it('does not hold back another event', async () => {
    const phone = await failOneFinish();

    editEvent(phone.runtime, OTHER_EVENT_ID, { name: 'Renamed' });

    expect(getRegatta((await phone.restartApp()).runtime, OTHER_EVENT_ID).event.name).toBe('Renamed');
  });
});

it('removes every record of a deleted event', async () => {
  const { runtime, storage } = await startPhone(await createTwoEvents());

  deleteEvent(runtime, EVENT_ID, { takeDownResults: false });
  await runtime.writeQueue.flush();

  expect((await storage.getAllKeys()).filter((key) => key.includes(EVENT_ID))).toEqual([]);
});
