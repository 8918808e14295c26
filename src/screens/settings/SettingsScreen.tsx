import {ScrollView, StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {dayOf} from '../../components/labels';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useRecords} from '../../store/recordsStore';
import {SPACE} from '../../theme/metrics';
import type {ScreenProps} from '../../types/routes';
import {CaptureGroup} from './CaptureGroup';
import {Group} from './Group';
import {SavedRow} from './SavedRow';
import {StorageGroup} from './StorageGroup';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {presets, calibrations} = useRecords();
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={styles.groups}>
        <CaptureGroup />
        <Group title="Style presets">
          {presets.map(({style, ...preset}) => (
            <SavedRow
              key={preset.id}
              list="presets"
              item={preset}
              icon="palette-outline"
              details={[
                style.bgColor,
                `${style.outputSize} px`,
                style.watermarkType !== 'none' && 'Watermark',
              ]}
              onEdit={() => navigation.navigate('Style', {presetId: preset.id})}
            />
          ))}
          <ListRow
            icon="plus"
            title="New Preset"
            onPress={() => navigation.navigate('Style', {})}>
            <Icon name="chevron-right" />
          </ListRow>
        </Group>
        <Group title="Calibrations">
          {calibrations.map(calibration => (
            <SavedRow
              key={calibration.id}
              list="calibrations"
              item={calibration}
              icon="tune"
              details={[
                `${calibration.zoom.toFixed(1)}×`,
                calibration.torch && 'Torch',
                dayOf(calibration.createdAt),
              ]}
              onEdit={() =>
                navigation.navigate('Calibration', {
                  calibrationId: calibration.id,
                })
              }
            />
          ))}
          <ListRow
            icon="plus"
            title="New Calibration"
            onPress={() => navigation.navigate('Calibration', {})}>
            <Icon name="chevron-right" />
          </ListRow>
        </Group>
        <StorageGroup />
        <Group title="About">
          <ListRow
            icon="shield-check-outline"
            title="Privacy"
            subtitle="Cardstill has no account and collects nothing. Photos leave this device only when you share or save them, and are in no backup."
          />
        </Group>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: {paddingBottom: SPACE.xl},
});
