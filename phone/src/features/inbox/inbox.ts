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
  const mayAlert = (await alerts.permission()) === 'granted';

  for (const notification of arrived) {
    const { assignmentId, dueAt } = notification;
    // A parent who signs in on a new phone does not want last term's alerts.
    const isOldNews = isFirstLook && dueAt < store.now();
    const target = { userId: store.userId, assignmentId };
    if (mayAlert && !isOldNews) await alerts.show({ ...wordsOf(notification), target });
    await store.write((db) =>
      db.update(inbox).set({ alerted: true }).where(eq(inbox.id, assignmentId)),
    );
  }
}

export function wordsOf({ kind, childNames, title, dueAt }: Notification): {
  title: string;
  body: string;
} {
  return {
    title: i18n.t(`inbox.new.${kind}`, { names: childNames.join(', ') }),
    body: `${title}\n${i18n.t('homework.due', { at: dueAt })}`,
  };
}

/** Gives those that have yet to raise an alert. */
async function storeInbox(db: Database, notifications: Notification[]): Promise<Notification[]> {
  const rows = notifications.map((notification) => ({
    id: notification.assignmentId,
    listed: true,
    notification,
  }));
  await db.update(inbox).set({ listed: false }).where(eq(inbox.listed, true));
  await upsert(db, inbox, rows, { keep: ['alerted', 'opened'] });

  const arrived = await db.select().from(inbox).where(eq(inbox.alerted, false));
  return arrived.map(({ notification }) => notification);
}
