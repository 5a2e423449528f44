import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Stat } from '@/app/components/Stat';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';
import type { ColorName } from '@/app/theme/colors';

import { selectFall, selectValidationIssues } from './simulationSlice';

const NO_VALUE = '–';

function formatSuperscript(integer: number): string {
  return String(integer).replace(/./g, (character) =>
    character === '-' ? '⁻' : '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(character)],
  );
}

function useModelStatus(): { text: string; icon: IconName; color: ColorName } {
  const { t } = useTranslation(['simulation', 'common']);
  const fall = useAppSelector(selectFall);
  const isValid = useAppSelector(selectValidationIssues).length === 0;

  if (!fall) {
    return {
      text: t(isValid ? 'status.unknownLiquid' : 'status.invalid'),
      icon: 'close-circle',
      color: 'danger',
    };
  }
  if (fall.isStokesFarOff) return { text: t('status.farOff'), icon: 'alert-circle', color: 'danger' };
  if (fall.warnings.length > 0) {
    const text = fall.warnings.map((warning) => t(`common:warnings.${warning}.title`)).join(' · ');
    return { text, icon: 'warning', color: 'warning' };
  }
  return { text: t('status.holds'), icon: 'checkmark-circle', color: 'success' };
}

/**
 * How far the model can be trusted, then its figures. The status line is always present, so that a
 * warning does not move the slider under the user's finger.
 */
export function FallSummary(): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const format = useFormat();
  const fall = useAppSelector(selectFall);
  const status = useModelStatus();

  function formatSpeed(velocity: number): { value: string; unit: string } {
    return velocity < 1
      ? format.speedParts(velocity)
      : { value: format.significant(velocity, 3), unit: 'm/s' };
  }

  function formatReynolds(reynolds: number): string {
    const isCompact = reynolds >= 1e-3 && reynolds < 1e4;
    const [mantissa, exponent] = reynolds.toExponential(1).split('e').map(Number);
    return isCompact
      ? format.significant(reynolds, 2)
      : `${format.number(mantissa, 1)}×10${formatSuperscript(exponent)}`;
  }

  return (
    <Stack gap="sm">
      <Stack direction="row" gap="xs" aria-live="polite">
        <Icon name={status.icon} size={16} isInline color={status.color} />
        <Text variant="captionStrong" color={status.color}>
          {status.text}
        </Text>
      </Stack>
      <Stack direction="row" gap="sm" justify="space-between" wrap>
        <Stat
          label={t('common:quantities.terminalSpeed')}
          {...(fall ? formatSpeed(fall.vTerminal) : { value: NO_VALUE })}
        />
        {fall?.isStokesFarOff ? (
          <Stat label={t('realisticSpeed')} {...formatSpeed(fall.realisticVelocity)} />
        ) : (
          <Stat label={t('fallTime')} value={fall ? format.duration(fall.durationMs) : NO_VALUE} />
        )}
        <Stat label={t('reynolds')} value={fall ? formatReynolds(fall.reynolds) : NO_VALUE} />
      </Stack>
    </Stack>
  );
}
