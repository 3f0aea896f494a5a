import { useState } from 'react';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import type { IconName } from '@/components/AppIcon';
import { SelectableRow } from '@/components/SelectableRow';
import type { SelectOption } from '@/components/SelectField';
import { SettingsRow } from '@/components/SettingsRow';

type Props<Value extends string> = {
  icon: IconName;
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** Shows the chosen option, and opens the others in a sheet. */
export function ChoiceRow<Value extends string>(props: Props<Value>) {
  const { icon, title, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function chooseOption(option: SelectOption<Value>) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {options.map((option) => (
            <SelectableRow
              key={option.value}
              role="radio"
              title={option.label}
              isSelected={option.value === value}
              onPress={() => chooseOption(option)}
            />
          ))}
        </View>
      </ActionSheet>
    </>
  );
}
