import { confidenceOf, describeLine, textOf } from './describeLine.ts';
import type { View } from './image/view.ts';
import { between, endOf, lengthOf, startOf, type Track } from './layout/track.ts';
import { sum } from './numbers.ts';
import type { Draft, Plan, PlannedRead } from './planReads.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Block, Guide } from './types.ts';

// In heights of the print.
const END_PADDING = 0.5;
const SAMPLE_LENGTH = 6;

const LIKELY = 0.5;
const CONFIDENT = 0.85;

/** The lines of one view of a photo, and what has been read of them so far. */
export class Reading {
  private readonly drafts: Draft[][];

  constructor(
    private readonly tasks: Pick<Tasks, 'recognise'>,
    private readonly guide: Guide,
    readonly view: View,
    blocks: Track[][],
  ) {
    this.drafts = blocks.map((tracks) =>
      tracks.map((track) => ({ track, read: 'none', glyphs: [], kind: 'other' })),
    );
  }

  /** Reads until no plan has more to add. Earlier plans go first. */
  async follow(...plans: Plan[]): Promise<void> {
    const reads = plans.map((plan) => plan(this.drafts)).find(({ length }) => length > 0);
    if (!reads) return;
    await Promise.all(reads.map((read) => this.read(read)));
    return this.follow(...plans);
  }

  /** How many characters were read with confidence in lines of this kind. */
  amountOf(kind: Draft['kind']): number {
    const sure = this.drafts
      .flat()
      .filter((draft) => draft.kind === kind && confidenceOf(draft.glyphs) >= CONFIDENT);
    return sum(sure.map(({ glyphs }) => glyphs.length));
  }

  blocks(): Block[] {
    return this.drafts.map((block) => ({
      lines: block.map((draft) => describeLine(this.view, draft)),
    }));
  }

  private async read({ draft, extent }: PlannedRead): Promise<void> {
    const { track } = draft;
    const isWhole = extent === 'whole' || lengthOf(track) <= SAMPLE_LENGTH * track.height;
    draft.glyphs = await this.tasks.recognise(this.view, isWhole ? padded(track) : middleOf(track));
    draft.read = isWhole ? 'whole' : 'sample';
    draft.kind = this.kindOf(textOf(draft.glyphs));
  }

  private kindOf(text: string): Draft['kind'] {
    if (this.guide.listLikeness(text) >= LIKELY) return 'list';
    return this.guide.proseLikeness(text) >= LIKELY ? 'prose' : 'other';
  }
}

/** A core stops short of its line's first and last letters. */
export function padded(track: Track): Track {
  const padding = END_PADDING * track.height;
  return between(track, startOf(track).x - padding, endOf(track).x + padding);
}

function middleOf(track: Track): Track {
  const spare = (lengthOf(track) - SAMPLE_LENGTH * track.height) / 2;
  return between(track, startOf(track).x + spare, endOf(track).x - spare);
}
