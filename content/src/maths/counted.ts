/** A number with the right form of its noun: "1 ten", "3 tens". */
export function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}
