import { confidenceOf, describeLine, textOf } from './describeLine.ts';
import type { View } from './image/view.ts';
import { groupBlocks } from './layout/groupBlocks.ts';
import { between, endOf, lengthOf, startOf, type Track } from './layout/track.ts';
import { sum } from './numbers.ts';
import type { Draft, Plan, PlannedRead } from './planReads.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Block, Glyph, Guide } from './types.ts';

// In heights of the print.
const END_PADDING = 0.7;
const SAMPLE_LENGTH = 6.5;

/** Letters that ran together often come apart when a line is read wider. */
const REREAD_WIDENING = 1.4;
const LIKELY = 0.5;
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
      .filter((draft) => draft.kind === kind && draft.confidence >= CONFIDENT);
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
    const { track } = draft;
    const isSample = extent === 'sample' && lengthOf(track) > SAMPLE_LENGTH * track.height;
    draft.read = isSample ? 'sample' : 'whole';
    draft.isReread = extent === 'again';
    const glyphs = await this.tasks.recognise(
      this.view,
      isSample ? middleOf(track) : padded(track),
      draft.isReread ? REREAD_WIDENING : 1,
    );
    const confidence = confidenceOf(glyphs);
    if (draft.isReread && confidence < draft.confidence) return;
    Object.assign(draft, { glyphs, confidence, kind: this.kindOf(glyphs) });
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
  confidence: 0,
  isReread: false,
});

/** A core stops short of its line's first and last letters. */
function padded(track: Track): Track {
  const padding = END_PADDING * track.height;
  return between(track, startOf(track).x - padding, endOf(track).x + padding);
}

function middleOf(track: Track): Track {
  const spare = (lengthOf(track) - SAMPLE_LENGTH * track.height) / 2;
  return between(track, startOf(track).x + spare, endOf(track).x - spare);
}
