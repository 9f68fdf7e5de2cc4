import { playSelectionHaptic } from '../utils/haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, onPress, ...rowProps }) {
  function handleSelect() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <ListRow
      role="radio"
      aria-checked={Boolean(isSelected)}
      onPress={handleSelect}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected && !rowProps.disabled ? 'primary' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
