export interface CarouselItem {
  type: 'image' | 'pdf';
  /** A storage path or an HTTPS URL. */
  path: string;
  thumbnailPath?: string | null;
  /** What the item shows, such as "Perspective". */
  label?: string;
  fileName?: string | null;
}

/** "Perspective · 1 / 6" */
export function formatCarouselPosition(items: readonly CarouselItem[], index: number): string {
  return [items[index]?.label, `${index + 1} / ${items.length}`].filter(Boolean).join(' · ');
}
