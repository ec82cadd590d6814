import { useBindings } from '@/contexts/BindingsContext';
import { useDrafts } from '@/contexts/DraftsContext';
import type { Attachment } from '@/domain/attachment';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useOpenPdf } from './useOpenPdf';

/** Opens a draft's PDF in the phone's viewer, from this phone's copy when there is one. */
export function useOpenAttachmentPdf({ item, source }: Attachment, name: string): AsyncAction<[]> {
  const { documentService } = useBindings();
  const { files } = useDrafts().manager;
  const storedPdf = useOpenPdf();

  const action = useAsyncAction(async () => {
    const localUri = await files.getLocalUri(item.storagePath);
    if (localUri === null) storedPdf.run((source ?? item).storagePath, name);
    else await documentService.openPdf(localUri);
  });
  return { ...action, isPending: action.isPending || storedPdf.isPending };
}
