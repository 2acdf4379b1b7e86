import { findCuts, type Cut, type Lead, type Span } from './cuts.ts';
import { judge, type Verdict } from './judge.ts';
import { splitJoined } from './joined.ts';
import { isWrap, unwrap } from './wraps.ts';

/** The text between two cuts: one name, or a clause of prose. */
export interface Piece extends Span {
  text: string;
  lead: Lead | 'line';
  verdict: Verdict;
  /** Surely no ingredient, as part of a claim, a footnote or another section of the label. */
  isAside: boolean;
  isBeforeColon: boolean;
}

export type Part = Pick<Piece, 'start' | 'end' | 'lead'>;

/** Where cuts stand side by side, as in "., ", the one that says most leads the piece. */
const LEAD_RANK: Part['lead'][] = ['line', 'stop', 'comma'];
const rankOf = (lead: Part['lead']) =>
  LEAD_RANK.includes(lead) ? LEAD_RANK.indexOf(lead) : LEAD_RANK.length;

const HAS_CONTENT = /[\p{L}\d]/u;

function partsBetween(text: string, cuts: Cut[]): Part[] {
  const parts: Part[] = [];
  let lead: Part['lead'] = 'stop';
  let start = 0;
  for (const cut of [...cuts, { start: text.length, end: text.length, lead: 'stop' as const }]) {
    const hasContent = HAS_CONTENT.test(text.slice(start, cut.start));
    if (hasContent) parts.push({ start, end: cut.start, lead });
    if (hasContent || rankOf(cut.lead) >= rankOf(lead)) lead = cut.lead;
    start = cut.end;
  }
  return parts;
}

function splitLines(text: string, part: Part, amongCommas: boolean): Part[] {
  const parts: Part[] = [];
  let above = '';
  for (const { index, 0: line } of text.slice(part.start, part.end).matchAll(/\S(?:.*\S)?/g)) {
    const start = part.start + index;
    const end = start + line.length;
    const last = parts.at(-1);
    if (last && isWrap(above, line, amongCommas)) last.end = end;
    else if (HAS_CONTENT.test(line)) parts.push({ start, end, lead: last ? 'line' : part.lead });
    above = line;
  }
  return parts;
}

export function splitIntoPieces(text: string): Piece[] {
  const parts = partsBetween(text, findCuts(text));
  return parts
    .flatMap((part, index) =>
      splitLines(text, part, part.lead === 'comma' || parts[index + 1]?.lead === 'comma'),
    )
    .flatMap((part) => splitJoined(text, part))
    .map((part) => {
      const content = unwrap(text.slice(part.start, part.end)).trim();
      return {
        ...part,
        text: content,
        isAside: false,
        isBeforeColon: /^ ?:/.test(text.slice(part.end, part.end + 2)),
        verdict: judge(content.replace(/^(?:and|&) /i, '')),
      };
    });
}
