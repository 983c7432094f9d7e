import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Screen, ScreenStatusBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../components/useBottomInset';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { appMark, radii, spacing } from '../../theme';
import { LegalLinks } from '../components/LegalLinks';
import { ProviderButtons } from '../components/ProviderButtons';
import { SignInHero } from '../components/SignInHero';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isFirstLaunch = useRoute().name === 'Welcome';
  const paddingBottom = useBottomInset();

  // On first launch the app's navigator moves on by itself.
  function returnToOpener(): void {
    if (!isFirstLaunch && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function skipSignIn(): void {
    dispatch(settingsChanged({ hasSkippedSignIn: true }));
    returnToOpener();
  }

  return (
    <Screen background="surface">
      <ScreenStatusBar barStyle="dark-content" />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <SignInHero />
        <Column gap="md" padding="xl">
          <Row gap="md" justify="center">
            <Artwork source={appMark} style={styles.mark} />
            <Text variant="display" role="heading">
              Frischweg
            </Text>
          </Row>
          <Text variant="bodyLarge" color="textSecondary" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        <Column gap="xs" style={styles.actions}>
          <ProviderButtons onSignedIn={returnToOpener} />
          <Button
            label={t(isFirstLaunch ? 'auth.browse' : 'auth.notNow')}
            variant="link"
            onPress={skipSignIn}
          />
        </Column>
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  mark: { width: 40, height: 40, borderRadius: radii.input },
  actions: { paddingHorizontal: spacing.xl },
});
