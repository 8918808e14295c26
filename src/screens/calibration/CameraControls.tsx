import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Choices} from '../../components/forms/Choices';
import {Field} from '../../components/forms/Field';
import {SliderField} from '../../components/forms/SliderField';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {RANGES} from '../../rules/limits';
import type {CameraAbilities} from '../../types/camera';
import type {CameraSettings, WhiteBalance} from '../../types/records';

const WHITE_BALANCE_LABELS: Record<WhiteBalance, string> = {
  auto: 'Auto',
  daylight: 'Daylight',
  cloudy: 'Cloudy',
  fluorescent: 'Fluorescent',
  tungsten: 'Tungsten',
};

const LACKING = 'Not on this camera';

interface Props {
  abilities: CameraAbilities;
  settings: CameraSettings;
  onChange(change: Partial<CameraSettings>): void;
}

export function CameraControls({abilities, settings, onChange}: Props) {
  const maxZoom = Math.min(RANGES.zoom.max, abilities.maxZoom);
  const ifLockable = (hint: string) => (abilities.lock ? hint : undefined);
  return (
    <>
      {!abilities.lock && (
        <AppText variant="detail">
          This camera can’t lock its focus and exposure, so brightness may vary
          between cards.
        </AppText>
      )}
      {maxZoom > 1 ? (
        <SliderField
          label="Zoom"
          range={{...RANGES.zoom, max: maxZoom}}
          value={settings.zoom}
          format={zoom => `${zoom.toFixed(1)}×`}
          onChange={zoom => onChange({zoom})}
        />
      ) : (
        <Field label="Zoom" reading={LACKING} />
      )}
      {abilities.manualFocus ? (
        <>
          <SliderField
            label="Focus"
            range={RANGES.focus}
            value={settings.focus ?? 0.5}
            format={focus =>
              settings.focus === null
                ? 'Locks on the first card'
                : focus.toFixed(2)
            }
            onChange={focus => onChange({focus})}
          />
          {settings.focus !== null && (
            <Button
              kind="plain"
              label="Focus Automatically"
              onPress={() => onChange({focus: null})}
            />
          )}
        </>
      ) : (
        <Field
          label="Focus"
          reading={abilities.lock ? 'Tap the card to lock' : LACKING}
          hint={ifLockable(
            'There is no manual focus here. Capture locks it on the first card.',
          )}
        />
      )}
      {abilities.exposureBias ? (
        <SliderField
          label="Exposure bias"
          range={RANGES.exposureBias}
          value={settings.exposureBias}
          format={bias => `${bias > 0 ? '+' : ''}${bias.toFixed(1)}`}
          onChange={exposureBias => onChange({exposureBias})}
        />
      ) : (
        <Field label="Exposure bias" reading={LACKING} />
      )}
      {abilities.whiteBalance ? (
        <Field label="White balance">
          <Choices
            label="White balance"
            options={WHITE_BALANCE_LABELS}
            value={settings.whiteBalance}
            onChange={whiteBalance => onChange({whiteBalance})}
          />
        </Field>
      ) : (
        <Field
          label="White balance"
          reading={LACKING}
          hint={ifLockable('It locks together with the focus.')}
        />
      )}
      {abilities.torch ? (
        <SwitchRow
          icon="flashlight"
          title="Torch"
          flush
          value={settings.torch}
          onChange={torch => onChange({torch})}
        />
      ) : (
        <Field label="Torch" reading={LACKING} />
      )}
    </>
  );
}
