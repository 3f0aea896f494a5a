import { makeStyles } from '@rneui/themed';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { AutoFocusContext } from './AutoFocusContext';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { SquareButton } from './SquareButton';
import { fontFamilies, spacing, useColors } from './theme';

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style' | 'secureTextEntry'> & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    /** Displayed directly after the typed value. */
    unit?: string;
    /** Displayed at the right end of the box. */
    accessory?: ReactNode;
    isPassword?: boolean;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  helperText,
  error,
  style,
  icon,
  unit,
  accessory,
  isPassword = false,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const shouldAutoFocus = useContext(AutoFocusContext) && autoFocus;
  const fontStyle = unit === undefined ? styles.textFont : styles.figureFont;
  const displayedText = inputProps.value || inputProps.placeholder;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      helperText={helperText}
      error={error}
      style={style}
    >
      <View
        style={[
          boxStyles.box,
          boxStyles.row,
          isFocused && boxStyles.focused,
          !!error && boxStyles.invalid,
        ]}
      >
        {icon && <AppIcon name={icon} size={20} style={inputProps.multiline && styles.topIcon} />}
        <View style={styles.inputArea}>
          <TextInput
            // `autoFocus` applies only on mount.
            key={String(shouldAutoFocus)}
            autoFocus={shouldAutoFocus}
            // iOS number pads have no return key; this label adds one above them.
            inputAccessoryViewButtonLabel={t('common.done')}
            aria-label={label}
            accessibilityHint={error ?? hint ?? unit}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            secureTextEntry={isPassword && !isRevealed}
            {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, fontStyle, inputProps.multiline && styles.multiline]}
          />
          {!!unit && (
            // An invisible copy of the value offsets the unit by the value's width.
            <View aria-hidden style={styles.unitOverlay}>
              {!!displayedText && (
                <AppText numberOfLines={1} style={[fontStyle, styles.valueSpacer]}>
                  {displayedText}
                </AppText>
              )}
              <AppText variant="caption" numberOfLines={1}>
                {unit}
              </AppText>
            </View>
          )}
        </View>
        {accessory}
        {isPassword && (
          <SquareButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={22}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  inputArea: { flex: 1 },
  input: {
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  textFont: { fontFamily: fontFamilies.regular, fontSize: 16 },
  figureFont: { fontFamily: fontFamilies.semibold, fontSize: 18 },
  multiline: {
    minHeight: 92,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  topIcon: { alignSelf: 'flex-start', marginTop: spacing.md },
  unitOverlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingTop: 3,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  valueSpacer: { opacity: 0, flexShrink: 0 },
  revealButton: { marginRight: -spacing.md },
}));
