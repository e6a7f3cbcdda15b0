import type { Notification } from '@clicker/core/api/inbox';
import { eq } from 'drizzle-orm';
import type { AuthorizedApi } from '../../api/authorized';
import type { Alerts } from '../../device/device';
import { i18n } from '../../i18n/i18n';
import { inbox } from '../../store/homework-tables';
import type { Database, Store } from '../../store/store';
import { upsert } from '../../store/upsert';

export interface InboxEntry extends Notification {
  opened: boolean;
}

/** Newest first. */
export async function readInbox(db: Database): Promise<InboxEntry[]> {
  const rows = await db.select().from(inbox).where(eq(inbox.listed, true));
  return rows
    .map(({ notification, opened }) => ({ ...notification, opened }))
    .sort((a, b) => b.createdAt - a.createdAt);
}

export function markOpened(store: Store, assignmentId: string): Promise<void> {
  return store.editLocally((db) =>
    db.update(inbox).set({ opened: true }).where(eq(inbox.id, assignmentId)),
  );
}

/** Fetches a parent's notifications, and raises an alert for each that is new to this phone. */
export async function checkInbox(
  store: Store,
  server: AuthorizedApi,
  alerts: Alerts,
): Promise<void> {
  const { notifications } = await server.inbox();
  const isFirstLook = (await store.read((db) => db.$count(inbox))) === 0;
  const arrived = await store.write((db) => storeInbox(db, notifications));
  if (arrived.length === 0 || (await alerts.permission()) !== 'granted') return;

  for (const notification of arrived) {
    // A parent who signs in on a new phone does not want last term's alerts.
    if (isFirstLook && notification.dueAt < store.now()) continue;
    const target = { userId: store.userId, assignmentId: notification.assignmentId };
    await alerts.show({ ...wordsOf(notification), target });
  }
}

export function wordsOf({ kind, childNames, title, dueAt }: Notification): {
  title: string;
  body: string;
} {
  return {
    title: i18n.t(`inbox.new.${kind}`, { names: childNames.join(', ') }),
    body: `${title} · ${i18n.t('homework.due', { at: dueAt })}`,
  };
}

/** Gives those that have not been here before. */
async function storeInbox(db: Database, notifications: Notification[]): Promise<Notification[]> {
  const rows = notifications.map((notification) => ({
    id: notification.assignmentId,
    listed: true,
    notification,
  }));
  await db.update(inbox).set({ listed: false }).where(eq(inbox.listed, true));
  await upsert(db, inbox, rows, { keep: ['alerted', 'opened'] });

  const isNew = eq(inbox.alerted, false);
  const arrived = await db.update(inbox).set({ alerted: true }).where(isNew).returning();
  return arrived.map(({ notification }) => notification);
}
