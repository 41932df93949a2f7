import type { Layer } from '../../../avatar/layers';
import { mergeLayers } from './mergeLayers';

function createLayer(partKey: string, group: string, colors = {}): Layer {
  return {
    name: `${partKey} ${group}`,
    partKey,
    group,
    colors,
    joints: [],
    shapes: [],
    hipShift: 0,
  };
}

function listStates(previousLayers: Layer[], layers: Layer[]) {
  return mergeLayers(previousLayers, layers).map(
    ({ name, fadeState }) => `${name} ${fadeState}`,
  );
}

const body = createLayer('body/standard', 'torso');

test('each replaced layer exits directly behind its replacement', () => {
  const listTopLayers = (partKey: string) => [
    createLayer(partKey, 'hem'),
    createLayer(partKey, 'torso'),
  ];

  expect(
    listStates(
      [body, ...listTopLayers('top/knit')],
      [body, ...listTopLayers('top/blazer')],
    ),
  ).toEqual([
    'body/standard torso visible',
    'top/knit hem exiting',
    'top/blazer hem entering',
    'top/knit torso exiting',
    'top/blazer torso entering',
  ]);
});

test('a removed layer exits at its previous depth', () => {
  const face = createLayer('face/oval', 'face');

  expect(
    listStates(
      [body, createLayer('accessory/pendant', 'neck'), face],
      [body, face],
    ),
  ).toEqual([
    'body/standard torso visible',
    'accessory/pendant neck exiting',
    'face/oval face visible',
  ]);
});

test('a recolored layer crossfades', () => {
  const createKnit = (top: string) => createLayer('top/knit', 'torso', { top });

  expect(listStates([createKnit('#FFFFFF')], [createKnit('#000000')])).toEqual([
    'top/knit torso exiting',
    'top/knit torso entering',
  ]);
});
