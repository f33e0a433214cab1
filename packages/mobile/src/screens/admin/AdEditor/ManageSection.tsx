// Pause, duplicate and delete, at the end of the editor.
import { Card, ListRow, SectionLabel } from '../../../components';
import type { Ad } from '../../../services/adAdmin';
import { useAdActions } from '../AdList/useAdActions';

interface ManageSectionProps {
  ad: Ad;
  onDeleted: () => void;
}

export function ManageSection({ ad, onDeleted }: ManageSectionProps) {
  const listActions = useAdActions(onDeleted);
  return (
    <>
      <SectionLabel>Manage</SectionLabel>
      <Card isList>
        {listActions(ad).map(({ label, ...rowProps }) => (
          <ListRow key={label} title={label} trailing={null} {...rowProps} />
        ))}
      </Card>
    </>
  );
}
