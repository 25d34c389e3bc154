import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Button } from '../Button';
import { ScreenLayout } from '../ScreenLayout';
import { TitleBar } from '../TitleBar';
import { FormScrollView } from './FormScrollView';

interface FormLayoutProps {
  title: string;
  isSaving: boolean;
  onSave(): void;
  children: ReactNode;
}

/** A screen whose focused field and Save button stay above the keyboard. */
export function FormLayout({
  title,
  isSaving,
  onSave,
  children,
}: FormLayoutProps): ReactElement {
  const { t } = useTranslation();
  // In landscape, the keyboard and a footer would leave no room for a field.
  const isWide = useIsWideLayout();
  const saveButton = (
    <Button
      label={t('common.save')}
      isLoading={isSaving}
      onPress={onSave}
      style={isWide && styles.titleButton}
    />
  );
  return (
    // Android needs the padding too, because the app draws edge to edge.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenLayout
        header={<TitleBar title={title} actions={isWide && saveButton} />}
        footer={!isWide && saveButton}
      >
        <FormScrollView>{children}</FormScrollView>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleButton: { minWidth: 2 * MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
