import '../support/screens/quiet-reanimated';
import { aTeacher } from '../support/screens/teacher';
import { openTab, screen, tap, text, type } from '../support/screens/user';

async function draftInANewFolder() {
  const { phone, user } = await aTeacher();
  await openTab('Library');
  await tap('Folders');
  await tap('New folder');
  await type('Folder name', 'Tables');
  await tap('Save');
  await text('Tables');
  await tap('Back');
  await tap(/^Tables/);

  await tap('AI assistant');
  await type('Topic', 'The eight times table');
  await tap('3', 'radio');
  await tap('Draft the questions');
  await text('Save 5 questions');
  return { phone, user };
}

test('five editable drafts appear', async () => {
  await draftInANewFolder();

  expect(screen.getAllByRole('button', { name: /^Edit question/ })).toHaveLength(5);
});

test('nothing is saved until the teacher confirms', async () => {
  const { phone, user } = await draftInANewFolder();

  expect(await phone.storedRows(user, 'questions')).toEqual([]);
  expect(await phone.storedRows(user, 'quizzes')).toEqual([]);
});

test('the quiz is saved in the folder', async () => {
  const { phone, user } = await draftInANewFolder();

  await tap('Save 5 questions');

  await text('The eight times table');
  const [folder] = await phone.storedRows(user, 'folders');
  expect(await phone.storedRows(user, 'placements')).toContainEqual(
    expect.objectContaining({ folderId: folder.id }),
  );
});

test('a draft is saved as it was edited', async () => {
  const { phone, user } = await draftInANewFolder();
  await tap('Edit question 1');
  await type('Question 1', 'What is twice eight?');
  await tap('Done');

  await tap('Save 5 questions');

  await text('The eight times table');
  const saved = await phone.storedRows(user, 'questions');
  expect(saved).toHaveLength(5);
  expect(saved).toContainEqual(
    expect.objectContaining({
      stem: 'What is twice eight?',
      solution: ['Double 2 three times.', 'That makes 16.'],
      flashcard: { front: 'How do you multiply by 8?', back: 'Double three times.' },
    }),
  );
});
