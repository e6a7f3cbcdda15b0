import type { Class } from '@clicker/core/rows/class';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { ListField } from '../../ui/form/ListField';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { languageAmong, readLanguages } from '../bank/bank';
import { DrawChoices } from '../bank/DrawChoices';
import { type Syllabus, syllabusOfClass } from '../curriculum/syllabus';
import { readOwnQuestions } from './own-questions';
import type { ChapterOrder } from './plan';

export interface Chosen extends Omit<ChapterOrder, 'chapter' | 'language'> {
  subject?: string;
  chapterKey?: string;
  language?: string;
}

interface ChapterForm {
  /** Null when the topics are given, and there is no chapter to choose. */
  syllabuses: Syllabus[] | null;
  chosen: Chosen & { language: string };
  languages: string[];
  ownCount: number;
  /** Null until a chapter is chosen. */
  order: ChapterOrder | null;
  change: (change: Partial<Chosen>) => void;
}

interface Options {
  focus?: ChapterOrder['chapter'];
  /** Whether the teacher's own questions can be drawn. */
  offersOwn: boolean;
  earlier?: Chosen;
}

export function useChapterOrder(
  taught: Class,
  syllabuses: Syllabus[],
  { focus, offersOwn, earlier }: Options,
): ChapterForm {
  const [typed, setTyped] = useState<Chosen>(
    earlier ?? {
      subject: syllabusOfClass(taught, syllabuses)?.course.subject,
      topicId: null,
      difficulty: null,
      count: 10,
      personalised: focus !== undefined,
      withOwn: offersOwn,
    },
  );
  const chapter =
    focus ??
    syllabuses.flatMap(({ chapters }) => chapters).find(({ key }) => key === typed.chapterKey);
  const topicIds = chapter?.topics.map(({ id }) => id) ?? [];
  const banksLanguages = useRead(readLanguages, topicIds).data ?? [];
  const own = useRead(readOwnQuestions, offersOwn ? topicIds : []).data ?? [];
  const languages = [
    ...new Set([...banksLanguages, ...own.flatMap(({ language }) => language ?? [])]),
  ];
  // One question in the teacher's own language must not take the place of the whole bank.
  const usualLanguage = languageAmong(banksLanguages.length > 0 ? banksLanguages : languages);
  const chosen = { ...typed, language: languageAmong(languages, typed.language ?? usualLanguage) };

  return {
    syllabuses: focus ? null : syllabuses,
    chosen,
    languages,
    ownCount: own.filter(({ language }) => language === chosen.language).length,
    order: chapter ? { ...chosen, chapter } : null,
    change: (change) => setTyped({ ...typed, ...change }),
  };
}

export function ChapterFields({ form }: { form: ChapterForm }): ReactNode {
  const { chosen, languages, ownCount, change } = form;
  const { t } = useTranslation();

  return (
    <>
      <Column padded gap="medium">
        <ChapterPickers form={form} />
      </Column>
      <DrawChoices choices={chosen} languages={languages} onChange={change} />
      {ownCount > 0 && (
        <SwitchRow
          title={t('assign.withOwn')}
          detail={t('assign.withOwnDetail', { number: ownCount })}
          on={chosen.withOwn}
          onChange={(withOwn) => change({ withOwn })}
        />
      )}
      <SwitchRow
        title={t('assign.personalised')}
        detail={t('assign.personalisedDetail')}
        on={chosen.personalised}
        onChange={(personalised) => change({ personalised })}
      />
    </>
  );
}

export function ChapterPickers({ form }: { form: ChapterForm }): ReactNode {
  const { syllabuses, chosen, order, change } = form;
  const { t } = useTranslation();
  const chapters =
    syllabuses?.find(({ course }) => course.subject === chosen.subject)?.chapters ?? [];

  return (
    <>
      {syllabuses && (
        <>
          <ListField
            label={t('classes.subject')}
            options={syllabuses.map((each) => ({
              value: each.course.subject,
              label: each.subjectName,
            }))}
            emptyTitle={t('curriculum.subjects.empty')}
            value={chosen.subject}
            onChange={(subject) => change({ subject, chapterKey: undefined })}
          />
          <ListField
            label={t('assign.chapter')}
            options={chapters.map(({ key, name }) => ({ value: key, label: name }))}
            emptyTitle={t('curriculum.chapters.empty')}
            value={chosen.chapterKey}
            onChange={(chapterKey) => change({ chapterKey, topicId: null })}
          />
        </>
      )}
      {order && (
        <ListField
          label={t('assign.topic')}
          options={[
            { value: null, label: syllabuses ? t('assign.wholeChapter') : order.chapter.name },
            ...order.chapter.topics.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={chosen.topicId}
          onChange={(topicId) => change({ topicId })}
        />
      )}
    </>
  );
}
