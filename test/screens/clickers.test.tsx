import { ownAdvertisement } from '../../dev/stand-ins/simulated-clicker';
import { aTeacherWithAClass, clickerId, listening } from '../support/screens/teacher';
import { openTab, tap, text } from '../support/screens/user';

describe('Scan clickers', () => {
  async function scan() {
    const { phone } = await aTeacherWithAClass();
    await tap('6 A');
    await tap('Pupils', 'tab');
    await tap('Scan clickers');
    await listening(phone, 'No clickers found – switch clickers on and stay within range');
    return phone;
  }

  test('shows an unknown clicker as unpaired', async () => {
    const phone = await scan();

    phone.clicker('ABCDEF').press('A');

    expect(await text('Unpaired')).toBeOnTheScreen();
  });

  test('leaves a clicker that is still repeating out of the numbering that follows', async () => {
    const phone = await scan();
    await tap('Number the kit');
    await listening(phone, 'Press any button on clicker 4');

    phone.radio.broadcast(
      ownAdvertisement({ clickerId: 'AAAAAA', seq: 1, button: 'A', ageMs: 20_000 }),
    );
    phone.clicker('BBBBBB').press('A');

    expect(await text('BBBBBB is now clicker 4.')).toBeOnTheScreen();
  });

  test('maps a clicker to a pupil by hand', async () => {
    const phone = await scan();

    phone.clicker('ABCDEF').press('A');
    await tap('ABCDEF');
    await tap('Pupil 2');
    await tap('Back');

    expect(await text('Clicker ABCDEF')).toBeOnTheScreen();
  });
});

describe('numbering the kit', () => {
  async function startNumbering() {
    const teacher = await aTeacherWithAClass({ pupils: 1 });
    await openTab('More');
    await tap('Clicker kit');
    await tap('Number the kit');
    await listening(teacher.phone, 'Press any button on clicker 2');
    return teacher;
  }

  test('gives each clicker pressed the next number', async () => {
    const { phone, user } = await startNumbering();

    phone.clicker('BBBBBB').press('A');
    phone.clicker('AAAAAA').press('D');
    await text('Press any button on clicker 4');

    const [kit] = await phone.storedRows(user, 'kits');
    expect(kit.clickers.slice(1)).toEqual([
      { number: 2, clickerId: 'BBBBBB' },
      { number: 3, clickerId: 'AAAAAA' },
    ]);
  });

  test('can skip the number of a lost clicker', async () => {
    const { phone } = await startNumbering();

    await tap('Skip number 2');
    phone.clicker('BBBBBB').press('A');

    expect(await text('BBBBBB is now clicker 3.')).toBeOnTheScreen();
  });

  test('says when a clicker has a number already', async () => {
    const { phone } = await startNumbering();

    phone.clicker(clickerId(1)).press('A');

    expect(await text('C00001 is already clicker 1.')).toBeOnTheScreen();
  });

  test('can undo a press from the next room', async () => {
    const { phone } = await startNumbering();
    phone.clicker('BBBBBB').press('A');
    await text('Press any button on clicker 3');

    await tap('Undo');

    expect(await text('Press any button on clicker 2')).toBeOnTheScreen();
  });
});
