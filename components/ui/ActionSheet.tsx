import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { LabeledAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

export interface SheetAction extends LabeledAction {
  icon?: IconName;
  /** Explains the action, or why it is disabled. */
  caption?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Set it on every action of a single choice, such as a sort order. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  actions: readonly SheetAction[];
}

/** Closes, then runs the chosen action, which may open another sheet, a dialog or a system picker. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            caption={action.caption}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            isDisabled={action.isDisabled}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            hasChevron={false}
            trailing={action.isSelected && <Icon name="checkmark" size={22} tone="primary" />}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
