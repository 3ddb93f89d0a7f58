import { sortBySailId } from './sailIds';
import { searchBySailIdOrName, searchBySailNumber } from './search';

it('sorts sail IDs by their number', () => {
  expect(sortBySailId(['Tern', 'GBR 100', 'NED 20', '07', 'J70 1234'], String)).toEqual([
    '07',
    'NED 20',
    'GBR 100',
    'J70 1234',
    'Tern',
  ]);
});

it('lists exact, then trailing, then other sail-number matches', () => {
  expect(searchBySailNumber(['GER 2172', 'FRA 2117', 'ITA 99', 'GBR 17'], '17', String)).toEqual([
    'GBR 17',
    'FRA 2117',
    'GER 2172',
  ]);
});

it.each(['fra21', 'LEGERE'])('finds a competitor by %j', (query) => {
  const competitors = [
    { sailId: 'FRA 2117', name: 'Légère' },
    { sailId: 'GBR 5', name: 'Tern' },
  ];

  expect(searchBySailIdOrName(competitors, query)).toEqual([competitors[0]]);
});
