import type { ReactElement } from 'react';

import { NameSheet } from '@/components/ui/NameSheet';
import { useLinkStore } from '@/context/links';
import { type Link, nameSchema } from '@/lib/link/schema';
import { findLinkByName } from '@/lib/savedLinks/saveDraft';

interface RenameSheetProps {
  link: Link;
  onClose: () => void;
}

export function RenameSheet({ link, onClose }: RenameSheetProps): ReactElement {
  const store = useLinkStore();
  const freeNameSchema = nameSchema.refine((name) => {
    const namedLink = findLinkByName(store.getLinks(), name, link.id);
    return namedLink === null || namedLink.id === link.id;
  }, 'Another link has this name');

  return (
    <NameSheet
      title="Rename link"
      initialName={link.name}
      schema={freeNameSchema}
      submitLabel="Rename"
      onSubmit={(name) => store.updateLink(link.id, (storedLink) => ({ ...storedLink, name }))}
      onClose={onClose}
    />
  );
}
