import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { space, textStyles, useAppearance, usePalette } from '../../theme';
import { FocusedFieldContext } from '../FormLayout/FormScrollView';
import { FIELD_HEIGHT, LabeledField, useFieldStyles } from './LabeledField';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  note?: string;
  error?: string;
  /** A picture before the text. */
  leading?: ReactNode;
}

export function TextField({
  label,
  note,
  error,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <LabeledField ref={fieldRef} label={label} note={note} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={useAppearance()}
          placeholderTextColor={palette.textSecondary}
          onFocus={event => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: palette.text },
          ]}
          {...inputProps}
        />
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  leading: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    // Covers the box's border, so that the whole box takes a tap.
    minHeight: FIELD_HEIGHT,
    marginVertical: -1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    // No line height: with one, iOS moves the text of a single-line input off center.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 1.5 * FIELD_HEIGHT,
    maxHeight: 4 * FIELD_HEIGHT,
    paddingTop: space.md,
    textAlignVertical: 'top',
  },
});
