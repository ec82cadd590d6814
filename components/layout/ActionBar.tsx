import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type LabeledAction } from '@/components/ui/Button';
import { MetaItem } from '@/components/ui/MetaItem';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/tokens';

interface ActionBarProps {
  /** Says why an action is disabled. */
  hint?: string | null;
  /** A failure of the last attempt. It replaces the hint and is announced. */
  error?: string | null;
  /** A link beside the hint or the error, such as "Open wallet". */
  messageAction?: LabeledAction;
  /** The buttons. The last is the main action and takes the remaining width. */
  children: ReactNode;
}

export function ActionBar({ hint, error, messageAction, children }: ActionBarProps): ReactNode {
  const { colors } = useTheme();
  const buttons = Children.toArray(children);

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {error ? <Notice tone="danger" message={error} action={messageAction} /> : null}
      {!error && hint ? (
        <View style={styles.hint}>
          <MetaItem icon="information-circle-outline" label={hint} />
          {messageAction && <Button {...messageAction} variant="text" />}
        </View>
      ) : null}
      <View style={styles.buttons}>
        {Children.map(buttons.slice(0, -1), (button) => (
          <View style={styles.secondaryAction}>{button}</View>
        ))}
        <View style={styles.mainAction}>{buttons.at(-1)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // It fills its line only when large text wraps the main action onto the next.
  secondaryAction: { flexGrow: 1 },
  mainAction: { flexGrow: 1000, flexShrink: 1, flexBasis: 140 },
});
