import { minBy } from 'es-toolkit';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
  type ViewInstance,
} from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { FooterHeightContext } from '@/components/layout/ScreenFrame';
import { screenStyles } from '@/components/layout/ScreenScrollView';
import { playErrorHaptic } from '@/utils/haptics';

/** Room under the focused input for its hint or error. */
const KEYBOARD_CLEARANCE = 56;
/** Room above the first invalid field for its section title. */
const ERROR_SCROLL_MARGIN = 88;

/** The view of each field that shows an error, with the text to announce for it. */
export const InvalidFieldsContext = createContext<Map<ViewInstance, string> | null>(null);

interface FormScrollViewProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function measureTop(view: ViewInstance, container: ViewInstance): Promise<number> {
  return new Promise((resolve) => {
    view.measureLayout(container, (_left, top) => {
      resolve(top);
    });
  });
}

/** The body of a form screen. It keeps the focused input visible, and reveals the first error on submit. */
export function FormScrollView<TValues extends FieldValues, TOutput>({
  control,
  contentStyle,
  children,
}: FormScrollViewProps<TValues, TOutput>): ReactNode {
  const { submitCount } = useFormState({ control });
  const footerHeight = use(FooterHeightContext);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [invalidFields] = useState(() => new Map<ViewInstance, string>());

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || invalidFields.size === 0 || !content) return;
    playErrorHaptic();
    Keyboard.dismiss();
    const measurements = [...invalidFields].map(async ([view, announcement]) => ({
      top: await measureTop(view, content),
      announcement,
    }));
    void Promise.all(measurements).then((fields) => {
      const firstField = minBy(fields, (field) => field.top);
      if (!firstField) return;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, firstField.top - ERROR_SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
      AccessibilityInfo.announceForAccessibility(firstField.announcement);
    });
  }, [submitCount, invalidFields, isMotionReduced]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[screenStyles.content, contentStyle]}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
