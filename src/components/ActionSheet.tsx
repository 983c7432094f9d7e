import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cardStyles } from './Card';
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
  sheet: Pick<Disclosure, 'isOpen' | 'close'>;
  title: string;
  actions: SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu of actions that closes when one is chosen. */
export function ActionSheet({
  sheet,
  title,
  actions,
  children,
}: ActionSheetProps): ReactNode {
  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
      {children}
      <View style={cardStyles.flat}>
        {actions.map((action, index) => (
          <ListRow
            key={index}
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
