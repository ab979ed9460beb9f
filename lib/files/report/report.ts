import type { Settings } from '@/lib/settings/settings';

import type { AnalyzedLink } from '../analyzedLink';

/** Everything that a report shows. */
export interface Report extends AnalyzedLink {
  settings: Settings;
  /** The report's date, for which the magnetic declination is computed. */
  time: Date;
}
