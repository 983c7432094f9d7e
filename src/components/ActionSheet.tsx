import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { Disclosure } from './useDisclosure';

export interface SheetAction {
  icon: IconName;
  title: string;
  subtitle?: ReactNode;
  onPress: () => void;
}

interface ActionSheetProps {
  sheet: Disclosure;
  title: string;
  actions: SheetAction[];
}

/** A menu of actions that closes when one is chosen. */
export function ActionSheet({
  sheet,
  title,
  actions,
}: ActionSheetProps): ReactNode {
  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
      <View style={styles.rows}>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              sheet.close();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
