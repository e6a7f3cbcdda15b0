/** Saving only these keeps what a sync has changed in the other fields since the form opened. */
export function changedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, boolean>>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (dirtyFields[field]) changes[field] = values[field];
  }
  return changes;
}
