import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { legalPages } from '../../auth/components/LegalLinks';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { openLink } from '../../components/openLink';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { useConfig } from '../../store/cachedQueries';
import type { SheetState } from './SheetRow';

export function LegalSheet(sheetState: SheetState): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetState} title={t('profile.legal.title')}>
      <QueryContent query={useConfig()}>
        {config => (
          <RowCard isFlat>
            <ListRow
              icon="mail-outline"
              title={t('profile.legal.support')}
              subtitle={config.supportEmail}
              onPress={() => openLink(`mailto:${config.supportEmail}`)}
            />
            {legalPages.map(page => (
              <ListRow
                key={page}
                icon="document-text-outline"
                title={t(`profile.legal.${page}`)}
                onPress={() => openLink(config[page])}
              />
            ))}
          </RowCard>
        )}
      </QueryContent>
    </Sheet>
  );
}
