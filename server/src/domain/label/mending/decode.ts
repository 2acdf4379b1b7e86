import { FUNCTION_WORDS } from '../vocabulary/data/prose.ts';
import { grammar, type Context } from '../vocabulary/grammar.ts';
import { wordsOf, type Word } from '../vocabulary/words.ts';
import { isDigit, type Letter } from './letters.ts';
import type { Match } from './matchWords.ts';
import { costOfStrangeLetter } from './strangeWords.ts';
import { isHeadingWord, tokenOf, type Token } from './tokens.ts';
import { WordFinder } from './WordFinder.ts';

/** The cheapest way found to explain the letters up to a point and be left in a given state. */
interface Path {
  cost: number;
  token: Token | null;
  previous: Path | null;
}

/** A path that is ready for a name's next word. */
interface Opening {
  path: Path;
  cost: number;
  context: Context;
  opensName: boolean;
}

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

const cheapest = <Option extends { cost: number }>(options: (Option | null)[]) =>
  options.reduce(
    (best, option) => (option && option.cost < (best?.cost ?? Infinity) ? option : best),
    null,
  );

const unparted = ({ withinWord }: Letter) => (withinWord ? 0 : COST.strangeWordUnparted);

const dearer = ({ cost, token, previous }: Path, extra: number): Path => ({
  cost: cost + extra,
  token,
  previous,
});

/** A Viterbi search, letter by letter. A state is the grammar's context, or `null` in prose. */
class Decoder {
  private readonly grammar = grammar();
  private readonly finder: WordFinder;
  private readonly arrivals: Map<Context | null, Path>[];
  /** The unfinished strange word and stretch of noise that reach the current letter. */
  private strange: Path | null = null;
  private noise: Path | null = null;

  constructor(private readonly letters: Letter[]) {
    this.finder = new WordFinder(letters);
    this.arrivals = letters.map(() => new Map<Context | null, Path>());
    this.arrivals[0]?.set(null, { cost: 0, token: null, previous: null });
  }

  run(): Token[] {
    const end = this.letters.length - 1;
    this.letters.slice(0, end).forEach((letter, at) => this.advance(letter, at));
    const tokens: Token[] = [];
    const best = cheapest([this.closeName(end), this.arrivals[end]?.get(null) ?? null]);
    for (let path = best; path?.token; path = path.previous) tokens.push(path.token);
    return tokens.reverse();
  }

  private advance(letter: Letter, at: number): void {
    if (this.finder.isInsideWord(at)) {
      this.growStrangeWord(letter, at, []);
      this.growNoise(at, null);
      return;
    }
    const closed = this.closeName(at);
    const openings = this.isZeroPercent(letter, at) ? [] : this.openingsAt(letter, at, closed);
    const prose = this.proseAt(letter, at, closed);
    const before = cheapest([...(this.arrivals[at]?.values() ?? [])])?.token ?? null;
    for (const match of this.finder.wordsAt(at, before)) {
      this.addNameWords(at, match, openings);
      if (prose) this.addProseWord(at, match, prose);
    }
    if (isDigit(letter.code)) this.addFigures(at, openings);
    if (letter.gap.includes('(')) this.addGloss(at, openings);
    this.growStrangeWord(letter, at, openings);
    this.growNoise(at, prose);
  }

  /** "0% parfum" is a claim, and no strength. */
  private isZeroPercent({ char, gap }: Letter, at: number): boolean {
    return /[0o]/i.test(char) && /\s/.test(gap) && Boolean(this.letters[at + 1]?.gap.includes('%'));
  }

  private isCheapest(state: Context | null, end: number, cost: number): boolean {
    return cost < (this.arrivals[end]?.get(state)?.cost ?? Infinity);
  }

  private arrive(state: Context | null, previous: Path | null, token: Token, cost: number): Path {
    const path = { cost, token, previous };
    if (this.isCheapest(state, token.end, cost)) this.arrivals[token.end]?.set(state, path);
    return path;
  }

  private closeName(at: number): Path | null {
    return cheapest(
      Array.from(this.arrivals[at] ?? [], ([context, path]) =>
        context ? dearer(path, this.grammar.cost(context, null)) : null,
      ),
    );
  }

  private openingsAt(letter: Letter, at: number, closed: Path | null): Opening[] {
    const prose = this.arrivals[at]?.get(null);
    const isInvited = at === 0 || isHeadingWord(prose?.token);
    const leavingProse = isInvited ? 0 : COST.switchBetweenNamesAndProse + letter.betweenNames / 2;
    const fresh = cheapest([
      closed && { path: closed, cost: closed.cost + letter.betweenNames },
      prose ? { path: prose, cost: prose.cost + leavingProse } : null,
    ]);
    const openings = fresh ? [{ ...fresh, context: this.grammar.start, opensName: true }] : [];
    for (const [context, path] of this.arrivals[at] ?? []) {
      const cost = path.cost + letter.betweenWords;
      if (context) openings.push({ path, cost, context, opensName: false });
    }
    const limit = (cheapest(openings)?.cost ?? 0) + BEAM;
    return openings.filter(({ cost }) => cost < limit);
  }

  private proseAt(letter: Letter, at: number, closed: Path | null): Path | null {
    const prose = this.arrivals[at]?.get(null);
    const leavingList =
      COST.switchBetweenNamesAndProse +
      (letter.gap.includes(',') ? COST.proseAfterComma : letter.betweenNames);
    const toNextWord = letter.gap || at === 0 ? 0 : letter.betweenWords / 2;
    return cheapest([
      closed && dearer(closed, leavingList),
      prose ? dearer(prose, toNextWord) : null,
    ]);
  }

  private addNameWords(start: number, match: Match, openings: Opening[]): void {
    const { end, cost: mending } = match;
    for (const word of match.spelling.nameWords ?? []) {
      if (word.class === 'number' && !this.fitsNumber(word, start, end)) continue;
      for (const { path, cost, context, opensName } of openings) {
        const isConjunction = opensName && word.text === 'and';
        const next = isConjunction ? context : this.grammar.advance(context, word);
        const total =
          cost + mending + (isConjunction ? COST.conjunction : this.grammar.cost(context, word));
        if (!this.isCheapest(next, end, total)) continue;
        this.arrive(
          next,
          path,
          { ...tokenOf('word', start, end, opensName), word, mending },
          total,
        );
      }
    }
  }

  /** A lost mark may be restored within a number, but one that was read is never ignored. */
  private fitsNumber(word: Word, start: number, end: number): boolean {
    const marks = this.letters.slice(start + 1, end).filter(({ gap }) => gap.trim()).length;
    return marks < word.text.split(/\D/).length;
  }

  /** Any number may stand in a name, and a strength anywhere in it. */
  private addFigures(start: number, openings: Opening[]): void {
    for (let end = start + 1; end <= start + LONGEST_FIGURE; end++) {
      const { gap = '', code = -1 } = this.letters[end] ?? {};
      if (!gap && isDigit(code)) continue;
      for (const { path, cost, context, opensName } of openings) {
        const token = tokenOf('figure', start, end, opensName);
        if (!gap.includes('%')) {
          const asNumber =
            this.grammar.cost(context, ANY_NUMBER) + COST.figureDigit * (end - start);
          this.arrive(this.grammar.advance(context, ANY_NUMBER), path, token, cost + asNumber);
        } else {
          this.arrive(context, path, token, cost + COST.strength);
        }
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
      if (!opensName) this.arrive(context, path, tokenOf('gloss', start, start + length), total);
    }
  }

  private addProseWord(start: number, { spelling, end, cost }: Match, prose: Path): void {
    const { proseWord } = spelling;
    if (!proseWord) return;
    const rarity = FUNCTION.has(proseWord) ? COST.functionWord : COST.proseWord;
    const token = { ...tokenOf('prose', start, end), proseWord, mending: cost };
    this.arrive(null, prose, token, prose.cost + cost + rarity);
  }

  private growStrangeWord(letter: Letter, at: number, openings: Opening[]): void {
    const begun = openings.map(({ path, cost, context, opensName }) => ({
      cost:
        cost +
        this.grammar.costOfStranger(context) +
        COST.strangeWord +
        COST.strangeFirstLetters +
        (at ? unparted(letter) : 0),
      token: tokenOf('strange', at, at + 1, opensName),
      previous: path,
    }));
    this.strange = cheapest([
      this.lengthen(this.strange, letter.withinWord + this.letterCost(at)),
      ...begun,
    ]);
    if (!this.strange?.token || this.finder.isInsideWord(at + 1)) return;
    const { cost, token, previous } = this.strange;
    this.arrive(
      this.grammar.afterStranger,
      previous,
      token,
      cost + unparted(this.letters[at + 1] ?? letter),
    );
  }

  private letterCost(at: number): number {
    if (at - (this.strange?.token?.start ?? at) < 2) return COST.strangeFirstLetters;
    const codeAt = (index: number) => this.letters[index]?.code ?? 0;
    return costOfStrangeLetter(codeAt(at - 2), codeAt(at - 1), codeAt(at));
  }

  private growNoise(at: number, prose: Path | null): void {
    const begun = prose && {
      cost: prose.cost + COST.noise + COST.noiseLetter,
      token: tokenOf('noise', at, at + 1),
      previous: prose,
    };
    this.noise = cheapest([this.lengthen(this.noise, COST.noiseLetter), begun]);
    if (this.noise?.token)
      this.arrive(null, this.noise.previous, this.noise.token, this.noise.cost);
  }

  private lengthen(path: Path | null, cost: number): Path | null {
    if (!path?.token) return null;
    const { kind, start, end, opensName } = path.token;
    return {
      cost: path.cost + cost,
      token: tokenOf(kind, start, end + 1, opensName),
      previous: path.previous,
    };
  }
}

/** The likeliest way to divide the letters into names, prose and noise. */
export const decode = (letters: Letter[]): Token[] => new Decoder(letters).run();
