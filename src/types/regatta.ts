import type { RegattaEvent } from './event';
import type { Race } from './race';

/** An event's setup with its races. A race without any record is absent from `races`. */
export interface Regatta {
  event: RegattaEvent;
  races: Race[];
}

/** The time and the ID source of one change, passed in so that state transitions stay pure. */
export interface ChangeContext {
  now: number;
  createId: () => string;
}
