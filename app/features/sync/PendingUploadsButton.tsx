import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { selectAccount } from '@/app/features/account/accountSlice';
import { storageQueries } from '@/app/features/library/storageQueries';
import { useAppSelector } from '@/app/store/hooks';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/app/theme/tokens';

import { PendingUploadsSheet } from './PendingUploadsSheet';

/** Shown while an account has runs to upload. */
export function PendingUploadsButton(): ReactElement {
  const { t } = useTranslation('sync');
  const hasAccount = useAppSelector(selectAccount) !== null;
  const { currentData: count = 0 } = storageQueries.useCountPendingRunsQuery(undefined, {
    skip: !hasAccount,
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {count > 0 && (
        <Pressable
          role="button"
          onPress={() => setIsSheetVisible(true)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Badge tone="warning" icon="cloud-upload-outline" label={t('pendingCount', { count })} />
        </Pressable>
      )}
      {isSheetVisible && <PendingUploadsSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
