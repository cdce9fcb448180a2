import type {VehicleType} from '@dashcam/core/vehicleType';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../../i18n/useFormatters';
import {Icon} from '../../../ui/Icon';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';
import {useWindowConstraints} from '../../../ui/useWindowConstraints';
import {VEHICLE_ICONS} from '../../../ui/vehicleIcons';

interface VehicleTileProps {
  vehicleType: VehicleType;
  isSelected: boolean;
  onSelect: () => void;
}

export function VehicleTile({vehicleType, isSelected, onSelect}: VehicleTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isNarrow} = useWindowConstraints();
  const speedUnit = useFormatters().getUnits().speed.symbol;
  const isMotorVehicle =
    vehicleType === 'car' || vehicleType === 'motorcycle' || vehicleType === 'truck';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.tile, isNarrow && styles.fullWidthTile, isSelected && styles.selectedTile]}
    >
      <Icon
        icon={VEHICLE_ICONS[vehicleType]}
        color={isSelected ? 'accentText' : 'textSecondary'}
        size={32}
      />
      <Stack style={styles.text}>
        <Text variant="bodyStrong">{t(`common.vehicles.${vehicleType}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {isMotorVehicle ? speedUnit : t(`onboarding.vehicle.${vehicleType}`)}
        </Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.lg,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  fullWidthTile: {flexBasis: '100%', flexDirection: 'row', alignItems: 'center'},
  text: {flexShrink: 1},
  selectedTile: {borderColor: colors.accentText, backgroundColor: colors.accentTint},
}));
