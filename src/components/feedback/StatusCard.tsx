import type { ComponentProps } from 'react';

import { StatusMessage } from './StatusMessage';
import { Card } from '../common/Card';

/** A `StatusMessage`, centered in a card that fills the free height. */
export function StatusCard(props: ComponentProps<typeof StatusMessage>) {
  return (
    <Card className="grow justify-center p-8">
      <StatusMessage {...props} />
    </Card>
  );
}
