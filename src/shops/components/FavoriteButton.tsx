import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Branch } from '../../api';
import {
  IconButton,
  type IconButtonVariant,
} from '../../components/IconButton';
import type { FavoriteBranches } from '../useFavoriteBranches';

interface FavoriteButtonProps {
  branch: Branch;
  favorites: FavoriteBranches;
  variant: IconButtonVariant;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({
  branch,
  favorites,
  variant,
  style,
}: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const isFavorite = favorites.isFavorite(branch);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t(isFavorite ? 'shops.removeFavorite' : 'shops.addFavorite', {
        name: branch.name,
      })}
      variant={isFavorite ? 'tint' : variant}
      onPress={() => favorites.toggleFavorite(branch)}
      style={style}
    />
  );
}
