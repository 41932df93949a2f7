import type { Layer } from '../../../avatar/layers';
import type { FadeState } from './FadeView';

export type FadingLayer = Layer & { key: string; fadeState: FadeState };

function getLayerKey({ name, colors, clip }: Layer): string {
  return JSON.stringify([name, colors, clip]);
}

/** Equal for the layers of two parts that replace each other, such as two tops' left sleeves. */
function getRuleKey({ partKey, group, joints }: Layer): string {
  return [partKey.split('/')[0], group, ...joints].join();
}

/**
 * Lists the layers of both figures from back to front. An exiting layer goes directly behind
 * its replacement, which keeps the joint tree and so the other layers mounted.
 */
export function mergeLayers(
  previousLayers: Layer[],
  layers: Layer[],
): FadingLayer[] {
  const previousKeys = previousLayers.map(getLayerKey);
  const mergedLayers = layers.map((layer): FadingLayer => {
    const key = getLayerKey(layer);
    return {
      ...layer,
      key,
      fadeState: previousKeys.includes(key) ? 'visible' : 'entering',
    };
  });
  let index = -1;
  for (const layer of previousLayers) {
    const key = getLayerKey(layer);
    const keptIndex = mergedLayers.findIndex(merged => merged.key === key);
    if (keptIndex >= 0) {
      index = keptIndex;
      continue;
    }
    const replacementIndex = mergedLayers.findIndex(
      merged =>
        merged.fadeState === 'entering' &&
        getRuleKey(merged) === getRuleKey(layer),
    );
    index = replacementIndex >= 0 ? replacementIndex : index + 1;
    mergedLayers.splice(index, 0, { ...layer, key, fadeState: 'exiting' });
  }
  return mergedLayers;
}
