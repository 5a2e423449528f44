import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { Icon } from '@/app/components/Icon';
import { IconButton } from '@/app/components/IconButton';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { MenuSheet } from '@/app/components/MenuSheet';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Stack } from '@/app/components/Stack';
import { showToast } from '@/app/components/toast';
import { usePresets } from '@/app/features/library/hooks';
import { deletePreset } from '@/app/features/library/presetThunks';
import { useFormat } from '@/app/i18n/useFormat';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector, useAppStore } from '@/app/store/hooks';
import type { Preset } from '@/types/parameters';

import { getPresetConditions } from './parameterControls';
import { conditionsReplaced, selectConditions } from './simulationSlice';

/** The user's presets, each of which can be loaded, renamed or deleted. */
export function PresetList({ onRename }: { onRename(preset: Preset): void }): ReactElement | null {
  const { t } = useTranslation(['simulation', 'common']);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { data: presets = [], error, refetch } = usePresets();
  const liquidId = useAppSelector((state) => selectConditions(state).params.liquidId);
  const [menuPreset, setMenuPreset] = useState<Preset | null>(null);

  function loadPreset(preset: Preset): void {
    dispatch(conditionsReplaced(getPresetConditions(preset, selectConditions(store.getState()).params)));
  }

  async function confirmDeletion({ id, name }: Preset): Promise<void> {
    const isConfirmed = await confirm({
      title: t('presets.deleteTitle', { name }),
      message: t('presets.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deletePreset(id)).catch((cause: unknown) =>
      showToast('error', getErrorMessage(cause).message),
    );
  }

  function describePreset({ liquid, params }: Preset): string {
    const details = params ? [format.temperature(params.tempC), format.ball(params)] : [];
    return [format.density(liquid.densityKgM3), ...details].join(' · ');
  }

  if (error) {
    const action = { label: t('common:actions.retry'), onPress: refetch };
    return <Banner tone="danger" {...getErrorMessage(error)} action={action} />;
  }
  if (presets.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('presets.title')} />
      <ListGroup>
        {presets.map((preset) => (
          <Stack key={preset.id} direction="row" gap="none">
            <Stack flex>
              <ListRow
                title={preset.name}
                subtitle={describePreset(preset)}
                trailing={preset.id === liquidId && <Icon name="checkmark" color="primary" />}
                onPress={() => loadPreset(preset)}
              />
            </Stack>
            <IconButton
              icon="ellipsis-horizontal"
              label={t('presets.actions', { name: preset.name })}
              onPress={() => setMenuPreset(preset)}
            />
          </Stack>
        ))}
      </ListGroup>
      {menuPreset && (
        <MenuSheet
          isVisible
          title={menuPreset.name}
          onClose={() => setMenuPreset(null)}
          items={[
            { label: t('common:actions.rename'), icon: 'pencil', onPress: () => onRename(menuPreset) },
            {
              label: t('common:actions.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => confirmDeletion(menuPreset),
            },
          ]}
        />
      )}
    </>
  );
}
