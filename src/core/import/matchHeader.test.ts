import { matchHeader } from './matchHeader';

describe('matchHeader', () => {
  it.each([
    ['SailNo', 'sailNumber'],
    [' sail_no ', 'sailNumber'],
    ['Sail#', 'sailNumber'],
    ['Bow/Sail', 'sailNumber'],
    ['Segel-Nr.', 'sailNumber'],
    ['N° de voile', 'sailNumber'],
    ['Nr żagla', 'sailNumber'],
    ['Sejlnummer / Sail no', 'sailNumber'],
    ['Purjenumero Sail number', 'sailNumber'],
    ['What is your sail number? (e.g. GBR 123)', 'sailNumber'],
    ['Bow #', 'boatNumber'],
    ['STEUERMANN/-FRAU/TEAM', 'helm.full'],
    ['Helm’s full name', 'helm.full'],
    ['Name of skipper', 'helm.full'],
    ['Helm / Crew', 'helm.full'],
    ['HelmLastName', 'helm.last'],
    ['Sailor(s)', 'sailor.full'],
    ['Imię i nazwisko', 'sailor.full'],
    ['Name (First)', 'sailor.first'],
    ["Owner's Name", 'owner.full'],
    ['Yacht Name', 'boatName'],
    ['Which fleet are you entering?', 'fleet'],
    ['class_name', 'boatClass'],
    ['boat_country_code', 'nationality'],
  ])('matches %j as %s', (header, expectedKind) => {
    expect(matchHeader(header)).toBe(expectedKind);
  });

  it.each(['', 'alt_sail_no', 'CrewName', 'Name (crew)', 'Helm / Email', 'Yacht Club', 'constructor'])(
    'does not match %j',
    (header) => {
      expect(matchHeader(header)).toBeNull();
    },
  );
});
