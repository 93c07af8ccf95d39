import { Box } from '../../../components/Box';
import type { ColorName } from '../../../theme/theme';
import type { ShipmentStage } from '../shipment';
import { PROGRESS_STEP_COUNT, stageAppearances } from './stageAppearances';

interface StageProgressProps {
  stage: ShipmentStage;
  color: ColorName;
  trackColor: ColorName;
}

/** Screen readers skip it, since the stage is written beside it. */
export function StageProgress({ stage, color, trackColor }: StageProgressProps) {
  return (
    <Box aria-hidden flexDirection="row" gap="xs">
      {Array.from({ length: PROGRESS_STEP_COUNT }, (_, index) => (
        <Box
          key={index}
          flex={1}
          height={6}
          borderRadius="pill"
          backgroundColor={index < stageAppearances[stage].reachedStepCount ? color : trackColor}
        />
      ))}
    </Box>
  );
}
