import type { Category } from './catalog';
import { LIMITS } from './limits';
import type { ProjectContent } from './project';

/** A request for a second product of one category. The first product's quantity and the whole budget do not apply. */
export function narrowToCategory(
  content: ProjectContent,
  category: Category,
  categoryName: string,
): ProjectContent {
  const title = `${content.title} · ${categoryName}`;
  return {
    ...content,
    title: title.length <= LIMITS.titleLength ? title : content.title,
    categories: [category],
    quantityRequirements: {},
    budgetMin: null,
    budgetMax: null,
  };
}
