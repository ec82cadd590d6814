import { screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { TestInstance } from 'test-renderer';

function getOffsetTop(element: TestInstance | null): number {
  if (element === null) return 0;
  const top = StyleSheet.flatten(element.props.style as ViewStyle | undefined)?.top;
  return (typeof top === 'number' ? top : 0) + getOffsetTop(element.parent);
}

/** Sorts elements of a FlashList from top to bottom. It recycles rows, so their order in the tree differs. */
export function sortByRowOffset(elements: TestInstance[]) {
  return sortBy(elements, [getOffsetTop]);
}

/** The matching texts of a FlashList from top to bottom. */
export function getListTexts(pattern: RegExp) {
  return sortByRowOffset(screen.queryAllByText(pattern)).map(({ children }) => children[0]);
}
