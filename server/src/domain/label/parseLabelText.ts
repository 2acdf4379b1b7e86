import { MAX_LABEL_TEXT_LENGTH } from '@dewprint/core/records';
import { GAPS, TIPS } from './advice.ts';
import { assembleLabel } from './assemble.ts';
import { breaksOff } from './list/breaksOff.ts';
import { findList, type FoundList } from './list/findList.ts';
import { LONGEST_RUN_ON } from './list/joined.ts';
import { namesIn } from './list/runs.ts';
import { tidyText } from './list/tidyText.ts';
import { findOtherGoods } from './pack/otherGoods.ts';
import { findTypedName } from './pack/productName.ts';
import type { LabelOutcome } from './types.ts';

const FEWEST_NAMES_AMID_PROSE = 3;

/** One or two names are a list only under a heading, or when they are most of the text. */
function isList(list: FoundList, text: string): boolean {
  const names = namesIn(list).length;
  if (names >= FEWEST_NAMES_AMID_PROSE || list.headings.some(Boolean)) return true;
  return names > 0 && list.prose.length < text.length / 2;
}

/** Reads typed or pasted label text. Names stay exactly as they are spelt. */
export function parseLabelText(typed: string): LabelOutcome {
  if (typed.trim().length > MAX_LABEL_TEXT_LENGTH) return { found: false, tip: TIPS.tooLong };
  const text = tidyText(typed);
  const list = findList(text);
  const otherGoods = findOtherGoods(
    text,
    list.items.map((item) => item.text),
  );
  if (otherGoods) return { found: false, tip: TIPS[otherGoods] };
  const isUndivided = list.items.some(({ start, end }) => end - start > LONGEST_RUN_ON);
  if (isUndivided || !isList(list, text)) return { found: false, tip: TIPS.typed };

  const gaps = [
    !list.isSeveral && list.skipped.length > 0 && GAPS.skipped,
    breaksOff(list, text) && GAPS.end,
  ].filter((gap) => gap !== false);
  const printedName = findTypedName(text.slice(0, list.items[0]?.start));
  return {
    found: true,
    label: assembleLabel(list, { printedName, gaps, isDoubtful: () => false }),
  };
}
