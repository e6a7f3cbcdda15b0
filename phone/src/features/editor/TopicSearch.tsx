import type { OutlineItem } from '@clicker/core/curriculum/outline';
import type { QuestionDetails } from '@clicker/core/rows/question-details';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArrowLeft, X } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Loading';
import {
  type BoardAndGrade,
  BoardAndGradeFields,
  useUsualBoardAndGrade,
} from '../bank/BoardAndGrade';
import { OutlineList } from '../bank/OutlineList';

interface Props {
  onPick: (filing: Pick<QuestionDetails, 'chapterName' | 'topicId' | 'topicName'>) => void;
}

/** Walks down the school's curriculum, from a subject to a topic. */
export default function TopicSearch({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const usual = useUsualBoardAndGrade();
  const [chosen, setChosen] = useState<BoardAndGrade | null>(null);
  const [opened, setOpened] = useState<OutlineItem[]>([]);
  const start = chosen ?? usual;
  if (!start) return <Spinner />;

  const [subject, chapter] = opened;
  const above = chapter ?? subject;

  function pick(item: OutlineItem): void {
    if (chapter) onPick({ chapterName: chapter.name, topicId: item.key, topicName: item.name });
    else setOpened([...opened, item]);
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
        <IconRow
          icon={ArrowLeft}
          title={above.name}
          onPress={() => setOpened(opened.slice(0, -1))}
        />
      ) : (
        <BoardAndGradeFields value={start} onChange={setChosen} />
      )}
    </OutlineList>
  );
}
