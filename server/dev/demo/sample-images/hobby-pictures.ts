function createPicture(background: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 200 150">
    <rect width="200" height="150" fill="${background}"/>${shapes}</svg>`;
}

/** Drawn stand-ins for sub photos, as SVG documents. */
export const HOBBY_PICTURES = [
  createPicture(
    '#7FA3A6',
    `
    <path d="M0 20h200M0 60h200M0 100h200M0 140h200M20 0v150M60 0v150M100 0v150M140 0v150M180 0v150" stroke="#96B6B8" stroke-width="7"/>
    <circle cx="96" cy="78" r="62" fill="#6B9093"/><circle cx="94" cy="75" r="62" fill="#FFF"/><circle cx="94" cy="75" r="49" fill="#F7EEDC"/>
    <path d="M97 26a49 49 0 1 1-12 97c-12-30 26-44 12-97z" fill="#B86A26"/>
    <rect x="108" y="46" width="15" height="14" rx="4" fill="#F08A3A"/><rect x="99" y="96" width="17" height="15" rx="5" fill="#EFC56E"/>
    <circle cx="128" cy="82" r="8" fill="#7B3F20"/><circle cx="108" cy="75" r="5" fill="#69A550"/>
    <circle cx="66" cy="75" r="13" fill="#FFF"/><circle cx="66" cy="75" r="6.5" fill="#F4B030"/>
    <ellipse cx="172" cy="45" rx="9" ry="15" fill="#E8C99A"/><path d="M172 55v68" stroke="#E8C99A" stroke-width="6" stroke-linecap="round"/>`,
  ),
  createPicture(
    '#CFE6F4',
    `
    <circle cx="156" cy="38" r="16" fill="#FFE8AE"/><path d="M14 104 82 34h26l70 70z" fill="#7B92BC"/>
    <path d="M63 54 82 34h26l20 20-11-4-8 11-12-11-10 12-11-13z" fill="#FFF"/>
    <path d="M0 88q36-6 60 18H0zM200 84q-40-2-62 22h62z" fill="#70A385"/><rect y="104" width="200" height="46" fill="#9AC6E0"/>
    <path d="M52 118h82M70 129h50M14 136h26M154 132h26" stroke="#E4F2FA" stroke-width="3" stroke-linecap="round"/>`,
  ),
  createPicture(
    '#F3DFC6',
    `
    <rect y="102" width="200" height="48" fill="#C79868"/><ellipse cx="98" cy="119" rx="52" ry="13" fill="#FFFAF0"/>
    <path d="M128 70c28-4 28 30-4 30" fill="none" stroke="#3F776E" stroke-width="7"/>
    <path d="M62 62h72c0 36-12 55-36 55S62 98 62 62z" fill="#508C82"/><ellipse cx="98" cy="62" rx="36" ry="10" fill="#FFFAF0"/><ellipse cx="98" cy="63" rx="30" ry="7" fill="#7B482B"/>
    <path d="M86 44c-8-8 8-14 0-24M108 44c-8-8 8-14 0-24" fill="none" stroke="#FFFAF0" stroke-width="3.5" stroke-linecap="round"/>`,
  ),
  createPicture(
    '#F6E3DF',
    `
    <rect x="118" y="14" width="62" height="66" rx="4" fill="#CFE6F4" stroke="#FFF" stroke-width="5"/><path d="M149 14v66M118 47h62" stroke="#FFF" stroke-width="3"/>
    <rect y="116" width="200" height="34" fill="#D9B595"/><ellipse cx="96" cy="121" rx="68" ry="15" fill="#C45B68"/>
    <ellipse cx="104" cy="98" rx="46" ry="25" fill="#E9A35B"/><path d="M98 74v14M112 74l-2 14M126 77l-4 13" stroke="#CF813A" stroke-width="5" stroke-linecap="round"/>
    <path d="M144 104q8 20-40 15" fill="none" stroke="#CF813A" stroke-width="11" stroke-linecap="round"/>
    <path d="m45 88 1-24 18 12h8l18-12 1 24z" fill="#F0B26F"/><ellipse cx="68" cy="96" rx="26" ry="22" fill="#F0B26F"/>
    <path d="M53 95q5 5 10 0M73 95q5 5 10 0M64 106q4 3 8 0" fill="none" stroke="#6B4226" stroke-width="2" stroke-linecap="round"/><path d="M65 101h6l-3 4z" fill="#D9707A"/>`,
  ),
  createPicture(
    '#2E3A63',
    `
    <circle cx="160" cy="30" r="12" fill="#FFF1C2"/><circle cx="166" cy="26" r="11" fill="#2E3A63"/>
    <path d="M24 22h0M62 14h0M98 30h0M126 14h0M46 46h0M186 58h0" stroke="#FFF" stroke-width="2.5" stroke-linecap="round"/>
    <path d="m0 96 44-38 40 30 44-34 72 48v48H0z" fill="#435382"/><path d="M0 112q100-18 200 0v38H0z" fill="#35604F"/>
    <path d="m30 128 50-66 50 66z" fill="#F0A24A"/><path d="m62 128 18-44 18 44z" fill="#FFE3A0"/>
    <path d="m146 134 26-7m-26 0 26 7" stroke="#7B482B" stroke-width="5" stroke-linecap="round"/><path d="M159 100c15 14 13 27 0 27s-15-13 0-27z" fill="#F2713C"/><path d="M159 113c7 7 6 14 0 14s-7-7 0-14z" fill="#FFD166"/>`,
  ),
  createPicture(
    '#E7E0F0',
    `
    <rect y="118" width="200" height="32" fill="#B98F6A"/>
    <rect x="30" y="44" width="18" height="74" rx="2" fill="#C45B68"/><rect x="50" y="32" width="22" height="86" rx="2" fill="#4F6FA3"/><rect x="74" y="52" width="15" height="66" rx="2" fill="#E6B450"/>
    <rect x="106" y="42" width="18" height="77" rx="2" fill="#508C82" transform="rotate(-13 106 119)"/><path d="M34 58h10M34 104h10M55 46h12M55 52h12M78 64h7" stroke="#FFF" stroke-width="2.5"/>
    <path d="M156 94c-24-6-24-26-20-34 14 4 20 16 20 34-4-26 0-42 8-50 8 14 4 34-8 50 8-18 18-24 28-24-2 14-12 22-28 24z" fill="#6AA476"/><path d="M140 92h34l-5 26h-24z" fill="#FFFAF0"/>`,
  ),
  createPicture(
    '#FBD3B6',
    `
    <circle cx="100" cy="80" r="30" fill="#FF9B70"/><path d="M22 36h40M34 46h38M134 28h42" stroke="#FFEBDC" stroke-width="7" stroke-linecap="round"/>
    <rect y="82" width="200" height="68" fill="#5E9DB8"/><path d="M76 91h48M84 100h32M92 109h16" stroke="#FFC7A3" stroke-width="3.5" stroke-linecap="round"/>
    <path d="M0 124q50-14 100 0t100-4v30H0z" fill="#FFF"/><path d="M0 131q50-14 100 0t100-4v23H0z" fill="#F0DAB0"/>
    <path d="M156 52v28h-16zM159 60v20h11z" fill="#FFF"/><path d="M138 82h34l-6 7h-22z" fill="#3D4F73"/>`,
  ),
  createPicture(
    '#E9C46A',
    `
    <rect x="28" y="20" width="144" height="112" rx="10" fill="#8A5A3C"/><circle cx="88" cy="76" r="47" fill="#26202A"/>
    <circle cx="88" cy="76" r="38" fill="none" stroke="#443B4A"/><circle cx="88" cy="76" r="29" fill="none" stroke="#443B4A"/><circle cx="88" cy="76" r="16" fill="#D9485F"/><circle cx="88" cy="76" r="2.5" fill="#FFF"/>
    <circle cx="153" cy="40" r="9" fill="#D8D2CC"/><path d="M153 40v40l-30 18" fill="none" stroke="#F4F0EA" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/><circle cx="156" cy="116" r="6" fill="#D8D2CC"/>`,
  ),
];
