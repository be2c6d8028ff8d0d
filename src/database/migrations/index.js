import initial from './001_initial';

/** Each migration is a list of statements. Its index + 1 is the `user_version` that it produces. */
export const MIGRATIONS = [initial];
