import { api, type Branch, type BranchList, type QueryState } from '../api';
import { showErrorToast } from '../components/Toast';
import { useStackNavigation } from '../components/useStackNavigation';
import { useFavorites } from '../store/cachedQueries';
import type { AppThunk } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/slices/sessionSlice';

export interface FavoriteBranches {
  /** Undefined for a guest. */
  query: QueryState<BranchList> | undefined;
  branches: Branch[];
  isFavorite: (branch: Branch) => boolean;
  /** Opens Sign-in for a guest. */
  toggleFavorite: (branch: Branch) => void;
}

/** Updates the cached list optimistically, and reverts it when the request fails. */
function saveFavorite(
  branch: Branch,
  isFavorite: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const patch = dispatch(
      api.util.updateQueryData('listFavorites', undefined, favorites => {
        const otherBranches = favorites.data.filter(
          ({ id }) => id !== branch.id,
        );
        favorites.data = isFavorite
          ? [...otherBranches, branch]
          : otherBranches;
      }),
    );
    const endpoint = isFavorite
      ? api.endpoints.addFavorite
      : api.endpoints.removeFavorite;
    const { error } = await dispatch(endpoint.initiate({ id: branch.id }));
    if (error) {
      patch.undo();
      showErrorToast(error);
    }
  };
}

export function useFavoriteBranches(): FavoriteBranches {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useFavorites();
  const branches = query.data?.data ?? [];

  function isFavorite(branch: Branch): boolean {
    return branches.some(({ id }) => id === branch.id);
  }

  function toggleFavorite(branch: Branch): void {
    if (isSignedIn) {
      void dispatch(saveFavorite(branch, !isFavorite(branch)));
    } else {
      navigation.navigate('SignIn');
    }
  }

  return {
    query: isSignedIn ? query : undefined,
    branches,
    isFavorite,
    toggleFavorite,
  };
}
