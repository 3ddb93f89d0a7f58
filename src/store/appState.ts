import type { EventSharing, Publication, Publisher, Race, RaceRef, Regatta, Settings } from '@/types';
import { DEFAULT_SETTINGS } from '@/types/settings';

/** An event that cannot be opened as it is stored. Its records are left untouched. */
export interface UnavailableEvent {
  eventId: string;
  name: string | null;
  cause: 'damaged' | 'newerVersion' | 'missing';
  /** The setup and the readable races, when only races are damaged. */
  readablePart: Regatta | null;
  damagedRaceCount: number;
  hasBackup: boolean;
}

export interface UndoStep {
  description: string;
  raceRef: RaceRef;
  /** The event's races before the action. Undo restores those in changedRaceIds. */
  previousRaces: Race[];
  changedRaceIds: string[];
  addedCompetitorIds: string[];
}

export interface Toast {
  tone: 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface AppState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  regattasByEventId: Record<string, Regatta>;
  /** The key prefix under which each event's races are stored. */
  raceSetIdsByEventId: Record<string, string>;
  unavailableEvents: UnavailableEvent[];
  /** Unreadable records that belong to no event's results: settings and sharing. */
  unreadableKeys: string[];
  hasUnsavedChanges: boolean;
  settings: Settings;
  undoStepsByEventId: Record<string, UndoStep[]>;
  /** Oldest first. */
  publications: Publication[];
  sharingByEventId: Record<string, EventSharing>;
  publisher: Publisher | null;
  isOnline: boolean;
  toast: Toast | null;
}

export const INITIAL_STATE: AppState = {
  loadStatus: 'loading',
  regattasByEventId: {},
  raceSetIdsByEventId: {},
  unavailableEvents: [],
  unreadableKeys: [],
  hasUnsavedChanges: false,
  settings: DEFAULT_SETTINGS,
  undoStepsByEventId: {},
  publications: [],
  sharingByEventId: {},
  publisher: null,
  isOnline: false,
  toast: null,
};
