import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { useDraftAttachments } from '@/hooks/useDraftAttachments';

import { AttachmentImage } from './AttachmentImage';

interface DraftCoverProps {
  draftId: string;
  style?: StyleProp<ViewStyle>;
}

/** The first image of a draft on this phone. */
export function DraftCover({ draftId, style }: DraftCoverProps): ReactNode {
  const cover = useDraftAttachments(draftId).find(({ item }) => item.mime === 'image/jpeg');
  if (cover === undefined) return <StoredImage path={null} style={style} />;
  return <AttachmentImage attachment={cover} style={style} />;
}
