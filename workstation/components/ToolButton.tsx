import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/app/components/IconButton';

/** An `IconButton` that shows its label as a tooltip. */
export function ToolButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <div title={props.label} style={{ display: 'flex' }}>
      <IconButton {...props} />
    </div>
  );
}
