import { collection, query, where } from 'firebase/firestore';

import type { CallableInput } from '@/domain/callables';
import { projectSchema, type Project } from '@/domain/project';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';
import { createDocumentSource, createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export function createProjectSource(projectId: string): Source<Project | null> {
  return createDocumentSource(`projects/${projectId}`, projectSchema);
}

export function createDesignerProjectsSource(designerId: string): Source<Project[]> {
  return createQuerySource('projects?mine', projectSchema, (firestore) =>
    query(collection(firestore, 'projects'), where('designerId', '==', designerId)),
  );
}

export async function publishProject(
  firebase: FirebaseClient,
  input: CallableInput<'publishProject'>,
): Promise<void> {
  await callFunction(firebase, 'publishProject', input);
}

export async function updateProject(
  firebase: FirebaseClient,
  input: CallableInput<'updateProject'>,
): Promise<void> {
  await callFunction(firebase, 'updateProject', input);
}

export async function closeProject(
  firebase: FirebaseClient,
  input: CallableInput<'closeProject'>,
): Promise<void> {
  await callFunction(firebase, 'closeProject', input);
}
