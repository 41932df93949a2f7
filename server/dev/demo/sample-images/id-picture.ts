import type { MaskRectangle } from '../../../src/images/paint-masks.ts';

/** The address and the portrait of the card that `drawIdPicture` returns. */
export const ID_PICTURE_MASKS: MaskRectangle[] = [
  { x: 0.055, y: 0.34, width: 0.56, height: 0.11 },
  { x: 0.69, y: 0.11, width: 0.26, height: 0.53 },
];

function drawField(label: string, value: string, x: number, y: number): string {
  return `<text x="${x}" y="${y}" font-size="9" fill="#4A5568">${label}</text>
    <text x="${x}" y="${
    y + 17
  }" font-size="13" font-weight="bold" fill="#1F1519">${value}</text>`;
}

/** Returns a fictitious identity card, as an SVG document. */
export function drawIdPicture(birthDate: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1038" height="654" viewBox="0 0 346 218" font-family="sans-serif">
    <rect width="346" height="218" fill="#E7EFF2"/>
    ${drawField('Document type', 'SAMPLE ID · NOT VALID', 21, 26)}
    ${drawField('Address', '1-2-3 Example Street', 21, 71)}
    ${drawField('Birth date', birthDate, 21, 126)}
    ${drawField('Issuer', 'Example City', 124, 126)}
    ${drawField('Expiry date', '2099-12-31', 21, 178)}
    <rect x="242" y="27" width="84" height="110" fill="#BCCBDD"/>
    <circle cx="284" cy="70" r="21" fill="#8196B3"/><path d="M250 137c0-52 68-52 68 0z" fill="#8196B3"/>
    <g transform="rotate(-8 281 183)">
      <rect x="234" y="167" width="94" height="32" rx="4" fill="none" stroke="#4F6085" stroke-width="2"/>
      <text x="281" y="188" text-anchor="middle" font-size="13" font-weight="bold" fill="#4F6085">SPECIMEN</text>
    </g>
  </svg>`;
}
