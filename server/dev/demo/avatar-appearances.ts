import type {
  Appearance,
  AvatarBody,
  Frame,
} from '../../../avatar/appearance.ts';
import type { AvatarCatalog, Item } from '../../../avatar/catalog.ts';
import {
  createRandomBody,
  createRandomOutfit,
  pickRandom,
  type RandomSource,
} from '../../../avatar/random.ts';

// Repeated values weight the choice toward what is common in Japan.
const SKIN_COLORS = [
  'porcelain',
  'fair',
  'fair',
  'light',
  'light',
  'light',
  'medium',
  'medium',
  'olive',
  'tan',
];
const YOUNG_HAIR_COLORS = [
  'black',
  'black',
  'dark_brown',
  'dark_brown',
  'chestnut',
  'ash',
  'milk_tea',
  'blue_black',
];
const MATURE_HAIR_COLORS = ['black', 'dark_brown', 'charcoal', 'gray'];
const MATURE_HAIRSTYLES = ['receding', 'thinning', 'shaved'];
const MOTION_POSES = ['wave', 'smile', 'laugh'];
const MATURE_AGE = 45;
const FACES: Record<Frame, string[]> = {
  feminine: ['oval', 'oval', 'heart', 'heart', 'round', 'diamond', 'long'],
  masculine: [
    'angular',
    'angular',
    'oval',
    'long',
    'square',
    'diamond',
    'round',
  ],
};
const BROWS: Record<Frame, string[]> = {
  feminine: ['arched', 'soft', 'soft', 'straight', 'thin'],
  masculine: ['bold', 'bold', 'straight', 'soft', 'thick'],
};

function listDetails(
  frame: Frame,
  age: number,
  random: RandomSource,
): string[] {
  const details = [];
  if (age >= MATURE_AGE + 7) {
    details.push('mature_lines');
  } else if (age >= MATURE_AGE - 5) {
    details.push('smile_lines');
  }
  if (random() < 0.3) {
    details.push(
      pickRandom(['freckles', 'eye_mole', 'lip_mole', 'dimples'], random),
    );
  }
  if (frame === 'feminine' && random() < 0.5) {
    details.push(pickRandom(['rosy_cheeks', 'warm_eyeshadow'], random));
  }
  return details;
}

function createBody(
  catalog: AvatarCatalog,
  frame: Frame,
  age: number,
  random: RandomSource,
): AvatarBody {
  return {
    ...createRandomBody(catalog, frame, random),
    face: pickRandom(FACES[frame], random),
    brows: pickRandom(BROWS[frame], random),
    build: pickRandom(
      ['slim', 'slim', 'medium', age < MATURE_AGE ? 'slim' : 'full'] as const,
      random,
    ),
    details: listDetails(frame, age, random),
    skin_color: pickRandom(SKIN_COLORS, random),
    hair_color: pickRandom(
      age < MATURE_AGE ? YOUNG_HAIR_COLORS : MATURE_HAIR_COLORS,
      random,
    ),
    eye_color: pickRandom(['brown', 'dark'], random),
    lip_color:
      frame === 'feminine'
        ? pickRandom(['rose', 'coral', 'pink'], random)
        : 'natural',
  };
}

/** A random appearance that is plausible for the frame and age, dressed in `items`. */
export function createDemoAppearance(
  catalog: AvatarCatalog,
  items: readonly Item[],
  { frame, age }: { frame: Frame; age: number },
  random: RandomSource,
): Appearance {
  const isMatureMan = frame === 'masculine' && age >= MATURE_AGE;
  const suitableItems = items.filter(
    item =>
      item.slot !== 'hair' ||
      (MATURE_HAIRSTYLES.includes(item.design)
        ? isMatureMan
        : frame === 'masculine' || item.gender_fit === frame),
  );
  return {
    body: createBody(catalog, frame, age, random),
    equipped: createRandomOutfit(suitableItems, frame, random),
    card_pose: pickRandom(
      [...catalog.stances.map(({ code }) => code), ...MOTION_POSES],
      random,
    ),
  };
}
