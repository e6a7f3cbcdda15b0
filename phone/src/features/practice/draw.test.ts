import { expect, test } from 'vitest';
import { openStore } from '../../../../test/support/store';
import { drawToAsk } from './draw';

const course = { board: 'CBSE', grade: 6, subject: 'English' };
const smallTopic = { course, topicIds: ['english-6-parts-of-speech'], count: 10 };

test('a round keeps to its topic, however small', async () => {
  const round = await drawToAsk(await openStore(), smallTopic);

  expect(new Set(round.map(({ topicId }) => topicId))).toEqual(new Set(smallTopic.topicIds));
});

test('a round that may widen is fresh the second time', async () => {
  const store = await openStore();

  const first = await drawToAsk(store, { ...smallTopic, mayWiden: true });
  const second = await drawToAsk(store, { ...smallTopic, mayWiden: true });

  expect(new Set([...first, ...second].map(({ bankId }) => bankId)).size).toBe(20);
});
