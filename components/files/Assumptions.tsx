import upperFirst from 'lodash/upperFirst';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/context/settings';
import { listDefaults, listNotes } from '@/lib/files/survey/assumptions';
import type { SurveyLink } from '@/lib/files/survey/survey';

/** What the file did not say, and what was assumed instead. */
export const Assumptions = memo(function Assumptions({
  links,
}: {
  links: readonly SurveyLink[];
}): ReactElement {
  const defaults = listDefaults(links, useSettings());
  const notes = listNotes(links);
  return (
    <>
      {notes.length > 0 && (
        <Notice tone="info" icon={Info} title="How the file was read" message={notes.join(' ')} />
      )}
      {defaults.length > 0 && (
        <Notice
          tone="info"
          icon={Info}
          title="Defaults filled in"
          message={`${upperFirst(defaults.join(', '))}.`}
        />
      )}
    </>
  );
});
