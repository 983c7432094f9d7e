import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { enumValues, type Language } from '../../api';
import { Column, Row } from '../../components/Layout';
import { OptionTile, SelectionIcon } from '../../components/OptionTile';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import type { SheetState } from './SheetRow';

const languageOptions = [null, ...enumValues.Language];

export function LanguageSheet({ isOpen, onClose }: SheetState): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector(selectSettings).language;

  function selectLanguage(language: Language | null): void {
    dispatch(settingsChanged({ language }));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.language.title')}
    >
      <Column role="radiogroup" gap="sm">
        {languageOptions.map(language => (
          <OptionTile
            key={language}
            isSelected={language === selectedLanguage}
            onPress={() => selectLanguage(language)}
          >
            <Row padding="xs">
              <Text fill variant="label">
                {t(`profile.language.${language ?? 'device'}`)}
              </Text>
              <SelectionIcon isSelected={language === selectedLanguage} />
            </Row>
          </OptionTile>
        ))}
      </Column>
    </Sheet>
  );
}
