import type { Draft } from '@clicker/core/ai/quiz-drafts';
import type { Ai, AiProvider } from '@clicker/server/ai/provider';

const SAMPLE = 'This is a sample, and no model wrote it.';

/** The third is one on which the second solving disagrees. */
function sampleDraft(number: number): Draft {
  const factor = number + 1;
  return {
    stem: `Sample ${number}: what is \\(${factor} \\times 8\\)?`,
    options: [-2, 0, 2, 8].map((offset) => String(factor * 8 + offset)),
    correctIndex: 1,
    solution: [`Double ${factor} three times.`, `That makes ${factor * 8}.`],
    flashcard: { front: 'How do you multiply by 8?', back: 'Double three times.' },
    secondAnswer: number === 3 ? 2 : 1,
  };
}

const provider: AiProvider = {
  quizDrafts: ({ count }) =>
    Promise.resolve({
      questions: Array.from({ length: count }, (_empty, index) => sampleDraft(index + 1)),
    }),

  lessonPlan: ({ topic, weakTopics }) =>
    Promise.resolve({
      objectives: [SAMPLE, `Explain ${topic} in their own words.`],
      steps: [
        ...weakTopics.map((weak) => `5 min: go over ${weak} again.`),
        '10 min: work one example on the board, such as \\(\\frac{1}{2} + \\frac{1}{4}\\).',
        '15 min: pupils try two more in pairs.',
      ],
      activity: ['Each pair writes a question for the pair behind them.'],
      check: ['Ask three pupils to explain one step each.'],
    }),

  tutorSteps: ({ earlier, photo }) =>
    Promise.resolve({
      kind: 'schoolwork',
      photoText: photo ? 'A sample reading of the photo.' : '',
      steps: [
        `${SAMPLE} It is reply ${earlier.length + 1}.`,
        'Give both fractions the same denominator: \\(\\frac{1}{2} = \\frac{2}{4}\\).',
        'Add the numerators to get three quarters.',
      ],
    }),

  insightSummary: ({ accuracy, topics, pupils }) =>
    Promise.resolve({
      overview: accuracy === null ? SAMPLE : `${SAMPLE} Accuracy is ${accuracy}%.`,
      nextSteps: [
        `Go over ${topics[0]?.name ?? 'the last quiz'} again.`,
        ...pupils.slice(0, 1).map(({ placeholder }) => `Sit with ${placeholder} for five minutes.`),
      ],
    }),

  sketchShapes: () =>
    Promise.resolve({
      // prettier-ignore
      shapes: [
        { kind: 'ellipse', ink: 'orange', text: '', points: [{ x: 70, y: 5 }, { x: 92, y: 27 }] },
        { kind: 'polygon', ink: 'green', text: '', points: [{ x: 5, y: 80 }, { x: 30, y: 35 }, { x: 55, y: 80 }] },
        { kind: 'line', ink: 'blue', text: '', points: [{ x: 55, y: 80 }, { x: 98, y: 80 }] },
        { kind: 'arrow', ink: 'blue', text: '', points: [{ x: 75, y: 75 }, { x: 75, y: 38 }] },
        { kind: 'label', ink: 'black', text: 'A sample sketch', points: [{ x: 50, y: 92 }] },
      ],
    }),
};

/** Gives fixed samples, so that the app can be tried with no model at hand. */
export const cannedAi: Ai = { provider, concurrency: 4, dailyRequests: 5000 };
