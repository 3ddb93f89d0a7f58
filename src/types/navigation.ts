import type { StackScreenProps } from '@react-navigation/stack';

export type EventTab = 'setup' | 'register' | 'results';

export type ScreenParamList = {
  Events: undefined;
  /** Without raceNumber, Register shows the class's default race. */
  Event: { eventId: string; tab: EventTab; classId?: string; raceNumber?: number };
  Import: { eventId: string };
  Competitor: { eventId: string; classId: string; competitorId: string };
  AdjustmentHistory: { eventId: string };
  Share: { eventId: string };
  Email: { eventId: string };
  Backups: { eventId: string };
  /** Without eventId, the timer and file name are the defaults for new events. */
  Settings: { eventId?: string };
};

export type ScreenProps<Name extends keyof ScreenParamList> = StackScreenProps<ScreenParamList, Name>;
export type EventNavigation = ScreenProps<'Event'>['navigation'];
