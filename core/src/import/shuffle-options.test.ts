import { expect, test } from 'vitest';
import { shuffleOptions } from './shuffle-options';

const question = {
  place: { unit: 'line', number: 1 },
  stem: 'Which floats?',
  options: ['Cork', 'Iron', 'Gold'],
  correctIndex: 0,
};

function reversed(changes) {
  let next = 1;
  return shuffleOptions({ ...question, ...changes }, () => (next /= 2));
}

test('the key moves with its option', () => {
  expect(reversed({})).toMatchObject({ options: ['Gold', 'Iron', 'Cork'], correctIndex: 2 });
});

test('a mistake moves with its option', () => {
  const mistakes = [{ option: 2, id: 'shiny', text: 'Shine is not lightness.' }];

  expect(reversed({ mistakes }).mistakes).toMatchObject([{ option: 0, id: 'shiny' }]);
});

test('a draft gets no key', () => {
  expect(reversed({ correctIndex: null }).correctIndex).toBeNull();
});

test.each([
  'both A and B',
  'A & B',
  '(a), (b)',
  '1 and 2',
  'Only B',
  'All of the above',
  'None of these',
  'None',
  'उपर्युक्त सभी',
  'इनमें से कोई नहीं',
  '(क) और (ख)',
  'केवल (A)',
  'ಮೇಲಿನ ಎಲ್ಲವೂ',
  'ಯಾವುದೂ ಅಲ್ಲ',
  'ಎ ಮತ್ತು ಬಿ',
  'All the three',
  'None of the given',
  'All.',
  'First two',
  'तीनों',
  'الف اور ب دونوں',
  ')الف( اور )ب(',
  'الف، ج',
  'صرف ۲',
  'مندرجہ بالا تمام',
  'ان میں سے کوئی نہیں',
  'كوئي نهيں',
])('the option %j keeps the order', (last) => {
  const options = ['Cork', 'Iron', last];

  expect(reversed({ options }).options).toEqual(options);
});

test.each(['A ball and a bat', 'Vitamin C', '1/2', 'लकड़ी', 'ಮರ', 'لکڑی'])(
  'the option %j does not',
  (last) => {
    expect(reversed({ options: ['Cork', 'Iron', last] }).options).toEqual([last, 'Iron', 'Cork']);
  },
);

test.each([
  'So option A fits.',
  'The answer is A.',
  'Hence (a).',
  'पहला विकल्प सही है।',
  'جواب ب ہے',
])('the solution %j keeps the order', (step) => {
  expect(reversed({ solution: [step] }).options).toEqual(question.options);
});
