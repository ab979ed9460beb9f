import type { ReactElement } from 'react';

import { type Action, Button } from '@/components/ui/Button';
import { CardHeader } from '@/components/ui/Card';

export function ListHeading({
  title,
  action,
}: {
  title: string;
  action?: Action | null;
}): ReactElement {
  return (
    <CardHeader title={title} className="-mb-2 min-h-11 px-1">
      {action && <Button variant="link" {...action} />}
    </CardHeader>
  );
}
