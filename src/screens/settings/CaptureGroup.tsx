import {Choices} from '../../components/forms/Choices';
import {Field} from '../../components/forms/Field';
import {SliderField} from '../../components/forms/SliderField';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {MODE_LABELS} from '../../components/labels';
import {RANGES} from '../../rules/limits';
import {changeSettings} from '../../services/library/settings';
import {useRecords} from '../../store/recordsStore';
import {ControlRow} from './ControlRow';
import {Group} from './Group';

export function CaptureGroup() {
  const settings = useRecords(records => records.settings);
  return (
    <Group title="Capture">
      <ControlRow icon="motion">
        <SliderField
          label="Motion threshold"
          hint="Lower it if new cards go unnoticed. Raise it if the view never settles."
          range={RANGES.motionThreshold}
          value={settings.motionThreshold}
          format={threshold => threshold.toFixed(2)}
          onRelease
          onChange={motionThreshold => changeSettings({motionThreshold})}
        />
      </ControlRow>
      <ControlRow icon="timer-sand">
        <SliderField
          label="Stability time"
          hint="How long a card lies still before it is shot."
          range={RANGES.stableMs}
          value={settings.stableMs}
          format={ms => `${ms} ms`}
          onRelease
          onChange={stableMs => changeSettings({stableMs})}
        />
      </ControlRow>
      <SwitchRow
        icon="hand-back-right-off-outline"
        title="Hold back false shots"
        subtitle="Skips an empty booth, a hand and the same card. Turn it off for blank backs."
        value={settings.smartChecks}
        onChange={smartChecks => changeSettings({smartChecks})}
      />
      <SwitchRow
        icon="volume-high"
        title="Tones"
        subtitle="One beep for a front, two for a back, a low one for trouble."
        value={settings.tones}
        onChange={tones => changeSettings({tones})}
      />
      <ControlRow icon="cards-outline">
        <Field label="Default mode">
          <Choices
            label="Default mode"
            options={MODE_LABELS}
            value={settings.defaultMode}
            onChange={defaultMode => changeSettings({defaultMode})}
          />
        </Field>
      </ControlRow>
    </Group>
  );
}
