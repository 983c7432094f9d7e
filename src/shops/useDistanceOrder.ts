import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';
import type { Coordinates } from '../services/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings, settingsChanged } from '../store/slices/settingsSlice';

export interface DistanceOrder {
  isEnabled: boolean;
  /** Null while the order is disabled or the first position is pending. */
  position: Coordinates | null;
  toggleEnabled: () => void;
}

/** Reads the phone's position only while the person has chosen distance order. */
export function useDistanceOrder(): DistanceOrder {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const isEnabled = useAppSelector(selectSettings).isDistanceOrderEnabled;
  const [position, setPosition] = useState<Coordinates | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      let isActive = true;
      void location.getPosition().then(currentPosition => {
        if (!isActive) {
          return;
        }
        setPosition(currentPosition);
        if (!currentPosition) {
          dispatch(settingsChanged({ isDistanceOrderEnabled: false }));
          showToast(t('shops.noLocation'), 'info');
        }
      });
      return () => {
        isActive = false;
      };
    }, [dispatch, isEnabled, location, t]),
  );

  return {
    isEnabled,
    position: isEnabled ? position : null,
    toggleEnabled: () =>
      dispatch(settingsChanged({ isDistanceOrderEnabled: !isEnabled })),
  };
}
