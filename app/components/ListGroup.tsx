import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/app/theme/tokens';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0, gap: 0, overflow: 'hidden' } });
