import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { AlertText } from './AlertText';
import { Text } from './Text';
import { countCharacters, formatInteger } from '../../domain/text';
import { useColors } from '../../hooks/useColors';

const COUNTER_THRESHOLD_RATIO = 0.9;

export type TextInputRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInputRef>;
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Marks the field as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** Shows a counter near this limit. Input is never truncated. */
  characterLimit?: number;
  /** The text that counts toward `characterLimit`, if it is not `value`. */
  countedText?: string;
  /** A narrow, centered field for a number, inside a card. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  className?: string;
  inputClassName?: string;
  /** Makes this a one-line field that wraps, and is called in place of inserting a line break. */
  onSubmitLine?: () => void;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  characterLimit = Infinity,
  countedText,
  isCompact,
  leading,
  trailing,
  className = '',
  inputClassName = '',
  onSubmitLine,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(countedText ?? props.value);
  const hasCounter = characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO;
  const validBorderClass = isFocused ? 'border-accent' : 'border-transparent';
  const shapeClass = isCompact ? 'rounded-photo bg-raised' : 'rounded-card bg-card';
  // iOS draws a single-line field's text off-center if it has a line height.
  const fontSizeClass = props.multiline || onSubmitLine ? 'text-body' : 'text-input';
  const textClass = isCompact ? 'min-h-[42px] px-1 py-2 font-label' : 'min-h-[49px] px-3.5 py-3.5 font-regular';

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="chip" color="secondary" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center border-[1.5px] ${shapeClass} ${isInvalid ? 'border-danger' : validBorderClass}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={isCompact ? 1.5 : 2}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // iOS tints the caret with selectionColor and lightens it for the highlight; Android paints it as given.
          selectionColor={Platform.OS === 'ios' ? colors.accent : colors['accent-soft']}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={isCompact ? { textAlign: 'center' } : undefined}
          className={`min-w-0 flex-1 text-foreground placeholder:text-muted ${fontSizeClass} ${textClass} ${inputClassName}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onChangeText={(text) => (onSubmitLine && text === `${props.value}\n` ? onSubmitLine() : onChangeText?.(text))}
          {...(onSubmitLine && { multiline: true, submitBehavior: 'submit', onSubmitEditing: onSubmitLine })}
          {...props}
        />
        {trailing}
      </View>
      {(Boolean(error) || hasCounter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={error} />
          </View>
          {hasCounter && (
            <Text variant="meta" color={characterCount > characterLimit ? 'danger' : 'muted'}>
              {`${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string | null | undefined }) {
  return message ? (
    <AlertText variant="meta" color="danger">
      {message}
    </AlertText>
  ) : null;
}
