import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { StateIllustrationKey } from '../../../theme';

interface CodePromptProps {
  illustrationKey: StateIllustrationKey;
  title: string;
  message: string;
}

/** Compact, so that it stays visible above the keyboard. */
export function CodePrompt({
  illustrationKey,
  title,
  message,
}: CodePromptProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Card padding="md">
      <Row gap="md">
        {!isTextLarge && <Thumbnail owner={{ illustrationKey }} size={64} />}
        <Column fill gap="xxs">
          <Text variant="label">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
