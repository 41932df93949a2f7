import type { Appearance } from '../../../avatar/appearance.ts';
import { createFigure } from '../../../avatar/figure.ts';
import { getJointTransforms } from '../../../avatar/joints.ts';
import { composeLayers, type Layer } from '../../../avatar/layers.ts';
import { resolvePose, type Pose } from '../../../avatar/pose.ts';
import { generateSvgChunks, type SvgOptions } from '../../../avatar/svg.ts';
import type { AvatarArt } from './load-avatar-art.ts';

export function composeAppearance(
  { catalog, parts }: AvatarArt,
  appearance: Appearance,
  poseCode: string,
): { layers: Layer[]; pose: Pose } {
  const { frame } = appearance.body;
  const pose = resolvePose(catalog, poseCode, frame);
  return {
    layers: composeLayers(
      createFigure(catalog, parts[frame], appearance),
      pose,
    ),
    pose,
  };
}

export function composeSvgChunks(
  art: AvatarArt,
  appearance: Appearance,
  poseCode: string,
  options: SvgOptions,
): Iterable<string> {
  const { layers, pose } = composeAppearance(art, appearance, poseCode);
  return generateSvgChunks(layers, getJointTransforms(pose), options);
}
