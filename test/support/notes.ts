import { newRow } from './rows';

export function aNote(owner, changes = {}) {
  return { ...newRow(), ownerId: owner.id, title: 'Fractions', shareCode: null, ...changes };
}

/** About as long as a handwritten letter. */
export function aStroke(note, changes = {}) {
  let [x, y] = [200 + Math.random() * 360, 200 + Math.random() * 400];
  const points = Array.from({ length: 30 }, () => [
    Math.round((x += Math.random() * 10 - 5)),
    Math.round((y += Math.random() * 10 - 5)),
  ]);
  const shape = { kind: 'stroke', ink: 'blue', width: 3, x: 0, y: 0, scale: 1, points };
  return { ...newRow(), ownerId: note.ownerId, noteId: note.id, drawnAt: 1, shape, ...changes };
}
