/** Returns the body of a successful response. The error leaves out the body, which may repeat personal data. */
export async function readResponseText(serviceName: string, response: Response): Promise<string> {
  const text = await response.text();
  if (response.ok) return text;
  throw Object.assign(new Error(`${serviceName} returned status ${response.status}.`), {
    code: response.status,
  });
}
