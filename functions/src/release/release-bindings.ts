import * as z from 'zod';

import { httpsUrlVariableSchema, parseEnvironment, requiredVariableSchema } from '@/domain/environment';

import type { ServerBindings } from '../bindings';
import { createSmtpMailer } from '../mail/smtp-mailer';
import { createGorushPushSender } from './gorush-push-sender';
import { createS3ObjectStorage } from './s3-object-storage';

const secretsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  STORAGE_ACCESS_KEY_ID: requiredVariableSchema,
  STORAGE_SECRET_ACCESS_KEY: requiredVariableSchema,
  PUSH_GATEWAY_TOKEN: requiredVariableSchema,
});

const environmentSchema = secretsSchema.extend({
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  MAIL_FROM: requiredVariableSchema,
  SIGN_IN_LINK_URL: httpsUrlVariableSchema,
  STORAGE_BUCKET_URL: httpsUrlVariableSchema,
  STORAGE_REGION: requiredVariableSchema,
  PUSH_GATEWAY_URL: httpsUrlVariableSchema,
  APNS_TOPIC: requiredVariableSchema,
});

/** The variables that Cloud Functions fills from Secret Manager. */
export const SECRET_NAMES = secretsSchema.keyof().options;

export function createReleaseBindings(environment: Record<string, string | undefined>): ServerBindings {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    objectStorage: createS3ObjectStorage({
      bucketUrl: variables.STORAGE_BUCKET_URL,
      region: variables.STORAGE_REGION,
      accessKeyId: variables.STORAGE_ACCESS_KEY_ID,
      secretAccessKey: variables.STORAGE_SECRET_ACCESS_KEY,
    }),
    pushSender: createGorushPushSender({
      url: variables.PUSH_GATEWAY_URL,
      token: variables.PUSH_GATEWAY_TOKEN,
      apnsTopic: variables.APNS_TOPIC,
    }),
    mailer: createSmtpMailer({ url: variables.SMTP_URL, from: variables.MAIL_FROM }),
    config: {
      operatorEmail: variables.OPERATOR_EMAIL,
      signInLinkUrl: variables.SIGN_IN_LINK_URL,
      appSignInUrl: 'gyeol://sign-in',
    },
  };
}
