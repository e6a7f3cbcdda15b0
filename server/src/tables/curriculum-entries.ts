import {
  type CurriculumEntry,
  curriculumEntryId,
  type CurriculumPath,
} from '@clicker/core/rows/curriculum-entry';
import { STAFF_ROLES } from '@clicker/core/rows/user';
import { eq, inArray } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { homeScopeOf } from '../sync/scopes';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { schools } from './schools';

export const curriculumEntries = pgTable(
  'curriculum_entries',
  {
    ...syncedColumns,
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    path: jsonb().$type<CurriculumPath>().notNull(),
    added: boolean().notNull(),
    name: text(),
    hidden: boolean().notNull(),
    childKeys: jsonb().$type<string[]>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** A school's staff write its curriculum. They, its students and their parents read it. */
export const curriculumEntryRules: TableRules<CurriculumEntry> = {
  table: curriculumEntries,
  readBy: {
    teacher: (teacher) => eq(curriculumEntries.schoolId, homeScopeOf(teacher)),
    principal: (principal) => eq(curriculumEntries.schoolId, homeScopeOf(principal)),
    family: ({ schoolIds }) => inArray(curriculumEntries.schoolId, schoolIds),
  },
  writeCheck(actor) {
    const isStaff = STAFF_ROLES.some((role) => role === actor.role);
    return ({ pushed }) => {
      if (!isStaff || pushed.schoolId !== actor.schoolId) return 'forbidden';
      // This also keeps an edit from moving an entry to another school or path.
      return pushed.id === curriculumEntryId(pushed.schoolId, pushed.path) ? pushed : 'forbidden';
    };
  },
};
