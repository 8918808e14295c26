import {StyleSheet, View} from 'react-native';
import {PINNED_TEXT_SCALE, SPACE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Row} from '../Row';

const STEPS = [
  {
    name: 'Calibrate',
    icon: 'numeric-1-circle',
    advice: 'Raise the phone and zoom in, to stay sharp.',
  },
  {
    name: 'Crop',
    icon: 'numeric-2-circle',
    advice: 'Use a plain mat that contrasts with the card’s border.',
  },
  {
    name: 'Capture',
    icon: 'numeric-3-circle',
    advice: 'Lay a card down, let go and wait for the tone.',
  },
] as const satisfies {name: string; icon: IconName; advice: string}[];

export function SetupSteps({
  current,
}: {
  current: (typeof STEPS)[number]['name'];
}) {
  const at = STEPS.findIndex(step => step.name === current);
  return (
    <View style={styles.steps}>
      <Row
        accessible
        role="img"
        aria-label={`Step ${at + 1} of ${STEPS.length}: ${current}`}
        style={styles.row}>
        {STEPS.map(({name, icon}, index) => {
          const color = index === at ? 'link' : 'detail';
          return (
            <View key={name} style={styles.step}>
              {index < at ? (
                <Icon name="check-circle" size={20} color="success" />
              ) : (
                <Icon name={icon} size={20} color={color} />
              )}
              <AppText
                variant="detail"
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                color={color}
                style={styles.name}>
                {name}
              </AppText>
            </View>
          );
        })}
      </Row>
      <AppText
        variant="detail"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.advice}>
        {STEPS[at].advice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {gap: SPACE.xs, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s},
  row: {justifyContent: 'center', columnGap: SPACE.xl, rowGap: 0},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  name: {fontWeight: '600'},
  advice: {textAlign: 'center'},
});
