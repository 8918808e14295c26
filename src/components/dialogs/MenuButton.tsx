import {useState} from 'react';
import {View} from 'react-native';
import type {IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {Dialog} from './Dialog';

export interface MenuItem {
  icon: IconName;
  title: string;
  onPress(): unknown;
}

interface Props {
  label?: string;
  items: (MenuItem | false)[];
}

export function MenuButton({label = 'More options', items}: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          dismissLabel="Close"
          onDismiss={() => setOpen(false)}>
          <View>
            {items
              .filter(item => !!item)
              .map(item => (
                <ListRow
                  key={item.title}
                  {...item}
                  flush
                  onPress={() => {
                    setOpen(false);
                    return item.onPress();
                  }}
                />
              ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
