import {StyleSheet} from 'react-native';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../theme/metrics';
import {themed} from '../../theme/useColors';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

interface ChoicesProps<Value extends string> {
  label: string;
  /** Each value's label, in the order to show them. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map(option => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={options[option]}
            aria-checked={isChosen}
            style={[styles.choice, isChosen && styles.chosen]}
            onPress={() => onChange(option)}>
            <AppText
              variant="detail"
              color={isChosen ? 'onFill' : 'text'}
              style={styles.label}>
              {options[option]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    choice: {
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.s,
      borderWidth: 1,
      borderColor: colors.rule,
      borderRadius: RADIUS.control,
      backgroundColor: colors.page,
    },
    chosen: {borderColor: colors.fill, backgroundColor: colors.fill},
    label: {fontWeight: '600', textAlign: 'center'},
  }),
);
