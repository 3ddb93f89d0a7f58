import { getCompetitorId } from '../../../dev/samples/buildRegatta';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { EVENT_ID, startPhone, startPhoneWithEvent } from '../../../dev/testing/storeSupport';
import { readBackups } from '../backups/backupFiles';
import { ensurePublishToken } from '../publishing/queuePublications';
import { getRegatta } from '../regattas';
import { saveAdjustment } from './adjustmentActions';
import { deleteEvent, duplicateEvent, editEvent } from './eventActions';
import { exportEvent, keepBothEvents, openEventFile, replaceEvent } from './eventFileActions';

let phone;
const listEvents = ({ runtime }) => Object.values(runtime.store.getState().regattasByEventId).map(({ event }) => event);
const readEventBackups = () => phone.runtime.runBackupTask(() => readBackups(phone.backupFiles, EVENT_ID));
const adjustPoints = (pointsTenths) =>
  saveAdjustment(phone.target, { competitorId: getCompetitorId('A'), code: 'MAN', pointsTenths, reason: 'Test' });

async function transferEvent(purpose, receiver) {
  await exportEvent(phone.runtime, EVENT_ID, purpose);
  receiver.documents.offerFile('event.json', phone.documents.sharedFiles.at(-1).text);
  return openEventFile(receiver.runtime);
}

beforeEach(async () => {
  phone = await startPhoneWithEvent({ competitors: [...'AB'], races: [[...'AB']] });
});

describe('the publish token', () => {
  it('goes with a handover, under the same event ID', async () => {
    const receiver = await startPhone(await createFakeServices());

    await transferEvent('handover', receiver);

    expect(listEvents(receiver)).toMatchObject([
      { id: EVENT_ID, publishToken: ensurePublishToken(phone.runtime, EVENT_ID) },
    ]);
  });

  it('is left out of a copy, which gets a new event ID', async () => {
    ensurePublishToken(phone.runtime, EVENT_ID);
    const receiver = await startPhone(await createFakeServices());

    await transferEvent('copy', receiver);

    expect(listEvents(receiver)).toMatchObject([{ id: expect.not.stringMatching(EVENT_ID), publishToken: null }]);
  });

  it('is kept when a file without it replaces the event', async () => {
    const publishToken = ensurePublishToken(phone.runtime, EVENT_ID);

    await replaceEvent(phone.runtime, (await transferEvent('copy', phone)).regatta);

    expect(listEvents(phone)).toMatchObject([{ id: EVENT_ID, publishToken }]);
  });

  it('is never copied by Keep both or Duplicate', async () => {
    keepBothEvents(phone.runtime, (await transferEvent('handover', phone)).regatta);
    duplicateEvent(phone.runtime, EVENT_ID, 'Next week');

    expect(listEvents(phone).map((event) => event.publishToken)).toEqual([expect.any(String), null, null]);
  });

  it('survives cleared storage and the restore of a backup from before it existed', async () => {
    adjustPoints(10);
    const publishToken = ensurePublishToken(phone.runtime, EVENT_ID);
    const oldestBackup = (await readEventBackups()).at(-1);
    phone.storage.valuesByKey.clear();
    phone = await phone.restartApp();

    await replaceEvent(phone.runtime, oldestBackup.regatta);

    expect(listEvents(phone)).toMatchObject([{ publishToken }]);
  });
});

describe('backups', () => {
  it('keep the last ten changes to a closed race', async () => {
    for (let pointsTenths = 1; pointsTenths <= 12; pointsTenths += 1) adjustPoints(pointsTenths);

    const backups = await readEventBackups();

    expect(backups.map(({ regatta }) => regatta.races[0].adjustments.length)).toEqual([
      12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });

  it('hold the version that Replace overwrites', async () => {
    const { regatta } = await transferEvent('copy', phone);
    editEvent(phone.runtime, EVENT_ID, { name: 'Renamed' });

    await replaceEvent(phone.runtime, regatta);

    expect((await readEventBackups()).map((backup) => backup.regatta.event.name)).toContain('Renamed');
  });

  it('block a Replace when they cannot be written', async () => {
    const { regatta } = await transferEvent('copy', phone);
    editEvent(phone.runtime, EVENT_ID, { name: 'Renamed' });
    jest.spyOn(phone.backupFiles, 'writeFile').mockRejectedValue(new Error('disk is full'));

    await replaceEvent(phone.runtime, regatta);

    expect(getRegatta(phone.runtime, EVENT_ID).event.name).toBe('Renamed');
  });

  it('are deleted with their event', async () => {
    adjustPoints(10);

    deleteEvent(phone.runtime, EVENT_ID, { takeDownResults: false });

    expect(await readEventBackups()).toEqual([]);
  });
});
