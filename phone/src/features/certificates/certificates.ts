import { courseProgressOf, earnsCertificate } from '@clicker/core/rewards/certificates';
import { type Certificate, certificateId } from '@clicker/core/rows/certificate';
import { desc, eq } from 'drizzle-orm';
import { certificates } from '../../store/practice-tables';
import type { Database, Store } from '../../store/store';
import { readLearning } from '../progress/learning';

type Earned = Omit<Certificate, 'issuedAt' | 'updatedAt' | 'deletedAt'>;

export function readCertificates(db: Database, studentId: string): Promise<Certificate[]> {
  return db
    .select()
    .from(certificates)
    .where(eq(certificates.studentId, studentId))
    .orderBy(desc(certificates.issuedAt));
}

/** The certificates that the student has earned and not been issued. */
export async function readEarned(db: Database, studentId: string): Promise<Earned[]> {
  const { syllabuses, records } = await readLearning(db, studentId);
  const issued = await readCertificates(db, studentId);
  return syllabuses
    .filter(({ topics }) => earnsCertificate(courseProgressOf(topics, records)))
    .map(({ course, subjectName }) => {
      return { ...course, id: certificateId(studentId, course), studentId, subjectName };
    })
    .filter((earned) => !issued.some(({ id }) => id === earned.id));
}

export function issueEarned(store: Store): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const earned = await readEarned(db, store.userId);
    await save(
      'certificates',
      earned.map((each) => ({ ...each, issuedAt: store.now(), deletedAt: null })),
    );
  });
}
