import { fireEvent } from '@testing-library/react-native';
import { openTab, spoken, tap, text } from './user';

async function canvas() {
  const found = await spoken(/^Whiteboard with/);
  fireEvent(found, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  return found;
}

export async function openNewBoard() {
  await openTab('Whiteboard');
  await tap('New board');
  await canvas();
}

/** Each step is where the fingers are: one point, or two. */
export async function touch(...steps) {
  const target = await canvas();
  const events = steps.map((points) => {
    const touches = points.map(([x, y], identifier) => ({
      identifier,
      pageX: x,
      pageY: y + 56,
      locationX: x,
      locationY: y,
    }));
    return { nativeEvent: { ...touches[0], touches } };
  });
  fireEvent(target, 'responderGrant', events[0]);
  for (const event of events.slice(1)) fireEvent(target, 'responderMove', event);
  fireEvent(target, 'responderRelease', events.at(-1));
}

export function drag(...points) {
  return touch(...points.map((point) => [point]));
}

export async function addToBoard(what: string | RegExp) {
  await tap('Add to the board');
  await tap(what);
}

/** Goes to the note's actions, which saves the board first, and comes back. */
export async function storedShapes({ phone, user }) {
  await tap('Share, rename or delete');
  await text('Name of the note');
  await tap('Back');
  const rows = await phone.storedRows(user, 'noteShapes');
  return rows.sort((a, b) => a.drawnAt - b.drawnAt).flatMap(({ shape }) => shape ?? []);
}
