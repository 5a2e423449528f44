import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/app/components/ButtonRow';
import { Card } from '@/app/components/Card';
import { Icon } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';

import { CroppedImage } from './CroppedImage';

interface ApprovalCardProps extends PropsWithChildren {
  title: string;
  message: string;
  images: { label: string; uri: string | undefined }[];
}

/** A decision that the host makes by comparing images. `children` are its buttons. */
export function ApprovalCard({ title, message, images, children }: ApprovalCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={{ borderColor: colors.warning }}>
      <Stack direction="row" align="flex-start">
        <Icon name="alert-circle" size={20} color="warning" isInline />
        <Stack flex gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Stack>
      </Stack>
      <Stack direction="row" align="flex-start">
        {images.map((image) => (
          <Stack key={image.label} flex gap="xs">
            <CroppedImage {...image} style={styles.image} />
            <Text variant="caption" color="textMuted" align="center" aria-hidden>
              {image.label}
            </Text>
          </Stack>
        ))}
      </Stack>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: 3 / 4 } });
