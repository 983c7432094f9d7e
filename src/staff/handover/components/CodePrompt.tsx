import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import type { StateIllustrationKey } from '../../../theme';

interface CodePromptProps {
  illustrationKey: StateIllustrationKey;
  title: string;
  message: string;
}

/** Low enough to stay visible above the keyboard. */
export function CodePrompt({
  illustrationKey,
  title,
  message,
}: CodePromptProps): ReactNode {
  return (
    <Card padding="md">
      <Row gap="md">
        <Thumbnail owner={{ illustrationKey }} size={64} />
        <Column fill gap="xxs">
          <Text variant="label">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
