import { chapterSchema } from '@clicker/core/curriculum/chapter';
import { expect, test } from 'vitest';
import { findTopics, NCERT_CHAPTERS } from './curriculum';
import { SUBJECTS } from './subjects';
import { TEMPLATES } from './templates/index';
import { builtInTopic, TOPICS } from './topics/index';

const idsOf = (items) => items.map(({ id }) => id);

function chaptersWithFewerWritten(least, subjects) {
  const countOf = ({ topics }) =>
    topics.flatMap(({ id }) => builtInTopic(id).questions ?? []).length;
  return idsOf(
    NCERT_CHAPTERS.filter(
      (chapter) => subjects.includes(chapter.subject) && countOf(chapter) < least,
    ),
  );
}

test('every chapter is well formed, with named topics', () => {
  expect(
    idsOf(NCERT_CHAPTERS.filter((chapter) => !chapterSchema.safeParse(chapter).success)),
  ).toEqual([]);
});

test('every chapter has at least two topics', () => {
  expect(idsOf(NCERT_CHAPTERS.filter(({ topics }) => topics.length < 2))).toEqual([]);
});

test('the chapters use exactly the topics that there are', () => {
  const used = new Set(NCERT_CHAPTERS.flatMap(({ topics }) => idsOf(topics)));

  expect([...used].sort()).toEqual(idsOf(TOPICS).sort());
});

test('the chapters use exactly the listed subjects', () => {
  expect(new Set(NCERT_CHAPTERS.map(({ subject }) => subject))).toEqual(new Set(SUBJECTS));
});

test('every topic has a concept card', () => {
  expect(idsOf(TOPICS.filter(({ card }) => !Object.values(card)[0]))).toEqual([]);
});

test('every topic has questions', () => {
  const hasTemplate = (topic) => TEMPLATES.some(({ topicId }) => topicId === topic.id);

  expect(idsOf(TOPICS.filter((topic) => !topic.questions?.length && !hasTemplate(topic)))).toEqual(
    [],
  );
});

test('no written option speaks of the others, since their order is shuffled', () => {
  const others = /(all|none|both) of (the above|these)|both [A-D] and [A-D]|उपर्युक्त|उपरोक्त|इनमें से/i;
  const options = TOPICS.flatMap(({ questions = [] }) => questions).flatMap(({ key, wrong }) => [
    key,
    ...wrong,
  ]);

  expect(options.filter((option) => others.test(option))).toEqual([]);
});

test('every template is on a topic', () => {
  expect(idsOf(TEMPLATES.filter(({ topicId }) => !builtInTopic(topicId)))).toEqual([]);
});

test('every science, EVS and social science chapter has ten written questions', () => {
  expect(chaptersWithFewerWritten(10, ['Science', 'EVS', 'Social Science'])).toEqual([]);
});

test('a written topic has more than the six questions that a personalised set of ten takes', () => {
  expect(idsOf(TOPICS.filter(({ questions }) => questions && questions.length <= 6))).toEqual([]);
});

test('every grade has thirty questions on each language', () => {
  expect(chaptersWithFewerWritten(30, ['English', 'Hindi'])).toEqual([]);
});

test('a topic is found by its Hindi name', () => {
  const [topic] = TOPICS;

  expect(idsOf(findTopics(topic.name.hi))).toContain(topic.id);
});
