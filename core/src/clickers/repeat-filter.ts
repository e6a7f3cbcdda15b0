import { DeviceMemory } from './device-memory';
import type { ClickerRecord } from './record';

export const SEQ_COUNT = 256;
const LATE_SEQS = 16;
const LATE_MS = 5000;

type Heard = Pick<ClickerRecord, 'clickerId' | 'boot' | 'seq' | 'heardAt'>;

interface ReplacedBoot {
  boot: Heard['boot'];
  replacedAt: number;
}

interface History {
  newest: Heard;
  replacedBoots: ReplacedBoot[];
}

/** Lets each press through once, though it is sent many times and may arrive out of order. */
export class RepeatFilter {
  private readonly histories = new DeviceMemory<History>();

  /** True the first time that a press or a beacon is heard. */
  admit(heard: Heard): boolean {
    const history = this.histories.get(heard.clickerId);
    if (!history) {
      this.histories.set(heard.clickerId, { newest: heard, replacedBoots: [] });
      return true;
    }
    if (isLateRepeat(heard, history)) return false;

    const replacedBoots = replacedBootsAfter(heard, history);
    this.histories.set(heard.clickerId, { newest: heard, replacedBoots });
    return heard.boot !== history.newest.boot || heard.seq !== history.newest.seq;
  }
}

function isLateRepeat(heard: Heard, { newest, replacedBoots }: History): boolean {
  if (heard.boot !== newest.boot) {
    return replacedBoots.some(
      ({ boot, replacedAt }) => boot === heard.boot && isRecent(replacedAt, heard.heardAt),
    );
  }
  const behind = (newest.seq - heard.seq + SEQ_COUNT) % SEQ_COUNT;
  return behind >= 1 && behind <= LATE_SEQS && isRecent(newest.heardAt, heard.heardAt);
}

function replacedBootsAfter(heard: Heard, { newest, replacedBoots }: History): ReplacedBoot[] {
  if (heard.boot === newest.boot) return replacedBoots;
  return [
    ...replacedBoots.filter(({ replacedAt }) => isRecent(replacedAt, heard.heardAt)),
    { boot: newest.boot, replacedAt: heard.heardAt },
  ];
}

function isRecent(time: number, now: number): boolean {
  // The phone's clock can be set back.
  return Math.abs(now - time) <= LATE_MS;
}
