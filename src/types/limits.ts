export const MAX_NAME_LENGTH = 80;
export const MAX_SAIL_ID_LENGTH = 30;
export const MAX_REASON_LENGTH = 200;
export const MAX_DEDUCTIONS = 12;
export const MAX_RACES = 40;
export const MAX_COMPETITORS_PER_EVENT = 5000;
export const MAX_POINTS_TENTHS = 99_999;
export const MAX_PENALTY_COUNT = 9;
