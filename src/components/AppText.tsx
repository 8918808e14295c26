import {Text, type TextProps} from 'react-native';
import type {Colors} from '../theme/colors';
import {TYPE} from '../theme/metrics';
import {useColors} from '../theme/useColors';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
}

export function AppText({variant = 'body', color, style, ...rest}: Props) {
  const colors = useColors();
  const shade = colors[color ?? (variant === 'detail' ? 'detail' : 'text')];
  return <Text style={[TYPE[variant], {color: shade}, style]} {...rest} />;
}
