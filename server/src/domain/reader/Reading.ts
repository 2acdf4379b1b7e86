import { sum } from '@dewprint/core/lists';
import { describeLine } from './describeLine.ts';
import { confidenceOf, doubtOf, textOf } from './glyphs.ts';
import type { View } from './image/view.ts';
import { groupBlocks } from './layout/groupBlocks.ts';
import type { Track } from './layout/track.ts';
import type { Draft, Plan, PlannedRead } from './planReads.ts';
import { LIKELY } from './ratings.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Block, Glyph, Guide } from './types.ts';

const CONFIDENT = 0.85;

/** The lines of one view of a photo, and what has been read of them so far. */
export class Reading {
  private drafts: Draft[][] = [];

  constructor(
    private readonly tasks: Pick<Tasks, 'recognise'>,
    private readonly guide: Guide,
    readonly view: View,
    lines: Track[],
  ) {
    this.setLines(lines);
  }

  /** Lines that were there before keep what was read of them. */
  setLines(lines: Track[]): void {
    const known = new Map(this.drafts.flat().map((draft) => [draft.track, draft]));
    this.drafts = groupBlocks(lines).map((block) =>
      block.map((track) => known.get(track) ?? unread(track)),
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

  tracks(kind?: Draft['kind']): Track[] {
    return this.drafts.flat().flatMap((draft) => (!kind || draft.kind === kind ? draft.track : []));
  }

  blocks(): Block[] {
    return this.drafts.map((block) => ({
      lines: block.map((draft) => describeLine(this.view, draft)),
    }));
  }

  private async read({ draft, extent }: PlannedRead): Promise<void> {
    const glyphs = await this.tasks.recognise(this.view, draft.track, extent);
    draft.read = extent === 'sample' ? 'sample' : 'whole';
    draft.isReread = extent === 'wider';
    if (draft.isReread && doubtOf(glyphs) > doubtOf(draft.glyphs)) return;
    draft.glyphs = glyphs;
    draft.kind = this.kindOf(glyphs);
  }

  private kindOf(glyphs: Glyph[]): Draft['kind'] {
    const text = textOf(glyphs);
    if (this.guide.listLikeness(text) >= LIKELY) return 'list';
    return this.guide.proseLikeness(text) >= LIKELY ? 'prose' : 'other';
  }
}

const unread = (track: Track): Draft => ({
  track,
  read: 'none',
  glyphs: [],
  kind: 'other',
  isReread: false,
});
