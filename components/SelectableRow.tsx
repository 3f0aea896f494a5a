import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

type SelectableRowProps = Omit<ListRowProps, 'role' | 'aria-checked' | 'hasChevron' | 'onPress'> & {
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
};

export function SelectableRow({
  isSelected,
  role = 'checkbox',
  trailing,
  ...rowProps
}: SelectableRowProps) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <>
          {trailing}
          <CheckMark isChecked={isSelected} shape={role === 'radio' ? 'circle' : 'square'} />
        </>
      }
    />
  );
}
