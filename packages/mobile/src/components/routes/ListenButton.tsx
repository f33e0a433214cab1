// Opens a route's spoken traffic report, from a footer.
import Radio from 'lucide-react-native/icons/radio';

import { useStackNavigation } from '../../navigation/stack';
import { Button } from '../Button';

interface ListenButtonProps {
  routeId: string;
}

export function ListenButton({ routeId }: ListenButtonProps) {
  const navigation = useStackNavigation();
  return (
    <Button
      label="Listen to the traffic report"
      icon={Radio}
      isIconOnly
      variant="secondary"
      onPress={() => navigation.navigate('AudioReport', { routeId })}
    />
  );
}
