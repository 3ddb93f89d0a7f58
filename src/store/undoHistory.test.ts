import { saveAdjustment } from './actions/adjustmentActions';
import { identifyAsNewCompetitor, recordFinish, removeFinish } from './actions/finishActions';
import { abandonRace, resailRace } from './actions/raceActions';
import { addCompetitor, deleteCompetitor } from './actions/setupActions';
import { getRegatta } from './regattas';
import { undoLastAction } from './undoHistory';
import { getClassId, getCompetitorId } from '../../dev/samples/buildRegatta';
import { getFinishOrder, getScoresBySailId } from '../../dev/testing/coreSupport';
import { EVENT_ID, startPhoneWithEvent } from '../../dev/testing/storeSupport';

const NEW_ENTRY = { sailId: 'N', name: 'New', classId: getClassId(), divisionId: null };
const startMidRace = () =>
  startPhoneWithEvent({ competitors: [...'ABC'], races: [{ finishOrder: [...'A?B'], startAt: 1000, isOpen: true }] });

it('restores the place and the time of a removed finish', async () => {
  const { runtime, target } = await startMidRace();
  const { finishes } = getRegatta(runtime, EVENT_ID).races[0];
  removeFinish(target, finishes[0]);

  undoLastAction(runtime, EVENT_ID);

  expect(getRegatta(runtime, EVENT_ID).races[0].finishes).toEqual(finishes);
});

it('keeps an adjustment that was saved after the undone action', async () => {
  const { runtime, target } = await startMidRace();
  recordFinish(target, { competitorId: getCompetitorId('C') });
  saveAdjustment(target, { competitorId: getCompetitorId('A'), code: 'DSQ', reason: 'Protest' });

  undoLastAction(runtime, EVENT_ID);

  expect(getScoresBySailId(getRegatta(runtime, EVENT_ID))).toEqual({ A: '4DSQ', B: '2', C: '4DNF' });
});

it('keeps a competitor that Setup added after the undone action', async () => {
  const { runtime, target } = await startMidRace();
  recordFinish(target, { competitorId: getCompetitorId('C') });
  addCompetitor(runtime, EVENT_ID, NEW_ENTRY);

  undoLastAction(runtime, EVENT_ID);

  expect(getRegatta(runtime, EVENT_ID).event.competitors).toHaveLength(4);
});

it('removes a competitor that the undone action entered', async () => {
  const { runtime, target } = await startMidRace();
  identifyAsNewCompetitor(target, getRegatta(runtime, EVENT_ID).races[0].finishes[1], NEW_ENTRY);

  undoLastAction(runtime, EVENT_ID);

  expect(getScoresBySailId(getRegatta(runtime, EVENT_ID))).toEqual({ A: '1', B: '3', C: '4DNF' });
});

it('does not bring back the finish of a deleted competitor', async () => {
  const { runtime, target } = await startMidRace();
  recordFinish(target, { competitorId: getCompetitorId('C') });
  deleteCompetitor(runtime, EVENT_ID, getCompetitorId('A'));

  undoLastAction(runtime, EVENT_ID);

  expect(getFinishOrder(getRegatta(runtime, EVENT_ID))).toEqual(['1 ?', '2 B', '3 C']);
});

it('does not bring back an adjustment of a competitor whose entry was undone', async () => {
  const { runtime, target } = await startMidRace();
  recordFinish(target, { competitorId: getCompetitorId('C') });
  identifyAsNewCompetitor(target, getRegatta(runtime, EVENT_ID).races[0].finishes[1], NEW_ENTRY);
  saveAdjustment(target, {
    competitorId: getRegatta(runtime, EVENT_ID).event.competitors[3].id,
    code: 'DSQ',
    reason: 'Protest',
  });

  undoLastAction(runtime, EVENT_ID);
  undoLastAction(runtime, EVENT_ID);

  expect(getRegatta(runtime, EVENT_ID).races[0].adjustments).toEqual([]);
});

it('does not carry an adjustment of a resail into the first attempt', async () => {
  const { runtime, target } = await startMidRace();
  abandonRace(target);
  resailRace(target);
  saveAdjustment(target, { competitorId: getCompetitorId('A'), code: 'DSQ', reason: 'Protest' });

  undoLastAction(runtime, EVENT_ID);
  undoLastAction(runtime, EVENT_ID);

  expect(getScoresBySailId(getRegatta(runtime, EVENT_ID)).A).toBe('1');
});
