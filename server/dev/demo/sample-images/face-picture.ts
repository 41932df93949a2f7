const BACKGROUNDS = ['#DDEAF6', '#FBEFCF', '#DDEFE4', '#EBE1F5', '#FBE3D9'];
const HAIR_COLORS = ['#2B2226', '#5A3A2A', '#7B5138'];
const SHIRT_COLORS = ['#4F6FA3', '#C45B68', '#508C82', '#E6B450'];

function pickColor(colors: string[], variant: number): string | undefined {
  return colors[variant % colors.length];
}

/** Returns a drawn stand-in for a face photo, as an SVG document. */
export function drawFacePicture(variant: number, hasLongHair: boolean): string {
  const hairColor = pickColor(HAIR_COLORS, variant);
  const backHair = hasLongHair
    ? 'M34 78c0-56 82-56 82 0l6 70H28z'
    : 'M37 84c-10-62 86-62 76 0z';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 150 200">
    <rect width="150" height="200" fill="${pickColor(BACKGROUNDS, variant)}"/>
    <circle cx="75" cy="92" r="64" fill="#FFF" opacity=".45"/>
    <path d="${backHair}" fill="${hairColor}"/>
    <path d="M14 200c0-44 24-58 61-58s61 14 61 58z" fill="${pickColor(
      SHIRT_COLORS,
      variant,
    )}"/>
    <path d="M63 116h24v28a12 10 0 0 1-24 0z" fill="#E9B896"/>
    <ellipse cx="75" cy="88" rx="33" ry="39" fill="#F6D0B1"/>
    <path d="M40 84c-6-54 76-54 70 0-8-6-16-14-20-24-10 12-32 20-50 24z" fill="${hairColor}"/>
    <circle cx="62" cy="91" r="3.2" fill="#33252A"/><circle cx="88" cy="91" r="3.2" fill="#33252A"/>
    <circle cx="54" cy="103" r="6" fill="#F3A9A0" opacity=".6"/><circle cx="96" cy="103" r="6" fill="#F3A9A0" opacity=".6"/>
    <path d="M65 107q10 10 20 0" fill="none" stroke="#B5524F" stroke-width="2.6" stroke-linecap="round"/>
    <text x="75" y="184" text-anchor="middle" font-family="sans-serif" font-size="10" font-weight="bold" letter-spacing="2" fill="#FFF">SAMPLE</text>
  </svg>`;
}
