import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/app/components/Card';
import { Divider } from '@/app/components/Divider';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';

import type { WorkingStep } from './describeWorking';

export function WorkingSteps({ steps }: { steps: WorkingStep[] }): ReactElement {
  return (
    <Card>
      {steps.map(({ title, symbol, formula, substitution, result }, index) => (
        <Fragment key={symbol}>
          {index > 0 && <Divider />}
          <Stack
            gap="xs"
            accessible
            role="group"
            aria-label={`${title}: ${symbol} = ${formula} = ${substitution} = ${result}`}
          >
            <Text variant="caption" color="textMuted">
              {title}
            </Text>
            <Stack direction="row" align="flex-start" gap="sm">
              <Text variant="bodyStrong" style={styles.symbol}>
                {symbol}
              </Text>
              <Stack gap="xs" flex>
                <Text>{`= ${formula}`}</Text>
                <Text color="textMuted">{`= ${substitution}`}</Text>
                <Text variant="bodyStrong" color="primary">{`= ${result}`}</Text>
              </Stack>
            </Stack>
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ symbol: { minWidth: 26, flexShrink: 0 } });
