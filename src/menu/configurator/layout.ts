import type { Component } from '../../api';

const layerAspectRatio = 2;
const maxLayerWidth = 216;
const maxRiseFraction = 0.17;

const maxColumnCount = 3;
const minTileWidth = 84;
/** The average width of a character of a tile's label, with a share of its padding. */
const characterWidth = 8.6;

interface StackLayout {
  layerWidth: number;
  layerHeight: number;
  /** The distance of the lowest layer from the bottom edge. */
  baseOffset: number;
  /** The distance between two layers. */
  rise: number;
}

/** Centres the stack in `height`, and moves the layers closer together when they would not fit. */
export function calculateStackLayout(
  layerCount: number,
  height: number,
): StackLayout {
  const layerWidth = Math.min(maxLayerWidth, height);
  const layerHeight = layerWidth / layerAspectRatio;
  const freeHeight = height - layerHeight;
  const gapCount = Math.max(layerCount - 1, 0);
  const rise = Math.min(layerWidth * maxRiseFraction, freeHeight / gapCount);
  return {
    layerWidth,
    layerHeight,
    baseOffset: (freeHeight - rise * gapCount) / 2,
    rise,
  };
}

/** Returns as many columns as fit without breaking a word, such as "Körnerbrötchen". */
export function calculateColumnCount(
  components: Pick<Component, 'name'>[],
  gridWidth: number,
  gap: number,
): number {
  const wordLengths = components
    .flatMap(({ name }) => name.split(/[\s-]/))
    .map(word => word.length);
  const tileWidth = Math.max(
    minTileWidth,
    Math.max(0, ...wordLengths) * characterWidth,
  );
  const columnCount = Math.floor((gridWidth + gap) / (tileWidth + gap));
  return Math.min(Math.max(columnCount, 1), maxColumnCount);
}
