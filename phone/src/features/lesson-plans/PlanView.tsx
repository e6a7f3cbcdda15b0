import { PLAN_SECTIONS, type PlanBody } from '@clicker/core/rows/lesson-plan';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ListHeading } from '../../ui/ListRow';
import { NumberedLines } from '../../ui/NumberedLines';

export function PlanView({ body }: { body: PlanBody }): ReactNode {
  const { t } = useTranslation();
  return PLAN_SECTIONS.map((section) => (
    <Fragment key={section}>
      <ListHeading title={t(`plans.sections.${section}`)} />
      <Column padded gap="small">
        <NumberedLines lines={body[section]} />
      </Column>
    </Fragment>
  ));
}
