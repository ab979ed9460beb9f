import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { isConnectionProblem } from '@/lib/api/problem';
import { describeAccountProblem } from '@/lib/session/describeAccountProblem';
import type { AccountProblem } from '@/lib/session/sessionStore';

export function AccountProblemNotice({ problem }: { problem: AccountProblem }): ReactElement {
  const text = describeAccountProblem(problem);
  return isConnectionProblem(problem) ? (
    <Notice tone="warning" icon={CloudOff} {...text} />
  ) : (
    <Notice tone="danger" icon={CircleAlert} {...text} />
  );
}
