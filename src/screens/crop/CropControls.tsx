import {SwitchRow} from '../../components/forms/SwitchRow';
import {IconButton} from '../../components/IconButton';
import {NudgeButtons} from '../../components/pictures/NudgeButtons';
import type {Size} from '../../types/geometry';
import type {CropRegion} from '../../types/records';
import {lockedTo, moved, scaled} from './cropGeometry';

const MORE = 1.03;
const LESS = 1 / MORE;

const LOCKED_SIZINGS = [
  {label: 'Smaller', icon: 'arrow-collapse', across: LESS, down: LESS},
  {label: 'Larger', icon: 'arrow-expand', across: MORE, down: MORE},
] as const;

const FREE_SIZINGS = [
  {label: 'Narrower', icon: 'arrow-collapse-horizontal', across: LESS, down: 1},
  {label: 'Wider', icon: 'arrow-expand-horizontal', across: MORE, down: 1},
  {label: 'Shorter', icon: 'arrow-collapse-vertical', across: 1, down: LESS},
  {label: 'Taller', icon: 'arrow-expand-vertical', across: 1, down: MORE},
] as const;

interface Props {
  crop: CropRegion;
  ratio: number;
  photo: Size;
  onChange(crop: CropRegion): void;
}

export function CropControls({crop, ratio, photo, onChange}: Props) {
  const sizings = crop.ratioLocked ? LOCKED_SIZINGS : FREE_SIZINGS;
  return (
    <>
      <NudgeButtons step={0.01} onNudge={by => onChange(moved(crop, by))}>
        {sizings.map(({across, down, ...button}) => (
          <IconButton
            key={button.label}
            {...button}
            onPress={() => onChange(scaled(crop, across, down))}
          />
        ))}
      </NudgeButtons>
      <SwitchRow
        icon={crop.ratioLocked ? 'lock-outline' : 'lock-open-variant-outline'}
        title="Lock to card ratio"
        flush
        value={crop.ratioLocked}
        onChange={isLocked =>
          onChange(
            isLocked
              ? lockedTo(crop, ratio, photo)
              : {...crop, ratioLocked: false},
          )
        }
      />
    </>
  );
}
