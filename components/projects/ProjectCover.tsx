import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { SWATCHES } from '@/constants/swatches';
import type { Project } from '@/domain/project';

interface ProjectCoverProps {
  project: Pick<Project, 'coverPath' | 'categories'>;
  style: StyleProp<ViewStyle>;
}

/** The project's first picture, or the swatch of its first category when it has only PDFs or no files. */
export function ProjectCover({ project, style }: ProjectCoverProps): ReactNode {
  const [category = 'other'] = project.categories;
  return (
    <StoredImage
      path={project.coverPath}
      fallback={<Image source={SWATCHES[category]} alt="" style={StyleSheet.absoluteFill} />}
      style={style}
    />
  );
}
