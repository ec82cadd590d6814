import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { ListRow } from '@/components/ui/ListRow';
import type { Category } from '@/domain/catalog';
import type { Project } from '@/domain/project';
import { useDuplicateProject } from '@/hooks/useDuplicateProject';
import { useIsOffline } from '@/hooks/useIsOffline';
import { spacing } from '@/theme/tokens';

/** A project takes one product per category, so a second product needs a copy of the project for that category. */
export function RequestAnotherCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const duplicateProject = useDuplicateProject(project.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const needsConnection = isOffline && !duplicateProject.isReady;

  function requestCategory(category: Category): void {
    setIsSheetVisible(false);
    duplicateProject.run(category);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="duplicate-outline"
        title={t('selections.requestAnother.title')}
        caption={t(needsConnection ? 'common.offline.actionDisabled' : 'selections.requestAnother.caption')}
        isDisabled={!duplicateProject.isReady}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('selections.requestAnother.title')}
        caption={t('selections.requestAnother.sheetCaption')}
      >
        <View>
          {project.categories.map((category) => (
            <ListRow
              key={category}
              leading={<CategorySwatch category={category} size={42} shape="square" />}
              title={t(`catalog.category.${category}`)}
              onPress={() => requestCategory(category)}
            />
          ))}
        </View>
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
