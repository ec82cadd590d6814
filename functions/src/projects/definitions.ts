import {
  createCallableFunctions,
  createDocumentTrigger,
  type DocumentChange,
  type FunctionDefinitions,
} from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { closeProject } from './close-project';
import { handleProjectChange } from './handle-project-change';
import { publishProject } from './publish-project';
import { updateProject } from './update-project';

/** Most writes save a draft, which has no consequences. */
function isBeyondDraft({ before, after }: DocumentChange): boolean {
  return [before, after].some((snapshot) => snapshot.exists && snapshot.get('status') !== 'draft');
}

export function defineProjectFunctions(getContext: ContextProvider): FunctionDefinitions {
  return {
    ...createCallableFunctions(getContext, [publishProject, updateProject, closeProject]),
    handleProjectChange: createDocumentTrigger(getContext, 'projects', handleProjectChange, isBeyondDraft),
  };
}
