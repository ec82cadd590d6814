export interface CarouselItem {
  type: 'image' | 'pdf';
  /** A storage path or an HTTPS URL. */
  path: string;
  thumbnailPath?: string | null;
  /** What the item shows, such as "Perspective". */
  label?: string;
  fileName?: string | null;
}

/** "Perspective · 1 / 6". A single item has no position, so the text may be empty. */
export function formatCarouselPosition(items: readonly CarouselItem[], index: number): string {
  const position = items.length > 1 ? `${index + 1} / ${items.length}` : null;
  return [items[index]?.label, position].filter(Boolean).join(' · ');
}
