import { getCompetitorId } from '../../../dev/samples/buildRegatta';
import { EVENT_ID, startPhoneWithEvent } from '../../../dev/testing/storeSupport';
import { saveAdjustment } from '../actions/adjustmentActions';
import { deleteEvent, openReadablePart } from '../actions/eventActions';
import { replaceEvent } from '../actions/eventFileActions';
import { recordFinish } from '../actions/finishActions';
import { closeRace, startRace } from '../actions/raceActions';
import { getRegatta } from '../regattas';
import { setKeepUpToDate, setResultsFinal } from './automaticUploads';
import { selectMayBePublished } from './publicationRecords';
import { cancelPublication, queueEmail, queueTakeDown, queueUpload, retryPublication } from './queuePublications';

const ALL_RETRIES_MS = 185_000;
const EMAIL = { recipients: ['office@club.example', 'jury@club.example'], subject: 'Results' };
const DISQUALIFICATION = { competitorId: getCompetitorId('A'), code: 'DSQ', reason: 'Protest' };

let phone;
const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const getPublications = () => phone.runtime.store.getState().publications;

async function uploadResults() {
  queueUpload(phone.runtime, EVENT_ID);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhoneWithEvent({ competitors: [...'AB'], races: [[...'AB']] });
});

describe('retries', () => {
  it.each(['timeOut', { status: 400 }, { status: 503 }])('keep an upload pending after %j', async (outcome) => {
    phone.publishApi.outcome = outcome;

    await uploadResults();

    expect(getPublications()).toMatchObject([{ status: 'pending', retryCount: 1 }]);
  });

  it.each([
    [4_999, 1],
    [5_000, 2],
    [20_000, 3],
    [65_000, 4],
    [3_600_000, 5],
  ])('have made, after %i ms, %i attempts', async (elapsed, expected) => {
    phone.publishApi.outcome = 'timeOut';
    await uploadResults();

    await advanceTime(elapsed);

    expect(phone.publishApi.uploads).toHaveLength(expected);
  });

  it('use no attempt while offline', async () => {
    phone.device.setOnline(false);
    await uploadResults();

    await advanceTime(3_600_000);

    expect(getPublications()).toMatchObject([{ status: 'pending', retryCount: 0 }]);
  });

  it('use no attempt when the connection drops during the request', async () => {
    jest.spyOn(phone.publishApi, 'putPublication').mockImplementationOnce(async () => {
      phone.device.setOnline(false);
      throw new Error('network error');
    });

    await uploadResults();

    expect(getPublications()).toMatchObject([{ status: 'pending', retryCount: 0 }]);
  });

  it('resume at once in the foreground', async () => {
    phone.publishApi.outcome = 'timeOut';
    await uploadResults();
    phone.publishApi.outcome = 'succeed';

    phone.device.returnToForeground();
    await advanceTime();

    expect(getPublications()).toMatchObject([{ status: 'sent' }]);
  });

  it('continue above the revision that the server reports', async () => {
    phone.publishApi.outcome = { status: 409, code: 'stale_revision', latestRevision: 41 };

    await uploadResults();

    expect(phone.publishApi.uploads.map((upload) => upload.revision)).toEqual([1, 42]);
  });
});

it('sends a queued upload after a restart', async () => {
  phone.device.setOnline(false);
  await uploadResults();
  phone = await phone.restartApp();

  phone.device.setOnline(true);
  await advanceTime();

  expect(phone.publishApi.uploads).toMatchObject([{ eventId: EVENT_ID, fileName: 'results.html' }]);
});

it('replaces a waiting upload with a newer one', async () => {
  phone.device.setOnline(false);
  await uploadResults();
  saveAdjustment(phone.target, DISQUALIFICATION);
  await uploadResults();

  phone.device.setOnline(true);
  await advanceTime();

  expect(phone.publishApi.uploads).toMatchObject([{ html: expect.stringContaining('DSQ') }]);
});

it('sends no request until the token is stored', async () => {
  phone.storage.failingKeyPattern = /^event\//;

  await uploadResults();

  expect(phone.publishApi.uploads).toEqual([]);
});

describe('automatic uploads', () => {
  it('do not begin before the first upload', async () => {
    saveAdjustment(phone.target, DISQUALIFICATION);
    await advanceTime();

    expect(phone.publishApi.uploads).toEqual([]);
  });

  it('follow a closed race, not each finish', async () => {
    await uploadResults();
    const secondRace = { ...phone.target, number: 2 };

    recordFinish(secondRace, { competitorId: getCompetitorId('A') });
    await advanceTime();
    closeRace(secondRace, []);
    await advanceTime();

    expect(phone.publishApi.uploads.map(({ html }) => html.match(/\d races? sailed/)[0])).toEqual([
      '1 race sailed',
      '2 races sailed',
    ]);
  });

  it('carry a correction made while an upload was in flight', async () => {
    const putPublication = phone.publishApi.putPublication.bind(phone.publishApi);
    jest.spyOn(phone.publishApi, 'putPublication').mockImplementationOnce((...request) => {
      saveAdjustment(phone.target, DISQUALIFICATION);
      return putPublication(...request);
    });

    await uploadResults();

    expect(phone.publishApi.uploads.at(-1).html).toContain('DSQ');
  });

  it('make final results provisional when another race starts', async () => {
    setResultsFinal(phone.runtime, EVENT_ID, true);
    await uploadResults();

    startRace({ ...phone.target, number: 2 });
    await advanceTime();

    expect(phone.publishApi.uploads.map(({ html }) => html.match(/Final|Provisional/)[0])).toEqual([
      'Final',
      'Provisional',
    ]);
  });

  it('publish a restored version as provisional', async () => {
    const backup = structuredClone(getRegatta(phone.runtime, EVENT_ID));
    setResultsFinal(phone.runtime, EVENT_ID, true);
    await uploadResults();

    await replaceEvent(phone.runtime, backup);
    await advanceTime();

    expect(phone.publishApi.uploads.at(-1).html).toContain('Provisional');
  });

  it('catch up at launch with a correction whose upload was never stored', async () => {
    await uploadResults();
    phone.storage.failingKeyPattern = /^publication/;
    saveAdjustment(phone.target, DISQUALIFICATION);
    phone = await phone.restartApp();

    phone.storage.failingKeyPattern = null;
    await advanceTime(5_000);

    expect(phone.publishApi.uploads.at(-1).html).toContain('DSQ');
  });

  it('do not repeat an up-to-date upload at launch', async () => {
    await uploadResults();

    phone = await phone.restartApp();
    await advanceTime();

    expect(phone.publishApi.uploads).toHaveLength(1);
  });

  it.each([
    ['they are turned off', () => setKeepUpToDate(phone.runtime, EVENT_ID, false)],
    ['a take-down', () => queueTakeDown(phone.runtime, EVENT_ID)],
  ])('stop after %s', async (_, stopUploads) => {
    await uploadResults();
    stopUploads();

    saveAdjustment(phone.target, DISQUALIFICATION);
    await advanceTime();

    expect(phone.publishApi.uploads).toHaveLength(1);
  });
});

describe('a take-down', () => {
  it('stays on offer after an unanswered first upload is cancelled', async () => {
    phone.publishApi.outcome = 'timeOut';
    await uploadResults();

    cancelPublication(phone.runtime, getPublications()[0]);

    expect(selectMayBePublished(phone.runtime.store.getState(), EVENT_ID)).toBe(true);
  });

  it('of a damaged event uses the token of its last upload', async () => {
    await uploadResults();
    phone.storage.valuesByKey.set(`event/${EVENT_ID}`, '{');
    phone = await phone.restartApp();

    deleteEvent(phone.runtime, EVENT_ID, { takeDownResults: true });
    await advanceTime();

    expect(phone.publishApi.takeDowns).toMatchObject([{ token: phone.publishApi.uploads[0].token }]);
  });

  it('cancels a waiting upload', async () => {
    phone.device.setOnline(false);
    await uploadResults();

    queueTakeDown(phone.runtime, EVENT_ID);

    expect(getPublications()).toMatchObject([{ kind: 'takeDown' }]);
  });

  it('of a deleted event is sent with its token after a restart', async () => {
    await uploadResults();
    phone.device.setOnline(false);
    deleteEvent(phone.runtime, EVENT_ID, { takeDownResults: true });
    phone = await phone.restartApp();

    phone.device.setOnline(true);
    await advanceTime();

    expect(phone.publishApi.takeDowns).toMatchObject([
      { eventId: EVENT_ID, token: phone.publishApi.uploads[0].token, revision: 2 },
    ]);
  });
});

describe('an email', () => {
  it('is not sent when its event is opened without a damaged race', async () => {
    phone.device.setOnline(false);
    queueEmail(phone.runtime, EVENT_ID, EMAIL);
    phone.storage.valuesByKey.set(`race/${EVENT_ID}/samples/class1-1-1`, '{');
    phone = await phone.restartApp();

    openReadablePart(phone.runtime, phone.runtime.store.getState().unavailableEvents[0].readablePart);
    phone.device.setOnline(true);
    await advanceTime();

    expect(phone.publishApi.emails).toEqual([]);
  });

  it('has the corrections made while it waited offline', async () => {
    phone.device.setOnline(false);
    queueEmail(phone.runtime, EVENT_ID, EMAIL);
    saveAdjustment(phone.target, DISQUALIFICATION);

    phone.device.setOnline(true);
    await advanceTime();

    expect(phone.publishApi.emails[0].html).toContain('DSQ');
  });

  it('is repeated with the same key and body, also after a correction and Retry', async () => {
    phone.publishApi.outcome = 'timeOut';
    queueEmail(phone.runtime, EVENT_ID, EMAIL);
    await advanceTime(ALL_RETRIES_MS);
    saveAdjustment(phone.target, DISQUALIFICATION);

    retryPublication(phone.runtime, getPublications()[0].id);
    await advanceTime();

    expect(phone.publishApi.emails).toEqual(Array(6).fill(phone.publishApi.emails[0]));
  });

  it('stays pending until the server reports its delivery', async () => {
    queueEmail(phone.runtime, EVENT_ID, EMAIL);
    await advanceTime();
    const statusWhenAccepted = getPublications()[0].status;

    await advanceTime(1_000);

    expect([statusWhenAccepted, getPublications()[0].status]).toEqual(['pending', 'sent']);
  });

  it('is retried to the failed recipients only', async () => {
    phone.publishApi.rejectedAddresses = ['jury@club.example'];
    queueEmail(phone.runtime, EVENT_ID, EMAIL);
    await advanceTime(1_000);

    retryPublication(phone.runtime, getPublications()[0].id);
    await advanceTime();

    expect(phone.publishApi.emails.map((email) => email.to)).toEqual([EMAIL.recipients, ['jury@club.example']]);
  });

  it('is dropped from the history after 20 later ones', async () => {
    for (let index = 0; index < 25; index += 1) queueEmail(phone.runtime, EVENT_ID, EMAIL);

    await advanceTime(1_000);

    expect((await phone.storage.getAllKeys()).filter((key) => key.startsWith('publication/'))).toHaveLength(20);
  });
});
