// A text input with its label and error. `FormTextField` binds it to a form.
import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, radius, spacing, typography, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Row } from './Row';
import { useFillColorName } from './surface';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of over the field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const backgroundColor = colors[useFillColorName()];
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input component.
  const Input = (
    useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          { backgroundColor },
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.action}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: 6 },
  box: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
}));
