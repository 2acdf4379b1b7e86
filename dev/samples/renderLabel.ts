import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import { labelTextOf, type SampleLabel } from './labels.ts';

interface LabelStyle {
  width: number;
  /** Of the ingredient list, in pixels. Everything else is sized from it. */
  fontSize: number;
  ink: string;
  paper: string;
  align: 'left' | 'centre';
}

const USUAL_STYLE: LabelStyle = {
  width: 1080,
  fontSize: 32,
  ink: '#26323a',
  paper: '#f7f3ec',
  align: 'left',
};

// In font sizes.
const MARGIN = 3;
const TITLE_SIZE = 2;
const PARAGRAPH_GAP = 0.9;
const SECTION_GAP = 1.5;

const { resolve } = createRequire(import.meta.url);

/** A JPEG of a product's back label, set in a font that comes from npm. */
export async function renderLabel(
  label: Omit<SampleLabel, 'key'>,
  changes: Partial<LabelStyle> = {},
): Promise<Buffer> {
  const style = { ...USUAL_STYLE, ...changes };
  const [title, ...paragraphs] = labelTextOf({ key: '', ...label }).split('\n');
  const list = paragraphs.pop()!;
  const margin = Math.round(MARGIN * style.fontSize);
  const width = style.width - 2 * margin;

  const layers: OverlayOptions[] = [];
  let top = margin;
  const place = async (layer: ReturnType<typeof sharp>, gapAbove: number) => {
    const { data, info } = await layer.png().toBuffer({ resolveWithObject: true });
    const indent = style.align === 'centre' ? Math.round((width - info.width) / 2) : 0;
    if (layers.length) top += Math.round(gapAbove * style.fontSize);
    layers.push({ input: data, left: margin + indent, top });
    top += info.height;
  };

  if (title) {
    await place(
      typeset(title, width, { ...style, fontSize: TITLE_SIZE * style.fontSize }, 'Bold'),
      0,
    );
    await place(fill(width, 2, style.ink), PARAGRAPH_GAP);
  }
  for (const text of paragraphs) await place(typeset(text, width, style), PARAGRAPH_GAP);
  await place(typeset(list, width, style), SECTION_GAP);

  return fill(style.width, top + margin, style.paper)
    .composite(layers)
    .jpeg({ quality: 92 })
    .toBuffer();
}

const fill = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } });

function typeset(text: string, width: number, style: LabelStyle, weight = 'Regular') {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return sharp({
    text: {
      text: `<span foreground="${style.ink}">${escaped}</span>`,
      font: `Pretendard Std ${weight} ${style.fontSize}px`,
      fontfile: resolve(`pretendard-std/dist/public/static/PretendardStd-${weight}.otf`),
      width,
      align: style.align,
      spacing: Math.round(style.fontSize / 6),
      rgba: true,
    },
  });
}
