// A sheet that lists the actions on one item.
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Pick<
  ListRowProps,
  'icon' | 'subtitle' | 'isDestructive' | 'isDisabled'
> {
  label: string;
  onPress: () => void;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
