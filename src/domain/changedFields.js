/**
 * The fields of `next` that differ from `previous`. Saving only these keeps the other fields of an
 * edit that synced in while the form was open.
 */
export function getChangedFields(previous, next) {
  return Object.fromEntries(
    Object.entries(next).filter(([field, value]) => value !== previous[field]),
  );
}
