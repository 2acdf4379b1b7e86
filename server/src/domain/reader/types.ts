/** In pixels of the page: the photo, turned so that its print runs from left to right. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A letter's probability covers both of its cases and its accented forms. */
export interface Guess {
  char: string;
  probability: number;
}

export interface Glyph extends Guess {
  /** What else it may be, likeliest first. An empty `char` means that nothing may be there. */
  alternatives: Guess[];
  /** What was nearly read just before it: mostly a space, a comma or a thin letter. */
  missedBefore: Guess[];
  /** Its centre on the page. */
  x: number;
  y: number;
}

/**
 * How a line ends: in free space, at the photo's edge, or in print that narrows as it turns out
 * of sight round the pack.
 */
export type LineEnd = 'clear' | 'edge' | 'curled';

export interface Line {
  /** One character for each glyph. Other scripts come out as Latin look-alikes or not at all. */
  text: string;
  glyphs: Glyph[];
  /** The mean probability of the glyphs; 0 where there are none. */
  confidence: number;
  /** A line that the guide had no use for is read only for a few words, or not at all. */
  read: 'whole' | 'sample' | 'none';
  box: Box;
  /** Roughly the size of the print, from ascender to descender. */
  height: number;
  start: LineEnd;
  end: LineEnd;
  /** The photo ends so close above or below that a neighbouring line would be out of sight. */
  edgeAbove: boolean;
  edgeBelow: boolean;
}

/** Lines that follow each other down one column. */
export interface Block {
  lines: Line[];
}

/** Everything found on one photo, as plain JSON. */
export interface Page {
  width: number;
  height: number;
  /** How far the print is turned clockwise in the photo, in degrees from 0 to 359. */
  turn: number;
  /** How crisp the strongest edges are, from 0 to 1; see `BLURRED`. */
  sharpness: number;
  /** In reading order. */
  blocks: Block[];
}

/**
 * Tells the reader which lines deserve its time. Each function rates a few words, which may be
 * misread, cut short at both ends and without spaces, from 0 to 1; see `LIKELY`.
 */
export interface Guide {
  /** Part of an ingredient list or its heading: read with care, and so are its neighbours. */
  listLikeness(text: string): number;
  /** Other text that the caller can use, such as claims and directions in English. */
  proseLikeness(text: string): number;
}

export interface Reader {
  read(jpeg: Buffer, guide: Guide): Promise<Page>;
  close(): Promise<void>;
}
