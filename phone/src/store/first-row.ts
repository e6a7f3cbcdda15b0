/** For reading by id. The row is missing only when sync has taken it off this phone. */
export function firstRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (!row) throw new Error('This row is no longer on the phone.');
  return row;
}
