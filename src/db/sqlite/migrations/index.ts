import { CHARTING } from './001-charting';
import { SETTINGS } from './002-settings';
import { GAME_DAY } from './003-game-day';
import { COMMAND } from './004-command';
import { BACKUP } from './005-backup';

/** Entry n raises `user_version` to n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [CHARTING, SETTINGS, GAME_DAY, COMMAND, BACKUP];
