import * as fc from 'fast-check';

import { previewAdjustment } from '@/core/scoring/previewAdjustment';
import { scoreSeries } from '@/core/scoring/scoreSeries';
import { SCORING_CODES } from '@/core/scoring/scoringCodes';

import { generateClass } from '../../../dev/samples/generateClass';
import { EVENT_ID, startPhoneWithEvent } from '../../../dev/testing/storeSupport';
import { getRegatta } from '../regattas';
import { saveAdjustment } from './adjustmentActions';

const summarizeRows = ({ rows }) =>
  rows.map((row) => [
    row.entry.sailId,
    row.rank,
    row.netTenths,
    row.discarded,
    row.raceScores.map((score) => score.pointsTenths),
  ]);

it('saves exactly the result that was previewed', async () => {
  const classOptions = fc.record({
    seed: fc.integer({ min: 1, max: 1e6 }),
    deductions: fc.nat(2),
    nonFinisherPointsRule: fc.constantFrom('seriesEntries', 'startingArea'),
  });
  const adjustmentFields = fc.record({
    code: fc.constantFrom(...Object.keys(SCORING_CODES)),
    pointsTenths: fc.nat(200),
    nonExcludable: fc.boolean(),
    redressMethod: fc.constantFrom(undefined, 'allRaces', 'earlierRaces'),
    penaltyPercent: fc.integer({ min: 1, max: 100 }),
  });

  await fc.assert(
    fc.asyncProperty(
      classOptions,
      adjustmentFields,
      fc.integer({ min: 1, max: 4 }),
      async (options, fields, number) => {
        const phone = await startPhoneWithEvent(generateClass({ boatCount: 12, raceCount: 4, ...options }));
        const target = { ...phone.target, number };
        const regatta = getRegatta(phone.runtime, EVENT_ID);
        const input = { ...fields, competitorId: regatta.event.competitors[0].id };
        const preview = previewAdjustment(regatta, scoreSeries(regatta, target.classId), target, input);

        saveAdjustment(target, { ...input, reason: 'Protest' });

        expect(summarizeRows(scoreSeries(getRegatta(phone.runtime, EVENT_ID), target.classId))).toEqual(
          summarizeRows(preview.standings),
        );
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
