import { isEqual, pick } from 'es-toolkit';
import * as z from 'zod';

import { attachmentSchema, listAttachmentPaths, toReferencedAttachment } from './attachment';
import { idSchema } from './field-schemas';
import { MEDIA_KINDS, type MediaItem } from './media';
import { draftContentSchema, type Project, type ProjectContent } from './project';
import {
  EMPTY_PROJECT_CONTENT,
  projectDraftFormSchema,
  projectValuesSchema,
  toProjectValues,
} from './project-form';
import type { Proposal } from './proposal';
import { EMPTY_PROPOSAL_VALUES, proposalFieldsSchema, proposalValuesSchema } from './proposal-form';
import { getProjectPrefix, getProposalPrefix } from './storage-paths';

/** What a project holds at one time. Comparing content, not a timestamp, recognizes a write whose reply was lost. */
const projectVersionSchema = z.object({
  content: draftContentSchema,
  media: z.array(z.object({ kind: z.enum(MEDIA_KINDS), storagePath: z.string() })),
});
export type ProjectVersion = z.output<typeof projectVersionSchema>;

const commonShape = {
  /** The id of the project or the proposal, so that a repeated request acts once. */
  id: idSchema,
  createdAt: z.number(),
  /** `null` until the first change. Only a changed draft is stored. */
  editedAt: z.number().nullable(),
  attachments: z.array(attachmentSchema),
  /** Files that a document on the server references, or may reference after a request without a reply. */
  submittedPaths: z.array(z.string()),
};

const projectDraftSchema = z.object({
  ...commonShape,
  type: z.literal('project'),
  values: projectValuesSchema,
  /** True for changes to an open project, which only the designer's own Save applies. */
  isPublished: z.boolean(),
  /** The version that the draft started from (`null`: no document) and each one submitted since. */
  expectedVersions: z.array(projectVersionSchema.nullable()),
});
export type ProjectDraft = z.output<typeof projectDraftSchema>;

const proposalDraftSchema = z.object({
  ...commonShape,
  type: z.literal('proposal'),
  projectId: idSchema,
  values: proposalValuesSchema,
});
export type ProposalDraft = z.output<typeof proposalDraftSchema>;

/** The state of one editor, as the phone stores it. */
export const draftSchema = z.discriminatedUnion('type', [projectDraftSchema, proposalDraftSchema]);
export type Draft = z.output<typeof draftSchema>;

export function getDraftPrefix(userId: string, draft: Pick<Draft, 'type' | 'id'>): string {
  return draft.type === 'project' ? getProjectPrefix(userId, draft.id) : getProposalPrefix(userId, draft.id);
}

export function toProjectVersion(content: ProjectContent, media: readonly MediaItem[]): ProjectVersion {
  return {
    content: pick(content, draftContentSchema.keyof().options),
    media: media.map(({ kind, storagePath }) => ({ kind, storagePath })),
  };
}

/** Copies `values`, because the form changes its own object in place. */
export function withValues(draft: Draft, values: Draft['values']): Draft {
  return draft.type === 'project'
    ? { ...draft, values: projectValuesSchema.parse(values) }
    : { ...draft, values: proposalValuesSchema.parse(values) };
}

export function getDraftMedia(draft: Draft): MediaItem[] {
  return draft.attachments.map(({ item }) => item);
}

export function getDraftImagePaths(draft: Draft): string[] {
  return draft.attachments.map(({ item }) => item.storagePath);
}

/** Returns `null` while a field does not parse or is over its limit. */
export function getDraftVersion(draft: ProjectDraft): ProjectVersion | null {
  const content = projectDraftFormSchema.safeParse(draft.values).data;
  return content === undefined ? null : toProjectVersion(content, getDraftMedia(draft));
}

/** False when something other than this draft has changed or deleted the project. */
export function isExpectedVersion(draft: ProjectDraft, version: ProjectVersion | null): boolean {
  return draft.expectedVersions.some((expectedVersion) => isEqual(expectedVersion, version));
}

export function createProjectDraft(id: string, nowMs: number, content = EMPTY_PROJECT_CONTENT): ProjectDraft {
  return {
    type: 'project',
    id,
    createdAt: nowMs,
    editedAt: null,
    values: toProjectValues(content),
    attachments: [],
    submittedPaths: [],
    isPublished: false,
    expectedVersions: [null],
  };
}

export function createDraftFromProject(
  project: Project,
  media: readonly MediaItem[],
  nowMs: number,
): ProjectDraft {
  const attachments = media.map(toReferencedAttachment);
  return {
    ...createProjectDraft(project.id, nowMs, project),
    attachments,
    submittedPaths: listAttachmentPaths(attachments),
    isPublished: project.status !== 'draft',
    expectedVersions: [toProjectVersion(project, media)],
  };
}

export function createProposalDraft(id: string, projectId: string, nowMs: number): ProposalDraft {
  return {
    type: 'proposal',
    id,
    projectId,
    createdAt: nowMs,
    editedAt: null,
    values: EMPTY_PROPOSAL_VALUES,
    attachments: [],
    submittedPaths: [],
  };
}

/** Whether the server has, or may have, a document for `draft`. */
export function hasServerVersion(draft: ProjectDraft): boolean {
  return draft.expectedVersions.some((version) => version !== null);
}

/** Whether `draft` holds nothing worth keeping. A proposal's category may be preselected, so it does not count. */
export function isBlankDraft(draft: Draft): boolean {
  if (draft.attachments.length > 0) return false;
  if (draft.type === 'proposal') return isEqual({ ...draft.values, category: null }, EMPTY_PROPOSAL_VALUES);
  return !hasServerVersion(draft) && isEqual(draft.values, toProjectValues(EMPTY_PROJECT_CONTENT));
}

/** Whether `proposal` holds everything that `draft` does. */
export function isDraftOfProposal(draft: ProposalDraft, proposal: Proposal): boolean {
  const fields = proposalFieldsSchema.safeParse(draft.values).data;
  const imagePaths = getDraftImagePaths(draft);
  return fields !== undefined && isEqual({ ...proposal, ...fields, imagePaths }, proposal);
}

/** A rep has one draft for each project. */
export function findProposalDraft(drafts: readonly Draft[], projectId: string): ProposalDraft | undefined {
  return drafts.filter((draft) => draft.type === 'proposal').find((draft) => draft.projectId === projectId);
}

export function isProjectClosed({ status }: Pick<Project, 'status'>): boolean {
  return status === 'completed' || status === 'cancelled';
}
