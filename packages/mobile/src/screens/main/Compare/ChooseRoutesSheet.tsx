// Changes which two to four routes of a group are compared.
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Button, Icon, ListRow, Sheet } from '../../../components';
import { RouteColorDot } from '../../../components/routes/RouteColorDot';
import { formatMinutes } from '../../../helpers/format';
import type { Schemas } from '../../../services/schemas';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './comparedRoutes';

interface ChooseRoutesSheetProps {
  members: readonly Schemas['Route'][];
  chosenIds: readonly string[];
  onChange: (routeIds: string[]) => void;
  isOpen: boolean;
  onClose: () => void;
}

export function ChooseRoutesSheet({
  members,
  chosenIds,
  onChange,
  isOpen,
  onClose,
}: ChooseRoutesSheetProps) {
  return (
    <Sheet
      title="Choose routes"
      subtitle={`Compare ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} at a time.`}
      isOpen={isOpen}
      onClose={onClose}
    >
      <View>
        {members.map(route => {
          const isChecked = chosenIds.includes(route.id);
          return (
            <ListRow
              key={route.id}
              leading={<RouteColorDot color={route.color} />}
              title={route.name}
              value={formatMinutes(route.estimateMin)}
              trailing={
                <Icon
                  icon={isChecked ? CircleCheck : Circle}
                  size={24}
                  color={isChecked ? 'action' : 'textSecondary'}
                />
              }
              isChecked={isChecked}
              isDisabled={
                chosenIds.length ===
                (isChecked ? MIN_COMPARED_COUNT : MAX_COMPARED_COUNT)
              }
              onPress={() =>
                onChange(
                  isChecked
                    ? chosenIds.filter(id => id !== route.id)
                    : [...chosenIds, route.id]
                )
              }
            />
          );
        })}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
