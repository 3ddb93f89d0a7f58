import { screen } from '@testing-library/react-native';

import { fillFields, openEventTab, pressControls, readSeriesTable } from '../../../dev/testing/appDriver';

const YOUTH_CLASS = {
  competitors: [
    { sailId: 'GBR 7', name: 'Tern', divisionName: 'Youth' },
    { sailId: 'GBR 8', name: 'Skua' },
  ],
};

describe('classes', () => {
  it('adds a class', async () => {
    await openEventTab('Setup');

    await pressControls('Add class');
    await fillFields({ 'Class name': 'DF65', 'Planned races': '40', Deductions: '12' });
    await pressControls('Save');

    expect(screen.getByText('0 competitors · 40 races · 12 deductions')).toBeOnTheScreen();
  });

  it('deletes a class with its competitors', async () => {
    await openEventTab('Setup', YOUTH_CLASS);

    await pressControls('Options for ILCA 6', 'Delete class', 'Delete');

    expect(screen.getByText('Competitors 0')).toBeOnTheScreen();
  });

  it.each([
    ['adds', ['Add a division to ILCA 6'], 'Masters · 0'],
    ['renames', ['Youth · 1', 'Rename division'], 'Masters · 1'],
  ])('%s a division', async (_, controlNames, expected) => {
    await openEventTab('Setup', YOUTH_CLASS);

    await pressControls(...controlNames);
    await fillFields({ 'Division name': 'Masters' });
    await pressControls('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('deletes a division and keeps its competitors', async () => {
    await openEventTab('Setup', YOUTH_CLASS);

    await pressControls('Youth · 1', 'Delete division', 'Delete', 'Competitors 2');

    expect(screen.getByText('ILCA 6 · 2')).toBeOnTheScreen();
  });
});

describe('sailing instructions', () => {
  async function openInstructions(classDescription) {
    await openEventTab('Setup', classDescription);
    await pressControls('ILCA 6', 'Sailing instructions');
  }

  it('delay a deduction until its race count', async () => {
    await openInstructions({ competitors: [...'AB'], deductions: 2, races: [[...'AB'], [...'BA'], [...'AB']] });

    await pressControls('Set when each deduction applies');
    await fillFields({ 'Races sailed for the 1st deduction': '3' });
    await pressControls('Save', 'Results');

    expect(readSeriesTable()).toEqual(['1 A 1 (2) 1 4 2', '2 B (2) 1 2 5 3']);
  });

  it('score non-finishers by rule A5.3', async () => {
    await openInstructions({
      competitors: [...'ABC'],
      races: [{ finishOrder: ['A'], adjustments: [{ sailId: 'C', code: 'DNC' }] }],
    });

    await pressControls('Boats that came + 1', 'Save', 'Results');

    expect(readSeriesTable()).toEqual(['1 A 1 1 1', '2 B 3 DNF 3 3', '3 C 4 DNC 4 4']);
  });

  it('break ties as windsurfers do', async () => {
    await openInstructions({ competitors: [...'ABCD'], deductions: 1, races: [[...'ABCD'], [...'CDAB'], [...'BADC']] });

    await pressControls('Windsurfing', 'Save', 'Results');

    expect(readSeriesTable().slice(0, 2)).toEqual(['1 A 1 (3) 2 6 3', '2 B 2 (4) 1 7 3']);
  });

  it('are summed up in one sentence that follows the deductions', async () => {
    await openInstructions({ competitors: [], deductions: 1 });

    await pressControls('Set when each deduction applies');
    await fillFields({ Deductions: '2' });

    expect(
      screen.getByText(
        '1 score is discarded from 4 races and 2 from 7; a boat that does not finish scores the entries + 1; ties are broken by rule A8.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('competitors', () => {
  it('adds one after another', async () => {
    await openEventTab('Setup', { competitors: [] });
    await pressControls('Competitors 0', 'Add competitor');

    await fillFields({ 'Sail ID': '07', Name: 'Tern' });
    await pressControls('Save and add another');
    await fillFields({ 'Sail ID': '7', Name: 'Skua' });
    await pressControls('Save');

    expect(screen.getAllByLabelText(/^(07, Tern|7, Skua)$/)).toHaveLength(2);
  });

  it('blocks a sail ID that differs only in case and spaces', async () => {
    await openEventTab('Setup', YOUTH_CLASS);
    await pressControls('Competitors 2', 'Add competitor');

    await fillFields({ 'Sail ID': 'gbr7', Name: 'Petrel' });
    await pressControls('Save');

    expect(screen.getByText('Tern already has this sail ID in this class.')).toBeOnTheScreen();
  });

  it('searches by name', async () => {
    await openEventTab('Setup', YOUTH_CLASS);
    await pressControls('Competitors 2');

    await fillFields({ 'Search by sail ID or name': 'sku' });

    expect(screen.getByLabelText(/^GBR/)).toHaveAccessibleName('GBR 8, Skua');
  });

  it('scores a late entry DNC and raises the earlier DNC', async () => {
    await openEventTab('Setup', {
      competitors: [...'ABC'],
      races: [{ finishOrder: [...'AB'], adjustments: [{ sailId: 'C', code: 'DNC' }] }],
    });
    await pressControls('Competitors 3', 'Add competitor');

    await fillFields({ 'Sail ID': 'D', Name: 'Petrel' });
    await pressControls('Save', 'Results');

    expect(readSeriesTable()).toEqual(['1 A 1 1 1', '2 B 2 2 2', '3 C 5 DNC 5 5', '3 D 5 DNC 5 5']);
  });

  it('warns of both effects of a class move', async () => {
    await openEventTab(
      'Setup',
      { competitors: ['A'], races: [['A']] },
      { name: 'ILCA 4', competitors: ['X'], races: [['X']] },
    );

    await pressControls('Competitors 2', 'A, Helm A', 'ILCA 4', 'Save');

    expect(
      screen.getByText(/Her results stay in ILCA 6.*As a late entry in ILCA 4 she scores DNC in 1 closed race/),
    ).toBeOnTheScreen();
  });

  it('moves the others up when a finisher is deleted', async () => {
    await openEventTab('Setup', { competitors: [...'AB'], races: [[...'AB']] });

    await pressControls('Competitors 2', 'A, Helm A', 'Delete competitor');
    expect(screen.getByText(/the boats behind her move up/)).toBeOnTheScreen();
    await pressControls('Delete', 'Results');

    expect(readSeriesTable()).toEqual(['1 B 1 1 1']);
  });
});
