import {Icon, type IconName} from '../Icon';
import {ListRow} from '../ListRow';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  flush?: boolean;
}

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchRow({value, onChange, ...row}: Props) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...row}>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={40}
        color={value ? 'success' : 'outline'}
      />
    </ListRow>
  );
}
