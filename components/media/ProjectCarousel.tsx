import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/domain/project';
import { getFullImagePath } from '@/domain/storage-paths';
import { useProjectMedia } from '@/hooks/useProjectMedia';

import type { CarouselItem } from './carousel-item';
import { MediaCarousel } from './MediaCarousel';

/** The drawings and photos of a project. Until they load, and offline without a copy, it shows the cover. */
export function ProjectCarousel({
  project,
}: {
  project: Pick<Project, 'id' | 'coverPath' | 'categories'>;
}): ReactNode {
  const { t } = useTranslation();
  const { coverPath } = project;
  const media = useProjectMedia(project.id);
  const coverItems: CarouselItem[] =
    coverPath === null
      ? []
      : [{ type: 'image', path: getFullImagePath(coverPath), thumbnailPath: coverPath }];
  const items = media.data?.map((item): CarouselItem => ({
    type: item.mime === 'application/pdf' ? 'pdf' : 'image',
    path: item.storagePath,
    thumbnailPath: item.thumbnailPath,
    label: t(`catalog.mediaKind.${item.kind}`),
    fileName: item.fileName,
  }));

  return <MediaCarousel items={items ?? coverItems} fallbackCategory={project.categories[0]} height={220} />;
}
