import { minimumLeadSec, MOST_LEAD_RELOADS, REPORT_LAPSE_SEC, startingLeadSec } from '@earmark/contract';

// Work is ordered by the second at which it is due. These place each kind of work on that one scale.
/** A listener in silence is overdue by this much, and the opening of an article that was only saved can wait as long. */
const GRACE_SEC = 2;
/** A sentence is wanted this long before its listener would reach it, since a stall is worse than a late start. */
const SAFETY_SEC = 14;
/** Each other opening that an account is waiting for delays this one, so that a lone save passes a batch. */
const OPENING_DELAY = { eachSec: 2, mostSec: 20 };
export const BACKLOG_DELAY_SEC = 24 * 3600;

/** How far ahead, in time spent listening, a listener's sentences come before the backlog. It outlasts a report. */
const HORIZON_SEC = REPORT_LAPSE_SEC + 15;
/** What filling the horizon costs the quickest listener. A greater debt makes an account's work later. */
const HONEST_DEBT_SEC = 30;
/** Past these debts, an account's listening gets no more than its share of the backlog. */
const MOST_DEBT_SEC = { ahead: 60, inSilence: 120 };
/** A claim that is due this far off is the backlog's, and one this overdue a dead worker's. Neither is waited for. */
const STUCK_SEC = 90;
/** A listener's voice gets cores enough to outrun them by this much. */
const OUTRUN = 3;
const SLOW_CORE_PACE = 3;

/** A run's time on one core: short enough to be fair, and long enough to be worth a job. */
const RUN_COST_SEC = { listener: 1, backlog: 8 };
const MOST_SENTENCES_IN_RUN = 24;
/** Gives even the slowest voice work for two cores. */
const SHORTEST_BACKLOG_RUN_SEC = 12;
/** A listener who has not reported for longer has probably paused. */
const REPORT_INTERVAL_SEC = 10;

export interface PlannedSentence {
  index: number;
  /** Measured once it is spoken, and forecast until then. */
  seconds: number;
  spoken: boolean;
  /** Set while a run has claimed it. */
  claimDueSec?: number;
}

export interface Outlook {
  sentences: PlannedSentence[];
  /** Where the listener is, or is expected to begin. */
  from: number;
  /** When they were there. */
  reportedSec: number;
  speed: number;
  reloadSec: number;
  cores: number;
  corePace: number;
  nowSec: number;
}

export interface DueSentence {
  index: number;
  dueSec: number;
}

export interface RunPlan {
  /** `withinSec` is how long one may take to speak. */
  sentences: (DueSentence & { withinSec: number })[];
  /** Set on an opening, which stays this far from due so that it never passes a listener in need. */
  slackSec?: number;
  /** Its sentences take so long that it never falls overdue, or it would hold up listeners in silence. */
  isSlow: boolean;
  /** Set on a listener's run that outruns them alone, so that no job need follow before it ends. */
  keepsAhead?: boolean;
}

interface Upcoming extends PlannedSentence {
  /** The audio between the listener and it. */
  afterSec: number;
}

const isClaimed = ({ claimDueSec }: PlannedSentence): boolean => claimDueSec !== undefined;
const isFree = (sentence: PlannedSentence): boolean => !sentence.spoken && !isClaimed(sentence);

export const totalSec = (sentences: PlannedSentence[]): number =>
  sentences.reduce((sum, { seconds }) => sum + seconds, 0);

/** The sentences that begin within `seconds` of the start of the first. */
function within(sentences: PlannedSentence[], seconds: number): Upcoming[] {
  const upcoming: Upcoming[] = [];
  let afterSec = 0;
  for (const sentence of sentences) {
    if (afterSec >= seconds) break;
    upcoming.push({ ...sentence, afterSec });
    afterSec += sentence.seconds;
  }
  return upcoming;
}

/** The time that is left for a sentence once those before it are spoken, if its player is not to run dry. */
function spareSec(outlook: Outlook, index: number): number {
  const { sentences, from, reportedSec, speed, reloadSec, cores, corePace, nowSec } = outlook;
  if (index < from) return Infinity;
  const before = sentences.slice(from, index);
  const speakingSec = totalSec(before.filter(({ spoken }) => !spoken)) / (cores * corePace);
  const listeningSec = (totalSec(before) - minimumLeadSec(reloadSec, speed)) / speed;
  return listeningSec - speakingSec - Math.min(nowSec - reportedSec, REPORT_INTERVAL_SEC);
}

function runOf(outlook: Outlook, chosen: Upcoming[], dueSecOf: (sentence: Upcoming) => number): RunPlan | undefined {
  const sentences = chosen.slice(0, MOST_SENTENCES_IN_RUN).map((sentence) => ({
    index: sentence.index,
    dueSec: dueSecOf(sentence),
    withinSec: spareSec(outlook, sentence.index),
  }));
  const [first] = sentences;
  return first && { sentences, isSlow: outlook.corePace < SLOW_CORE_PACE && first.index !== outlook.from };
}

/** What any player needs before it starts, with room for sentences that turn out shorter than forecast. */
function openingSec({ reloadSec, speed, cores, corePace }: Outlook): number {
  return Math.max(startingLeadSec(reloadSec, { pace: cores * corePace, speed }), MOST_LEAD_RELOADS * reloadSec) * 1.2;
}

export function planOpening(outlook: Outlook, otherOpenings: number, debtSec = 0): RunPlan | undefined {
  if (debtSec >= MOST_DEBT_SEC.ahead) return undefined;
  const opening = within(outlook.sentences.slice(outlook.from), openingSec(outlook));
  const delaySec = Math.min(OPENING_DELAY.mostSec, otherOpenings * OPENING_DELAY.eachSec);
  const waitSec = GRACE_SEC + totalSec(opening) / outlook.corePace + delaySec;
  const run = runOf(outlook, opening.filter(isFree), () => outlook.nowSec + waitSec);
  return run && { ...run, slackSec: waitSec / 2 };
}

/** When a sentence in flight is due, given what its claim now says. */
export function currentDueSec(
  { slackSec, isSlow }: RunPlan,
  claim: { dueSec: number; isHeard: boolean },
  nowSec: number,
): number {
  if (slackSec && !claim.isHeard) return Math.max(claim.dueSec, nowSec + slackSec);
  return isSlow ? Math.max(claim.dueSec, nowSec) : claim.dueSec;
}

/** Goes on from the listener's sentence to the end, and then fills in from the top. */
export function planBacklog(outlook: Outlook): RunPlan | undefined {
  const { sentences, from, corePace, nowSec } = outlook;
  const free = [...sentences.slice(from), ...sentences.slice(0, from)].filter(isFree);
  const runSec = Math.max(SHORTEST_BACKLOG_RUN_SEC, corePace * RUN_COST_SEC.backlog);
  // With the short ones last, all cores finish an article together.
  const isFarEnd = totalSec(free) < 2 * runSec && free.every(({ index }) => spareSec(outlook, index) > SAFETY_SEC);
  if (isFarEnd) free.sort((first, second) => second.seconds - first.seconds);
  return runOf(outlook, within(free, runSec), () => nowSec + BACKLOG_DELAY_SEC);
}

export interface ListenerPlan {
  run: RunPlan | undefined;
  /** Claimed sentences that the listener now needs sooner than they were due, or has moved away from. */
  moved: DueSentence[];
}

/** `debtSec` is how long the quickest listener would need to hear what the account has lately had ahead of others. */
export function planForListener(outlook: Outlook, debtSec: number): ListenerPlan {
  const { sentences, from, reportedSec, speed, reloadSec, cores, corePace, nowSec } = outlook;
  const upcoming = within(sentences.slice(from), (nowSec - reportedSec + HORIZON_SEC) * speed);
  const isAwaited = ({ afterSec }: Upcoming): boolean => afterSec < openingSec(outlook);
  const isStuck = ({ claimDueSec = nowSec }: Upcoming): boolean => Math.abs(claimDueSec - nowSec) > STUCK_SEC;
  const isSilent = upcoming.some((sentence) => isAwaited(sentence) && !sentence.spoken);
  const penaltySec = Math.max(0, debtSec - HONEST_DEBT_SEC) / 2;
  const startSec = nowSec - GRACE_SEC + penaltySec;
  const coresNeeded = Math.min(cores + 1, (OUTRUN * speed) / corePace);
  const keepsAhead = coresNeeded <= 1;

  function dueSecOf(sentence: Upcoming): number {
    if (isAwaited(sentence)) return startSec;
    const costSec = sentence.seconds / corePace;
    const dueSec = reportedSec + sentence.afterSec / speed - SAFETY_SEC - reloadSec - costSec + penaltySec;
    // Nothing holds up the start of its own listener.
    return isSilent ? Math.max(dueSec, startSec + GRACE_SEC / 4) : dueSec;
  }

  function nextRun(): RunPlan | undefined {
    const free = upcoming.filter((sentence) => isFree(sentence) || (isAwaited(sentence) && isStuck(sentence)));
    const [next] = free;
    if (!next) return undefined;
    if (isAwaited(next))
      return debtSec < MOST_DEBT_SEC.inSilence ? runOf(outlook, free.filter(isAwaited), dueSecOf) : undefined;

    const inFlight = upcoming.filter((sentence) => isClaimed(sentence) && sentence.index < next.index);
    // The end of a run brings the next, but one that also holds sentences which they have passed ends late.
    const mayEndLate = keepsAhead && sentences.slice(0, from).some(isClaimed);
    if (debtSec >= MOST_DEBT_SEC.ahead || (inFlight.length >= coresNeeded && !mayEndLate)) return undefined;
    const endSec = next.afterSec + corePace * RUN_COST_SEC.listener;
    const nearest = free.filter(({ afterSec }) => afterSec < endSec);
    return runOf(outlook, nearest, dueSecOf);
  }

  const moved = sentences.flatMap(({ index, claimDueSec }) => {
    if (claimDueSec === undefined) return [];
    const ahead = upcoming[index - from];
    if (ahead) return dueSecOf(ahead) < claimDueSec ? [{ index, dueSec: dueSecOf(ahead) }] : [];
    return claimDueSec < nowSec + HORIZON_SEC ? [{ index, dueSec: nowSec + BACKLOG_DELAY_SEC }] : [];
  });
  const run = nextRun();
  return { run: run && { ...run, keepsAhead }, moved };
}
