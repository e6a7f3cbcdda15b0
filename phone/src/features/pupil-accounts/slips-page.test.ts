import { expect, test } from 'vitest';
import { i18n } from '../../i18n/i18n';
import { slipsPage } from './slips-page';

const slip = (enrollmentId, code) => ({ enrollmentId, code, expiresAt: 0 });
const asha = { id: 'asha', rosterName: 'Asha', rollNumber: 1 };
const bala = { id: 'bala', rosterName: 'Bala', rollNumber: 2 };

test('each code is printed under its own pupil, in roll order', () => {
  const page = slipsPage(
    '6 A',
    [asha, bala],
    [slip('bala', 'BBBBBBBBBB'), slip('asha', 'AAAAAAAAAA')],
    i18n.t,
  );

  expect(page).toMatch(/Asha, roll 1.*AAAAA AAAAA.*Bala, roll 2.*BBBBB BBBBB/s);
});

test('names stay text', () => {
  const pupil = { ...asha, rosterName: '<script>' };

  const page = slipsPage('</title><img>', [pupil], [slip('asha', 'AAAAAAAAAA')], i18n.t);

  expect(page).not.toMatch(/<script>|<img>/);
});
