import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';
import type { Appearance } from '../../avatar/appearance.ts';
import { CROPS } from '../../avatar/geometry.ts';
import { getJointTransforms } from '../../avatar/joints.ts';
import type { MotionCode } from '../../avatar/motion-codes.ts';
import { resolvePose } from '../../avatar/pose.ts';
import {
  createPoseTransition,
  interpolateJointTransforms,
  POSE_TRANSITION_DURATION_MS,
} from '../../avatar/pose-transition.ts';
import { serializeSvg } from '../../avatar/svg.ts';
import { AVATAR_ART_DIRECTORY } from '../src/avatar-art/avatar-art.service.ts';
import { composeAppearance } from '../src/avatar-art/compose-svg.ts';
import { loadAvatarArt } from '../src/avatar-art/load-avatar-art.ts';
import { findFeaturedAppearance } from './demo/featured-appearances.ts';

const OUTPUT_PATH = resolve('../docs/images/motions.webp');
const FRAME_DURATION_MS = 70;
const FRAMES_PER_MOTION = 18;
const FIGURE_WIDTH = 320;
const WIDTH = 2 * FIGURE_WIDTH;
const HEIGHT = Math.round(
  (FIGURE_WIDTH * CROPS.scene.height) / CROPS.scene.width,
);

/** Left to right. Both members have the same number of motions. */
const MOTIONS_BY_MEMBER: Record<string, MotionCode[]> = {
  ren: ['wave', 'laugh', 'love', 'thumbs_up', 'bow'],
  hana: ['smile', 'surprised', 'shy', 'cheer', 'wave'],
};

const BACKDROP = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 358 160" preserveAspectRatio="none">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#E1EAF7"/><stop offset="1" stop-color="#FBE1E6"/></linearGradient>
  <rect width="358" height="160" fill="url(#sky)"/>
  <circle cx="179" cy="128" r="42" fill="#FFF6DF"/>
  <path d="M0 116C50 82 110 110 160 124S260 78 358 102V160H0Z" fill="#E7D2E6"/>
  <path d="M0 144C70 122 130 146 190 148S300 130 358 136V160H0Z" fill="#CFE4D7"/>
</svg>`;

const art = loadAvatarArt(AVATAR_ART_DIRECTORY);

/** One SVG per frame. A cubic ease-out stands for the app's spring. */
function listMotionFrames(
  appearance: Appearance,
  previousCode: string,
  code: string,
): string[] {
  const { layers, pose } = composeAppearance(art, appearance, code);
  const { period_ms = Infinity, cycle_count = 0 } = pose.oscillation ?? {};
  const previousPose = resolvePose(
    art.catalog,
    previousCode,
    appearance.body.frame,
  );
  const transition = createPoseTransition(
    getJointTransforms(previousPose),
    getJointTransforms(pose),
    pose.oscillation,
  );
  return Array.from({ length: FRAMES_PER_MOTION }, (_, index) => {
    const elapsedMs = (index + 1) * FRAME_DURATION_MS;
    const progress =
      1 - Math.max(0, 1 - elapsedMs / POSE_TRANSITION_DURATION_MS) ** 3;
    const phase = Math.min(cycle_count, elapsedMs / period_ms);
    return serializeSvg(
      layers,
      interpolateJointTransforms(transition, progress, phase),
      { crop: CROPS.scene, width: FIGURE_WIDTH },
    );
  });
}

/** The first motion starts from the last, so that the recording loops. */
function listMemberFrames([name, codes]: [string, MotionCode[]]): string[] {
  const appearance = findFeaturedAppearance(art.catalog, name);
  if (!appearance) {
    throw new Error(`The demo member "${name}" has no featured appearance.`);
  }
  return codes.flatMap((code, index) =>
    listMotionFrames(appearance, codes.at(index - 1) ?? code, code),
  );
}

function renderFrame(figureSvgs: string[]): Promise<Buffer> {
  return sharp(Buffer.from(BACKDROP))
    .composite(
      figureSvgs.map((svg, index) => ({
        input: Buffer.from(svg),
        left: index * FIGURE_WIDTH,
        top: 0,
      })),
    )
    .png()
    .toBuffer();
}

const [leftFrames = [], rightFrames = []] =
  Object.entries(MOTIONS_BY_MEMBER).map(listMemberFrames);
const frames = await Promise.all(
  leftFrames.map((svg, index) => renderFrame([svg, rightFrames[index] ?? svg])),
);
await mkdir(dirname(OUTPUT_PATH), { recursive: true });
await sharp(frames, { join: { animated: true } })
  .webp({ quality: 80, loop: 0, delay: frames.map(() => FRAME_DURATION_MS) })
  .toFile(OUTPUT_PATH);
console.log(OUTPUT_PATH);
