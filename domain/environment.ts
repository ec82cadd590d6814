import * as z from 'zod';

export const requiredVariableSchema = z.string().trim().min(1);
export const httpsUrlVariableSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

/** Throws an error that names each missing or invalid variable. It holds no value, since one may be secret. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name]?.trim() ? `${name} ${message}` : `${name} is missing`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
}
