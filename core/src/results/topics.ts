import type { AskedQuestion } from '../rows/question';
import type { Activity } from './activity';

export interface Topic {
  id: string;
  name: string;
}

type Asked = Pick<Activity, 'title' | 'questions'> & { classId?: string };

/**
 * What each question is reported under, by its id. One that was filed under no topic of the
 * curriculum goes by the nearest name that it has. A poll's question goes under none.
 */
export function topicsOf({ title, questions, classId = '' }: Asked): Map<string, Topic> {
  function topicOf({ topicId, topicName, chapterName }: AskedQuestion): Topic {
    const name = topicName ?? chapterName ?? title;
    // "Unit test" in one class is not the same topic as "Unit test" in another.
    return { id: topicId ?? `${classId} ${name}`, name };
  }
  const marked = questions.filter(({ correctIndex }) => correctIndex !== null);
  return new Map(marked.map((question) => [question.id, topicOf(question)]));
}
