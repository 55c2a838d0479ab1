/** How much later work may be, to spare a process from dropping one model for another. */
const SWAP_PENALTY_SEC = 10;
/** A process sets its work aside only for work that is due this much sooner. */
const INTERRUPTION_LEAD_SEC = 1;
/** Work that is set aside keeps its memory. */
const MOST_HELD = 3;

export interface DueWork {
  model: string;
  ticket: { dueSec: number };
}

export interface Core {
  /** What it is speaking, and what it has set aside. */
  held: Set<DueWork>;
  process: { holds(model: string): boolean; hasRoomFor(model: string): boolean };
}

function least<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>((best, item) => (best && score(best) <= score(item) ? best : item), undefined);
}

function earliestDueSec({ held }: Core): number {
  return Math.min(...[...held].map(({ ticket }) => ticket.dueSec));
}

/** Pairs the work that is due first with the core that loses least by taking it. Ties go to the earlier work. */
export function nextAssignment<Work extends DueWork, Taker extends Core>(
  waiting: Work[],
  cores: Taker[],
): { work: Work; core: Taker } | undefined {
  const offers = cores.flatMap((core) => {
    const work = least(
      waiting,
      ({ model, ticket }) => ticket.dueSec + (core.process.hasRoomFor(model) ? 0 : SWAP_PENALTY_SEC),
    );
    const takesIt =
      work && core.held.size < MOST_HELD && work.ticket.dueSec + INTERRUPTION_LEAD_SEC < earliestDueSec(core);
    return takesIt ? [{ work, core }] : [];
  });
  const loaded = offers.filter(({ work, core }) => core.process.holds(work.model));
  return least(loaded.length > 0 ? loaded : offers, ({ core }) => -earliestDueSec(core));
}
