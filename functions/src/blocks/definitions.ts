import { blockSchema } from '@/domain/block';

import {
  createCallableFunctions,
  createDocumentTrigger,
  type FunctionDefinitions,
} from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { handleBlockChange } from './handle-block-change';
import { setBlock } from './set-block';

const blockPartiesSchema = blockSchema.pick({ designerId: true, repId: true });

export function defineBlockFunctions(getContext: ContextProvider): FunctionDefinitions {
  return {
    ...createCallableFunctions(getContext, [setBlock]),
    handleBlockChange: createDocumentTrigger(getContext, 'blocks', (context, _blockId, { before, after }) =>
      handleBlockChange(context, blockPartiesSchema.parse(after.data() ?? before.data())),
    ),
  };
}
