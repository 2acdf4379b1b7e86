import { FUNCTION_WORDS } from '../vocabulary/data/prose.ts';
import { grammar } from '../vocabulary/grammar.ts';
import { wordsOf, type Word } from '../vocabulary/words.ts';
import { isDigit } from './alphabet.ts';
import { Chart, cheapest, type Opening, type Path } from './Chart.ts';
import type { Letter } from './letters.ts';
import { isFarFetched, type Match } from './matchWords.ts';
import { canBeNumber } from './numbers.ts';
import { costOfStrangeLetter } from './strangeWords.ts';
import { Stretch } from './Stretch.ts';
import { isHeadingWord, tokenOf, type Token } from './tokens.ts';
import { WordFinder } from './WordFinder.ts';

const COST = {
  switchBetweenNamesAndProse: 6,
  proseAfterComma: 2,
  functionWord: 5,
  proseWord: 8,
  noise: 2,
  noiseLetter: 2.9,
  strangeWord: 5,
  strangeFirstLetters: 2.8,
  /** A strange word that touches a known one is more likely all one word. */
  strangeWordUnparted: 3,
  gloss: 5,
  glossLetter: 2.6,
  dearestGloss: 28,
  figureDigit: 1.5,
  strength: 2,
  conjunction: 4,
};
const BEAM = 12;
const LONGEST_FIGURE = 10;
const LONGEST_GLOSS = 50;
const ANY_NUMBER: Word = { text: '', spelling: '', class: 'number', weight: 400 };
const FUNCTION = new Set(wordsOf(FUNCTION_WORDS));

const followsComma = ({ gap, code }: Letter) => gap.includes(',') && !isDigit(code);

const unparted = ({ withinWord }: Letter) => (withinWord ? 0 : COST.strangeWordUnparted);

const dearer = ({ cost, token, previous }: Path, extra: number): Path => ({
  cost: cost + extra,
  token,
  previous,
});

/** A Viterbi search over the letters, from left to right. */
class Decoder {
  private readonly grammar = grammar();
  private readonly chart = new Chart();
  private readonly strange = new Stretch('strange');
  private readonly noise = new Stretch('noise');
  private readonly finder: WordFinder;

  constructor(private readonly letters: Letter[]) {
    this.finder = new WordFinder(letters);
  }

  run(): Token[] {
    const end = Math.max(0, this.letters.length - 1);
    this.chart.offer(null, { cost: 0, token: null, previous: null });
    this.letters.forEach((letter, at) => {
      if (!this.finder.isInsideWord(at)) {
        this.chart.offer(this.grammar.afterStranger, this.strange.endingAt(at, unparted(letter)));
        this.chart.offer(null, this.noise.endingAt(at));
        this.strange.cost += followsComma(letter) ? Infinity : letter.withinWord;
        if (at < end) this.startTokens(letter, at);
      }
      this.strange.cost += this.strangeLetterCost(at);
      this.noise.cost += COST.noiseLetter;
    });

    const tokens: Token[] = [];
    const best = cheapest([this.closeName(end), this.chart.at(end).get(null) ?? null]);
    for (let path = best; path?.token; path = path.previous) tokens.push(path.token);
    return tokens.reverse();
  }

  private startTokens(letter: Letter, at: number): void {
    const closed = this.closeName(at);
    const openings = this.isZeroPercent(letter, at) ? [] : this.openingsAt(letter, at, closed);
    const prose = this.proseAt(letter, at, closed);
    const before = cheapest([...this.chart.at(at).values()])?.token ?? null;
    for (const match of this.finder.wordsAt(at, before)) {
      this.addNameWords(at, match, openings);
      if (prose) this.addProseWord(at, match, prose);
    }
    if (isDigit(letter.code)) this.addFigures(at, openings);
    if (letter.gap.includes('(')) this.addGloss(at, openings);

    const strangeWord = COST.strangeWord + (at ? unparted(letter) : 0);
    for (const { path, cost, context, opensName } of openings) {
      this.strange.restart(
        at,
        path,
        cost + strangeWord + this.grammar.costOfStranger(context),
        opensName,
      );
    }
    if (prose) this.noise.restart(at, prose, prose.cost + COST.noise);
  }

  /** "0% parfum" is a claim, and no strength. */
  private isZeroPercent({ char, gap }: Letter, at: number): boolean {
    return /[0o]/i.test(char) && /\s/.test(gap) && Boolean(this.letters[at + 1]?.gap.includes('%'));
  }

  private closeName(at: number): Path | null {
    return cheapest(
      Array.from(this.chart.at(at), ([context, path]) =>
        context ? dearer(path, this.grammar.cost(context, null)) : null,
      ),
    );
  }

  private openingsAt(letter: Letter, at: number, closed: Path | null): Opening[] {
    const prose = this.chart.at(at).get(null);
    const isInvited = at === 0 || isHeadingWord(prose?.token);
    const leavingProse = isInvited ? 0 : COST.switchBetweenNamesAndProse + letter.betweenNames / 2;
    const fresh = cheapest([
      closed && { path: closed, cost: closed.cost + letter.betweenNames },
      prose ? { path: prose, cost: prose.cost + leavingProse } : null,
    ]);
    const openings = fresh ? [{ ...fresh, context: this.grammar.start, opensName: true }] : [];
    for (const [context, path] of this.chart.at(at)) {
      const cost = path.cost + letter.betweenWords;
      if (context) openings.push({ path, cost, context, opensName: false });
    }
    const limit = (cheapest(openings)?.cost ?? 0) + BEAM;
    return openings.filter(({ cost }) => cost < limit);
  }

  private proseAt(letter: Letter, at: number, closed: Path | null): Path | null {
    const prose = this.chart.at(at).get(null);
    const leavingList =
      COST.switchBetweenNamesAndProse +
      (letter.gap.includes(',') ? COST.proseAfterComma : letter.betweenNames);
    const isListDue = isHeadingWord(prose?.token) && letter.gap.includes(':');
    const toNextWord = letter.gap || at === 0 ? 0 : letter.betweenWords / 2;
    return cheapest([
      closed && dearer(closed, leavingList),
      prose ? dearer(prose, isListDue ? 2 * COST.switchBetweenNamesAndProse : toNextWord) : null,
    ]);
  }

  private addNameWords(start: number, match: Match, openings: Opening[]): void {
    const { end, cost: mending } = match;
    const needsKnownName = isFarFetched(this.letters, start, match);
    for (const word of match.spelling.nameWords ?? []) {
      const digits = word.class === 'number' && this.letters.slice(start, end);
      for (const { path, cost, context, opensName } of openings) {
        if (digits && !canBeNumber(digits, word, context)) continue;
        if (needsKnownName && (opensName || !context.longer.has(word))) continue;
        const isConjunction = opensName && word.text === 'and';
        const next = isConjunction ? context : this.grammar.advance(context, word);
        const total =
          cost + mending + (isConjunction ? COST.conjunction : this.grammar.cost(context, word));
        if (!this.chart.wouldTake(next, end, total)) continue;
        const token = tokenOf('word', start, end, opensName);
        token.word = word;
        token.mending = mending;
        this.chart.offer(next, { cost: total, token, previous: path });
      }
    }
  }

  /** Any number may stand in a name, and a strength anywhere in it. */
  private addFigures(start: number, openings: Opening[]): void {
    for (let end = start + 1; end <= start + LONGEST_FIGURE; end++) {
      const { gap = '', code = -1 } = this.letters[end] ?? {};
      if (!gap && isDigit(code)) continue;
      for (const { path, cost, context, opensName } of openings) {
        const token = tokenOf('figure', start, end, opensName);
        const isStrength = gap.includes('%');
        const next = isStrength ? context : this.grammar.advance(context, ANY_NUMBER);
        const step = isStrength
          ? COST.strength
          : this.grammar.cost(context, ANY_NUMBER) + COST.figureDigit * (end - start);
        this.chart.offer(next, { cost: cost + step, token, previous: path });
      }
      if (!isDigit(code) || !/^[-/.,]$/.test(gap)) return;
    }
  }

  private addGloss(start: number, openings: Opening[]): void {
    const length =
      1 +
      this.letters
        .slice(start + 1, start + LONGEST_GLOSS)
        .findIndex(({ gap }) => /[(),]/.test(gap));
    if (!length || !this.letters[start + length]?.gap.includes(')')) return;
    for (const { path, cost, context, opensName } of openings) {
      const total = cost + Math.min(COST.dearestGloss, COST.gloss + COST.glossLetter * length);
      const token = tokenOf('gloss', start, start + length);
      if (!opensName) this.chart.offer(context, { cost: total, token, previous: path });
    }
  }

  private addProseWord(start: number, { spelling, end, cost }: Match, prose: Path): void {
    const { proseWord } = spelling;
    if (!proseWord) return;
    const rarity = FUNCTION.has(proseWord) ? COST.functionWord : COST.proseWord;
    const token = { ...tokenOf('prose', start, end), proseWord, mending: cost };
    this.chart.offer(null, { cost: prose.cost + cost + rarity, token, previous: prose });
  }

  private strangeLetterCost(at: number): number {
    const [first, second, third] = [this.letters[at - 2], this.letters[at - 1], this.letters[at]];
    return at - this.strange.start >= 2 && first && second && third
      ? costOfStrangeLetter(first.code, second.code, third.code)
      : COST.strangeFirstLetters;
  }
}

/** The likeliest way to divide the letters into names, prose and noise. */
export const decode = (letters: Letter[]): Token[] => new Decoder(letters).run();
