import { CHARTING } from './001-charting';

/** Entry n raises `user_version` to n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [CHARTING];
