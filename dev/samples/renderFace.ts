import sharp from 'sharp';

const SPOTS_PER_DEGREE = 7;
/** Turning by this much each time scatters points evenly over a disc. */
const GOLDEN_ANGLE = 2.4;

function rash(x: number, y: number, severity: number): string {
  const spots = Array.from({ length: severity * SPOTS_PER_DEGREE }, (_, index) => {
    const reach = 11 * Math.sqrt(index);
    const [dx, dy] = [Math.cos(index * GOLDEN_ANGLE), Math.sin(index * GOLDEN_ANGLE)];
    return `<circle cx="${x + reach * dx}" cy="${y + reach * dy}" r="${2 + (index % 3)}"/>`;
  });
  return `<circle cx="${x}" cy="${y}" r="${50 + 9 * severity}" fill="url(#flush)" opacity="${0.12 + 0.18 * severity}"/>
    <g fill="#c2413b" opacity="0.5">${spots.join('')}</g>`;
}

/** A drawn face, as a JPEG, with a rash on the cheeks and neck from severity 0 (none) to 5. */
export function renderFace(severity: number): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <radialGradient id="flush">
      <stop offset="0.3" stop-color="#e0524a"/><stop offset="1" stop-color="#e0524a" stop-opacity="0"/>
    </radialGradient>
    <rect width="600" height="800" fill="#dcd6ee"/>
    <path d="M70 640C30 300 110 70 300 70s270 230 230 570z" fill="#46302b"/>
    <path d="M215 560h170v130c90 20 170 40 190 110H25c20-70 100-90 190-110z" fill="#dba585"/>
    <path d="M115 340c0-140 75-210 185-210s185 70 185 210c0 170-85 290-185 290S115 510 115 340z" fill="#ebbb9b"/>
    ${rash(200, 445, severity)}${rash(400, 445, severity)}${rash(300, 705, severity)}
    <path d="M105 340C95 160 190 110 300 110s205 50 195 230c-30-80-90-120-140-160-70 50-200 70-250 160z" fill="#46302b"/>
    <g fill="none" stroke="#46302b" stroke-width="6" stroke-linecap="round">
      <path d="M180 305q40-20 80-2M340 303q40-18 80 2M188 355q32 24 64 0M348 355q32 24 64 0"/>
      <path d="M278 455q22 16 44 0" stroke="#bd8666"/>
    </g>
    <path d="M248 522q30-20 52-10 22-10 52 10-52 52-104 0z" fill="#c56f6c"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
