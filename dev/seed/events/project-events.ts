import path from 'node:path';

import sharp from 'sharp';

import { CATEGORIES } from '@/domain/catalog';
import { getMediaId, summarizeMedia, type MediaItem, type MediaKind } from '@/domain/media';
import { projectSchema, type ProjectContent } from '@/domain/project';
import { getProjectPrefix, getThumbnailPath } from '@/domain/storage-paths';
import { getTypedCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { closeProject } from '@/functions/src/projects/close-project';
import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { publishProject } from '@/functions/src/projects/publish-project';

import type { SeedProject } from '../data/projects';
import { PRODUCTS } from '../data/products';
import { createLogin, getDateFromToday, type SeedEvent } from './seed-event';

const IMAGE_DIRECTORY = path.join(__dirname, '../images');
const DRAFT_SAVED_HOURS_AGO = 6;

function getImageKind(fileName: string): MediaKind {
  if (fileName.startsWith('plan-')) return 'floorplan';
  return path.parse(fileName).name in PRODUCTS ? 'photo' : 'perspective';
}

async function readMediaItem({ designerId, id }: SeedProject, fileName: string): Promise<MediaItem> {
  const storagePath = getProjectPrefix(designerId, id) + fileName;
  if (fileName.endsWith('.pdf')) {
    return {
      kind: 'floorplan',
      storagePath,
      thumbnailPath: null,
      mime: 'application/pdf',
      width: null,
      height: null,
      fileName: '평면도.pdf',
    };
  }
  const { width, height } = await sharp(path.join(IMAGE_DIRECTORY, fileName)).metadata();
  return {
    kind: getImageKind(fileName),
    storagePath,
    thumbnailPath: getThumbnailPath(storagePath),
    mime: 'image/jpeg',
    width,
    height,
    fileName: null,
  };
}

function readMedia(project: SeedProject): Promise<MediaItem[]> {
  return Promise.all(project.fileNames.map((fileName) => readMediaItem(project, fileName)));
}

function buildContent({ content, schedule: [startDay, endDay] }: SeedProject): ProjectContent {
  return {
    ...content,
    categories: CATEGORIES.filter((category) => category in content.quantityRequirements),
    startDate: getDateFromToday(startDay),
    endDate: getDateFromToday(endDay),
  };
}

/** The app writes drafts itself, so there is no callable to run. */
async function saveDraft(
  { firestore, collections, clock }: ServerContext,
  project: SeedProject,
): Promise<void> {
  const { id, designerId } = project;
  const media = await readMedia(project);
  const batch = firestore.batch().create(getTypedCollection(firestore, 'projects', projectSchema).doc(id), {
    ...buildContent(project),
    ...summarizeMedia(media),
    id,
    designerId,
    status: 'draft',
    publishedAt: null,
    closedAt: null,
    updatedAt: clock.now(),
  });
  media.forEach((item, order) => {
    const mediaId = getMediaId(id, order);
    batch.create(collections.media.doc(mediaId), { ...item, id: mediaId, projectId: id, designerId, order });
  });
  await batch.commit();
}

export function createProjectEvents(project: SeedProject): SeedEvent[] {
  const { id: projectId, designerId, publishedHoursAgo, closure } = project;
  if (publishedHoursAgo === null)
    return [{ hoursAgo: DRAFT_SAVED_HOURS_AGO, run: (context) => saveDraft(context, project) }];

  const login = createLogin(designerId);
  const publishEvent: SeedEvent = {
    hoursAgo: publishedHoursAgo,
    async run(context) {
      await publishProject(context, {
        login,
        data: { projectId, content: buildContent(project), media: await readMedia(project) },
      });
      await handleProjectChange(context, projectId);
    },
  };
  if (!closure) return [publishEvent];

  const closeEvent: SeedEvent = {
    hoursAgo: closure.hoursAgo,
    async run(context) {
      await closeProject(context, { login, data: { projectId, status: closure.status } });
      await handleProjectChange(context, projectId);
    },
  };
  return [publishEvent, closeEvent];
}
