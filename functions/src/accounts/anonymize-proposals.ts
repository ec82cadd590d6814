import * as z from 'zod';

import { redactContactDetails } from '@/domain/redaction';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/reads';

const ANONYMOUS_FIELDS = {
  repName: '',
  repCompany: '',
  repEmail: null,
  repPhone: null,
  message: '',
  imagePaths: [],
};

const redactedTextSchema = z.string().transform(redactContactDetails);

/** Only these fields are parsed, so that a proposal with another malformed field cannot stop a purge. */
const redactedFieldsSchema = z.object({
  spec: redactedTextSchema,
  deliveryTerms: redactedTextSchema,
  options: z.array(redactedTextSchema),
  acceptedOption: redactedTextSchema.nullable(),
});

/** Each quote stays for its designer, without the rep's details or the contact details typed into it. */
export async function anonymizeProposals({ firestore }: ServerContext, repId: string): Promise<void> {
  for await (const page of readPages(firestore.collection('proposals').where('repId', '==', repId))) {
    const batch = firestore.batch();
    for (const proposal of page) {
      batch.update(proposal.ref, { ...ANONYMOUS_FIELDS, ...redactedFieldsSchema.parse(proposal.data()) });
    }
    await batch.commit();
  }
}
