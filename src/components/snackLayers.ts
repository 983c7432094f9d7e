import type { ImageRequireSource } from 'react-native';
import {
  fillingIllustrations,
  rollBottomIllustrations,
  rollTopIllustrations,
  type IllustrationSet,
} from '../theme';

export interface LayerSource {
  illustrationKey?: string;
}

export interface SnackLayer {
  key: string;
  source: ImageRequireSource;
}

function findLayers(
  part: string,
  illustrations: IllustrationSet,
  components: LayerSource[],
): SnackLayer[] {
  const illustrationKeys = new Set(
    components.map(component => component.illustrationKey ?? ''),
  );
  return [...illustrationKeys].flatMap(illustrationKey => {
    const source = illustrations[illustrationKey];
    return source ? [{ key: `${part}:${illustrationKey}`, source }] : [];
  });
}

/** Returns a snack's layers from bottom to top. A component without artwork is left out. */
export function getSnackLayers(components: LayerSource[]): SnackLayer[] {
  return [
    ...findLayers('bottom', rollBottomIllustrations, components).slice(0, 1),
    ...findLayers('filling', fillingIllustrations, components),
    ...findLayers('top', rollTopIllustrations, components).slice(0, 1),
  ];
}
