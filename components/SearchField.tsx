import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SquareButton } from './SquareButton';
import { TextField, type TextFieldProps } from './TextField';
import { spacing } from './theme';

type SearchFieldProps = Omit<TextFieldProps, 'icon' | 'accessory'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
      icon="magnify"
      accessory={
        props.value !== '' && (
          <SquareButton
            variant="plain"
            icon="close-circle"
            iconSize={20}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
