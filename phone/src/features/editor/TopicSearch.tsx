import type { OutlineItem } from '@clicker/core/curriculum/outline';
import type { QuestionDetails } from '@clicker/core/rows/question-details';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { X } from '../../ui/icons';
import { IconRow, ListHeading } from '../../ui/ListRow';
import { Spinner } from '../../ui/Loading';
import {
  type BoardAndGrade,
  BoardAndGradeFields,
  useUsualBoardAndGrade,
} from '../bank/BoardAndGrade';
import { OutlineList } from '../bank/OutlineList';

interface Props {
  /** The subject and the chapter, as far as they have been chosen. */
  opened: OutlineItem[];
  onOpen: (opened: OutlineItem[]) => void;
  onPick: (filing: Pick<QuestionDetails, 'chapterName' | 'topicId' | 'topicName'>) => void;
}

/** Walks down the school's curriculum, from a subject to a topic. */
export default function TopicSearch({ opened, onOpen, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const usual = useUsualBoardAndGrade();
  const [chosen, setChosen] = useState<BoardAndGrade | null>(null);
  const start = chosen ?? usual;
  if (!start) return <Spinner />;

  const [subject, chapter] = opened;
  const above = chapter ?? subject;

  function pick(item: OutlineItem): void {
    if (chapter) onPick({ chapterName: chapter.name, topicId: item.key, topicName: item.name });
    else onOpen([...opened, item]);
  }

  return (
    <OutlineList
      key={opened.length}
      parent={[start.board, String(start.grade), ...opened.map(({ key }) => key)]}
      onPick={pick}
      footer={
        <IconRow
          icon={X}
          title={t('quiz.noTopic')}
          onPress={() => onPick({ chapterName: null, topicId: null, topicName: null })}
        />
      }
    >
      {above ? (
        <ListHeading title={above.name} />
      ) : (
        <BoardAndGradeFields value={start} onChange={setChosen} />
      )}
    </OutlineList>
  );
}
