import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  trailing,
  style,
}: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md" style={style}>
      <Text fill variant="heading" role="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
