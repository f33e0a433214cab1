// Creates an ad, or loads and edits one.
import { useQuery } from '@tanstack/react-query';

import { QueryState, Screen } from '../../../components';
import { useApi } from '../../../context/AuthContext';
import type { ScreenProps } from '../../../navigation/types';
import { getAdQuery } from '../../../services/adAdmin';
import { AdEditor } from './AdEditor';

export function AdEditorScreen({ route }: ScreenProps<'AdEditor'>) {
  const adId = route.params?.adId;
  return adId ? <StoredAdEditor key={adId} adId={adId} /> : <AdEditor />;
}

interface StoredAdEditorProps {
  adId: string;
}

function StoredAdEditor({ adId }: StoredAdEditorProps) {
  const query = useQuery(getAdQuery(useApi(), adId));
  if (query.data) return <AdEditor ad={query.data} />;
  return (
    <Screen title="Edit ad">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
