import { makeStyles } from '@rneui/themed';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { SearchField } from './SearchField';
import {
  DISABLED_OPACITY,
  fontFamilies,
  radius,
  spacing,
  useColors,
  type ColorToken,
} from './theme';

const OPTION_HEIGHT = 48;
const MAX_MENU_HEIGHT = 316;

export type SelectOption<Value extends string = string> = { value: Value; label: string };

type SelectFieldProps<Value extends string> = FieldFrameProps & {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isSearchable?: boolean;
  disabled?: boolean;
  fill?: ColorToken;
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  isSearchable = false,
  disabled = false,
  fill = 'field',
  ...frameProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [query, setQuery] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const [opensUpward, setOpensUpward] = useState(false);
  const anchorRef = useRef<View>(null);
  const { height: windowHeight } = useWindowDimensions();
  // Dropdown writes an index into each item, so it receives copies.
  const items = useMemo(() => options.map((option) => ({ ...option })), [options]);
  const emptyText = placeholder ?? t('common.choose');
  const displayedText = options.find((option) => option.value === value)?.label ?? emptyText;

  // Dropdown's automatic position opens downward even when only two options fit there.
  function handleOpen() {
    setIsOpen(true);
    anchorRef.current?.measureInWindow((_x, top, _width, height) => {
      const spaceBelow = windowHeight - top - height;
      const menuHeight = Math.min(MAX_MENU_HEIGHT, (options.length + 1) * OPTION_HEIGHT);
      setOpensUpward(spaceBelow < menuHeight && top > spaceBelow);
    });
  }

  return (
    <FieldFrame {...frameProps}>
      <View ref={anchorRef} collapsable={false}>
        <Dropdown
          data={items}
          labelField="label"
          valueField="value"
          value={value}
          onChange={(option: SelectOption<Value>) => onChange(option.value)}
          onFocus={handleOpen}
          maxHeight={MAX_MENU_HEIGHT}
          dropdownPosition={opensUpward && !isSearchable ? 'top' : 'auto'}
          onBlur={() => setIsOpen(false)}
          onChangeText={setQuery}
          disable={disabled}
          placeholder={emptyText}
          search={isSearchable}
          autoScroll={!isSearchable}
          inverted={false}
          activeColor={colors.primaryTint}
          style={[
            boxStyles.box,
            { backgroundColor: colors[fill] },
            isOpen && boxStyles.focused,
            !!frameProps.error && boxStyles.invalid,
            disabled && styles.disabled,
          ]}
          containerStyle={styles.menu}
          selectedTextStyle={styles.selectedText}
          placeholderStyle={[styles.selectedText, styles.placeholder]}
          // Dropdown's own touchables accept no role, so the text and the options carry it.
          selectedTextProps={{
            role: 'button',
            'aria-label': `${frameProps.label}: ${displayedText}`,
            'aria-expanded': isOpen,
            'aria-disabled': disabled,
            numberOfLines: 2,
          }}
          flatListProps={{
            // Dropdown scrolls back to the selection whenever the list mounts more options.
            initialNumToRender: isSearchable ? undefined : options.length,
            role: 'radiogroup',
            accessibilityLabel: frameProps.label,
            ListEmptyComponent: (
              <AppText color="textSecondary" style={styles.noMatches}>
                {t('common.noMatches')}
              </AppText>
            ),
          }}
          renderRightIcon={() => <AppIcon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
          renderInputSearch={(searchOptions) => (
            <SearchField
              label={t('common.search')}
              value={query}
              onChangeText={searchOptions}
              style={styles.search}
            />
          )}
          renderItem={(option: SelectOption<Value>) => (
            <View
              accessible
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              style={styles.option}
            >
              <AppText variant="bodyLarge" style={styles.optionLabel}>
                {option.label}
              </AppText>
              {option.value === value && <AppIcon name="check" size={20} color="primary" />}
            </View>
          )}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disabled: { opacity: DISABLED_OPACITY },
  selectedText: {
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
    textAlign: 'left',
    color: colors.text,
  },
  placeholder: { color: colors.textSecondary },
  menu: {
    // Dropdown adds Android's status bar to a position that includes it in edge-to-edge mode.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  search: { margin: spacing.sm },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  optionLabel: { flex: 1 },
  noMatches: { padding: spacing.lg },
}));
