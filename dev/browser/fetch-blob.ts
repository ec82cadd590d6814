export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}.`);
  return response.blob();
}
