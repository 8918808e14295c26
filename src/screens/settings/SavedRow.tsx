import {useState} from 'react';
import {confirmLoss} from '../../components/dialogs/ask';
import {MenuButton} from '../../components/dialogs/MenuButton';
import {NameDialog} from '../../components/dialogs/NameDialog';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {
  canDeleteFrom,
  deleteSaved,
  editSaved,
  makeDefault,
  type SavedList,
} from '../../services/library/savedLists';
import {useRecords} from '../../store/recordsStore';

interface Props {
  list: SavedList;
  item: {id: string; name: string};
  icon: IconName;
  details: (string | false)[];
  onEdit(): void;
}

/** A preset or a calibration, with what can be done to it. */
export function SavedRow({
  list,
  item: {id, name},
  icon,
  details,
  onEdit,
}: Props) {
  const items = useRecords(records => records[list]);
  const [isRenaming, setRenaming] = useState(false);
  const isDefault = items[0]?.id === id;

  const handleDelete = async () => {
    if (
      await confirmLoss(
        `Delete “${name}”?`,
        'Sessions that used it stay as they are.',
      )
    ) {
      await deleteSaved(list, id);
    }
  };

  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={[isDefault && 'Default', ...details]
        .filter(Boolean)
        .join(' · ')}>
      <MenuButton
        label={`Options for ${name}`}
        items={[
          {icon: 'pencil-outline', title: 'Edit', onPress: onEdit},
          {
            icon: 'rename-outline',
            title: 'Rename',
            onPress: () => setRenaming(true),
          },
          !isDefault && {
            icon: 'star-outline',
            title: 'Make Default',
            onPress: () => makeDefault(list, id),
          },
          canDeleteFrom(list, items) && {
            icon: 'delete-outline',
            title: 'Delete',
            onPress: handleDelete,
          },
        ]}
      />
      {isRenaming && (
        <NameDialog
          title="Rename"
          name={name}
          taken={items
            .filter(other => other.id !== id)
            .map(other => other.name)}
          onSave={renamed => editSaved(list, id, {name: renamed})}
          onClose={() => setRenaming(false)}
        />
      )}
    </ListRow>
  );
}
