import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type Services, ServicesProvider } from '@/context/services';

const routes = require.context('../app', true, /\.tsx?$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
